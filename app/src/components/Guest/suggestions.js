import { makeGuestPassword } from '#protocol/codes.js'
import { ssid } from '#protocol/fields.js'

const randomInt = (below) =>
  crypto.getRandomValues(new Uint32Array(1))[0] % below

export const suggestPassword = () => makeGuestPassword(randomInt)

/** `HomeNet-Guest`, with as much of the main name as fits. */
export function suggestName(mainName) {
  const name = `${mainName}-Guest`
  return ssid.safeParse(name).success
    ? name
    : suggestName([...mainName].slice(0, -1).join(''))
}

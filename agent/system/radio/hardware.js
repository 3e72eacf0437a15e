// What each radio can do, read from `iw`.
import { setTimeout as sleep } from 'node:timers/promises'
import { run } from '../run.js'

export const AP = 'AP'
export const MESH = 'mesh point'

const all = (text, pattern) => [...text.matchAll(pattern)]

/** The indented lines under a heading. */
const section = (text, heading) =>
  new RegExp(`^\\t${heading}:\\n((?:\\t\\t.*\\n?)*)`, 'm').exec(text)?.[1] ?? ''

/** `iw dev`: `[{name, phy, mac}]`. */
export const parseInterfaces = (text) =>
  text
    .split(/^(?=phy#)/m)
    .flatMap((block) =>
      all(block, /^\tInterface (\S+)\n(?:\t\t.*\n)*?\t\taddr (\S+)/gm).map(
        ([, name, mac]) => ({ name, phy: /^\S*/.exec(block)[0], mac })
      )
    )

function bandOf(frequency) {
  // Channel 14 is for 802.11b alone, and few devices know those above 165.
  if (frequency >= 2412 && frequency <= 2472) return '2.4'
  return frequency >= 5180 && frequency <= 5825 ? '5' : null
}

/** The channels on which the country lets a radio start at once. */
const parseChannels = (text) =>
  text.split(/^\tBand \d+:/m).flatMap((block) =>
    all(block, /^\t+\* (\d+)(?:\.0)? MHz \[(\d+)\](.*)/gm)
      .filter(([, , , notes]) => !/disabled|no IR|passive|radar/.test(notes))
      .map(([, frequency, number]) => ({
        band: bandOf(Number(frequency)),
        number: Number(number),
        frequency: Number(frequency),
        ht: /^\t+HT20/m.test(block),
        vht: frequency > 5000 && block.includes('VHT Capabilities')
      }))
      .filter(({ band }) => band)
  )

const parseCombinations = (text) =>
  section(text, 'valid interface combinations')
    .split('*')
    .slice(1)
    .map((entry) => ({
      total: Number(/total <= (\d+)/.exec(entry)?.[1] ?? 1),
      limits: all(entry, /#\{ ([^}]*) \} <= (\d+)/g).map(([, modes, most]) => ({
        modes: modes.split(', '),
        most: Number(most)
      }))
    }))

/** `iw phy#N info`: `{modes, combinations, channels, wpa3}`. */
export const parseAbilities = (text) => ({
  modes: all(section(text, 'Supported interface modes'), /\* (.*)/g).map(
    ([, mode]) => mode
  ),
  combinations: parseCombinations(text),
  channels: parseChannels(text),
  // WPA3 needs protected management frames, and a driver that leaves SAE to hostapd.
  wpa3:
    text.includes('00-0f-ac:6') &&
    text.includes('SAE with AUTHENTICATE command')
})

/** Whether a radio can run interfaces of these modes all at once. */
export function canRun({ modes, combinations }, wanted) {
  if (!wanted.every((mode) => modes.includes(mode))) return false
  const allows = ({ total, limits }) =>
    wanted.length <= total &&
    wanted.every((mode) => limits.some(({ modes }) => modes.includes(mode))) &&
    limits.every(
      ({ modes, most }) =>
        wanted.filter((mode) => modes.includes(mode)).length <= most
    )
  return wanted.length === 1 || combinations.some(allows)
}

export const listInterfaces = async () =>
  parseInterfaces(await run('iw', ['dev']))

/** Those of the named radios that are present, each with its place in the list. */
export async function findRadios(names) {
  const present = (await listInterfaces()).filter(({ name }) =>
    names.includes(name)
  )
  const radios = await Promise.all(
    present.map(async (radio) => ({
      ...radio,
      index: names.indexOf(radio.name),
      ...parseAbilities(await run('iw', [radio.phy, 'info']))
    }))
  )
  return radios.sort((a, b) => a.index - b.index)
}

/** Tells the kernel the country, and resolves to whether it has rules for it. */
export async function setCountry(country) {
  await run('iw', ['reg', 'set', country])
  for (let tries = 0; tries < 30; tries++) {
    const rules = await run('iw', ['reg', 'get'])
    if (rules.includes(`country ${country}:`)) return true
    await sleep(100)
  }
  return false
}

import { after, before } from 'node:test'
import { startHome } from '../../support/home.js'
import { until } from '../../support/wait.js'
import { untilConnected } from './packets.js'

export const GUEST_WIFI = {
  enabled: true,
  ssid: 'HomeNet-Guest',
  password: 'plum-river-42'
}

/** One home for all of a file's tests, with each device connected. It is filled in before they run. */
export function shareHome(options, prepare = () => {}) {
  const home = {
    /** Sends a command for a lab device, by its name. */
    control: async (kind, name, more) =>
      home.apply(kind, { deviceId: (await home.device(name)).id, ...more }),

    /** Pauses a device until the end of a test. */
    async pause(t, name, more) {
      t.after(() => home.control('resume', name))
      await home.control('pause', name, more)
    },

    /** Waits for the row of a MAC to pass a test. */
    untilRow: (mac, test, options) =>
      until(
        async () =>
          (await home.devices()).find((row) => row.mac === mac && test(row)),
        { what: `${mac}: ${test}`, ...options }
      ),

    macOf: (name) => home.lab.devices.find((one) => one.name === name).mac
  }
  before(async () => {
    Object.assign(home, await startHome(options))
    await Promise.all(
      home.lab.devices.map(({ name }) => untilConnected(home.lab, name))
    )
    await prepare(home)
  })
  after(() => home.stop?.())
  return home
}

// The lab's first devices. With two points, the second and fourth are on the mesh point.
export const TABLET = 'robins-tablet'
export const LAPTOP = 'work-laptop'
export const TV = 'living-room-tv'
export const IPHONE = 'sams-iphone'
export const CONSOLE = 'playstation-5'

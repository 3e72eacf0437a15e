// The systemd units that the agent runs as, and those that it replaces.
import { run } from '../system/run.js'

export const SERVICE = 'homewifi-agent.service'

/** Programs that would fight the agent over an interface or a port. */
const RIVALS = [
  'NetworkManager.service',
  'connman.service',
  'dhcpcd.service',
  'dhcpcd@*.service',
  'dnsmasq.service',
  'hostapd.service',
  'ifup@*.service',
  'iwd.service',
  'networking.service',
  'systemd-networkd.service',
  'systemd-networkd.socket',
  'wpa_supplicant.service',
  'wpa_supplicant@*.service'
]

export const systemctl = (...args) =>
  run('systemctl', args, { timeout: 120_000 })

export async function runningUnits(...patterns) {
  const table = await systemctl(
    ...['list-units', '--plain', '--no-legend', '--state=active,activating'],
    ...patterns
  )
  return table.match(/^\S+/gm) ?? []
}

export const runningRivals = () => runningUnits(...RIVALS)

export const isServiceRunning = async () =>
  (await runningUnits(SERVICE)).length > 0

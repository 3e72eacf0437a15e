// The uplink's address, route and IPv6 prefix come from dhcpcd.
import { mkdir, writeFile } from 'node:fs/promises'
import { isIP } from 'node:net'
import { join } from 'node:path'
import { createDaemon } from '../daemon.js'
import { run } from '../run.js'

const CONFIG = `# The same address as under most other clients, and the same prefix each time.
duid ll
clientid
slaac hwaddr
# A restart of dhcpcd must not interrupt the home.
persistent
nodev
nodelay
noarp
noipv4ll
# The kernel follows router advertisements.
noipv6rs
nohook hostname
option domain_name_servers, classless_static_routes, interface_mtu
option dhcp6_name_servers
# No address is asked for too: a server that has none would then give no prefix.
ia_pd 1/::/56
`

const HELD = /^reason=(BOUND|RENEW|REBIND|REBOOT)6?$/m

/** `dhcpcd --dumplease`: `{ipv6Prefix, dnsServers}`, of the leases that hold. */
export function parseLeases(text) {
  const values = new Map(
    text
      .split('\n\n')
      .filter((lease) => HELD.test(lease))
      .flatMap((lease) => [...lease.matchAll(/^(\w+)=(.*)$/gm)])
      .map(([, key, value]) => [key, value])
  )
  // While a provider renumbers, the old prefix is listed too, as not preferred.
  const prefixes = [...values]
    .filter(([key]) => /^dhcp6_ia_pd\d+_prefix\d+$/.test(key))
    .filter(([key]) => values.get(`${key}_pltime`) > 0)
    .map(([key, address]) => [address, Number(values.get(`${key}_length`))])
    .filter(([address, bits]) => isIP(address) === 6 && bits > 0 && bits <= 64)
  return {
    ipv6Prefix: prefixes[0]?.join('/') ?? null,
    dnsServers: ['domain_name_servers', 'dhcp6_name_servers']
      .flatMap((key) => values.get(key)?.split(' ') ?? [])
      .filter((address) => isIP(address))
  }
}

export function createDhcpcd({ config: { wan, runDir }, log }) {
  const folder = join(runDir, 'uplink')
  const file = join(folder, 'dhcpcd.conf')
  const daemon = createDaemon({ name: 'dhcpcd', runDir: folder, log })

  return {
    daemon,
    /** dhcpcd writes a line to a file in here whenever a lease changes. */
    folder,

    async start() {
      await mkdir(folder, { recursive: true })
      await writeFile(file, CONFIG)
      await daemon.ensure({
        command: 'dhcpcd',
        args: ['--nobackground', '--config', file, wan],
        version: CONFIG
      })
    },

    async leases() {
      return parseLeases(await run('dhcpcd', ['--dumplease', wan]))
    }
  }
}

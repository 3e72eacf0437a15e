// Turns a policy into the elements of the firewall's sets. Pure.
import { LAN } from '../names.js'
import { networkOf, overlap } from '../subnets.js'
import { SETS, TABLE } from './rules.js'

/** Linux 6.1 rounds a timeout down to its clock's tick, and reads zero as never. */
const SHORTEST_MS = 20

const NOT_THE_INTERNET = [
  '0.0.0.0/8',
  '10.0.0.0/8',
  '100.64.0.0/10',
  '169.254.0.0/16',
  '172.16.0.0/12',
  '192.168.0.0/16',
  'fc00::/7',
  'fe80::/10'
]

const isIpv6 = (address) => address.includes(':')
const bitsOf = (cidr) => Number(cidr.split('/')[1])

/** An interval set refuses overlaps, so a range inside another is left out. */
function outermost(cidrs) {
  const kept = []
  for (const cidr of cidrs.map(networkOf).sort((a, b) => bitsOf(a) - bitsOf(b)))
    if (!kept.some((wider) => overlap(wider, cidr))) kept.push(cidr)
  return kept
}

/** The element for a key that ends at `until`, or nothing if that has passed. */
function timed(key, until, now) {
  if (until === null) return [key]
  if (until <= now) return []
  const ms = Math.max(SHORTEST_MS, Math.ceil(until - now))
  return [`${key} timeout ${Math.floor(ms / 1000)}s${ms % 1000}ms`]
}

/** The sets that commands change. `until` and `now` are on one monotonic clock. */
export function controlSets(
  { paused, upcoming, priority, admitted, exempt },
  now
) {
  const during = (key) => (priority ? timed(key, priority.until, now) : [])
  return {
    paused: [...paused, ...upcoming]
      .filter(({ mac }) => !exempt.includes(mac))
      .flatMap(({ mac, until }) => timed(mac, until, now)),
    awake: upcoming.flatMap(({ mac, from }) => timed(mac, from, now)),
    chosen: during(priority?.mac),
    shaping: ['ipv4', 'ipv6'].flatMap(during),
    holding: admitted ? [`"${LAN}"`] : [],
    admitted: admitted ? [...new Set([...admitted, ...exempt])] : []
  }
}

/** The sets that describe the home's surroundings. */
export function placeSets({ points, nearby, server }) {
  const ranges = outermost([...NOT_THE_INTERNET, ...nearby])
  const endpoints = (addresses) =>
    addresses.map((address) => `${address} . ${server.port}`)
  return {
    points: [...new Set(points)],
    nearby4: ranges.filter((cidr) => !isIpv6(cidr)),
    nearby6: ranges.filter(isIpv6),
    server4: endpoints(server.addresses.filter((one) => !isIpv6(one))),
    server6: endpoints(server.addresses.filter(isIpv6)),
    local_server: server.onRouter ? [String(server.port)] : []
  }
}

/** Empties a set and fills it again: on Linux 6.1, adding alone renews no timeout. */
export function refill(name, elements) {
  const [, ...families] = SETS[name]
  return families
    .map((family) => `${family} ${TABLE} ${name}`)
    .map((set) =>
      elements.length > 0
        ? `flush set ${set}\nadd element ${set} { ${elements.join(', ')} }\n`
        : `flush set ${set}\n`
    )
    .join('')
}

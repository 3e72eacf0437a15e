// Which addresses the home's networks get.
import ipaddr from 'ipaddr.js'
import { SETUP_ADDRESS } from '#protocol/setup.js'

export const SETUP_CIDR = `${SETUP_ADDRESS}/24`

// Each /22 has over 900 addresses to lease.
const LAN_CHOICES = ['192.168.76.0/22', '172.22.76.0/22', '10.76.76.0/22']
const GUEST_CHOICES = ['192.168.80.0/22', '172.22.80.0/22', '10.76.80.0/22']

/** The addresses below this one are left for devices that are set by hand. */
const FIRST_LEASE = 100

export function overlap(one, other) {
  const [a, aBits] = ipaddr.parseCIDR(one)
  const [b, bBits] = ipaddr.parseCIDR(other)
  return a.kind() === b.kind() && a.match(b, Math.min(aBits, bBits))
}

/** Whether `address` is another host's in the subnet of `own`, such as `10.1.2.3/24`. */
export function isNeighbour(own, address) {
  const [host, bits] = ipaddr.parseCIDR(own)
  const other = ipaddr.parse(address)
  return (
    other.kind() === host.kind() &&
    other.match(host, bits) &&
    `${other}` !== `${host}`
  )
}

/** `10.1.2.3/24` gives `10.1.2.0/24`. */
export function networkOf(cidr) {
  const family = cidr.includes(':') ? ipaddr.IPv6 : ipaddr.IPv4
  return `${family.networkAddressFromCIDR(cidr)}/${cidr.split('/')[1]}`
}

/** The address that lies `steps` after another, counting at the given byte. */
function advance(address, steps, lastByte) {
  const bytes = address.toByteArray()
  let carry = steps
  for (let index = lastByte ?? bytes.length - 1; index >= 0; index--) {
    carry += bytes[index]
    bytes[index] = carry & 0xff
    carry >>= 8
  }
  return ipaddr.fromByteArray(bytes)
}

/** The router's address in an IPv4 subnet, and the range that it leases. */
export function layOut(subnet) {
  const [network, bits] = ipaddr.parseCIDR(networkOf(subnet))
  const router = advance(network, 1).toString()
  return {
    router,
    cidr: `${router}/${bits}`,
    first: advance(network, FIRST_LEASE).toString(),
    last: advance(network, 2 ** (32 - bits) - 2).toString(),
    mask: ipaddr.IPv4.subnetMaskFromPrefixLength(bits).toString()
  }
}

/** The router's address in the nth /64 of a prefix, or null if it has too few. */
export function ipv6Cidr(prefix, index) {
  if (!prefix) return null
  const [network, bits] = ipaddr.parseCIDR(networkOf(prefix))
  if (index >= 2 ** (64 - bits) || bits > 64) return null
  return `${advance(advance(network, index, 7), 1)}/64`
}

/**
 * Picks subnets that the upstream network does not use. The `previous` choice
 * stays while it can, since a change renumbers every device.
 */
export function chooseSubnets({ upstream, fixed, previous }) {
  const pick = (choices, taken) =>
    choices.find((cidr) => cidr && !taken.some((one) => overlap(one, cidr)))
  const lan =
    (fixed && networkOf(fixed)) ??
    pick([previous?.lan, ...LAN_CHOICES], upstream) ??
    LAN_CHOICES[0]
  const guest =
    pick([previous?.guest, ...GUEST_CHOICES], [lan, ...upstream]) ??
    pick(GUEST_CHOICES, [lan])
  return { lan, guest }
}

// Where the home ends. A far end on this side of the provider's line would give
// the speed of a cable, and not of the internet.
import { networkInterfaces } from 'node:os'
import ipaddr from 'ipaddr.js'
import { isPrivateHost } from '#protocol/addresses.js'

export function homeBoundary(wan, interfaces = networkInterfaces()) {
  const links = Object.entries(interfaces).flatMap(([name, entries]) =>
    entries
      .filter(({ cidr, internal }) => cidr && !internal)
      .map(({ cidr, address, family }) => {
        const [own, bits] = ipaddr.parseCIDR(cidr)
        // The rest of a public IPv4 subnet on the WAN is the provider's.
        const shared =
          name === wan && family === 'IPv4' && !isPrivateHost(address)
        return { own, bits: shared ? 32 : bits }
      })
  )

  function linksWith(text) {
    const address = ipaddr.process(text)
    return links
      .filter(({ own }) => own.kind() === address.kind())
      .filter(({ own, bits }) => address.match(own, bits))
      .map(({ own }) => ({ isOwn: `${own}` === `${address}` }))
  }

  return {
    holds: (address) => isPrivateHost(address) || linksWith(address).length > 0,

    /**
     * Whether the provider's box turned a public `address` back into the home.
     * The far end has then `seen` us as that address, or as the box.
     */
    loopsBack(address, seen) {
      const near = linksWith(seen)
      return (
        seen === address ||
        (near.length > 0 && !near.some(({ isOwn }) => isOwn))
      )
    }
  }
}

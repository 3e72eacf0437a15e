import { EventEmitter } from 'node:events'
import ipaddr from 'ipaddr.js'
import { runJson } from '../run.js'

const networkOf = ({ local, prefixlen }) =>
  `${ipaddr.IPv4.networkAddressFromCIDR(`${local}/${prefixlen}`)}/${prefixlen}`

class Uplink extends EventEmitter {
  #config
  #subnets = []

  constructor({ config }) {
    super()
    this.#config = config
  }

  async start() {
    const links = await runJson('ip', ['-j', '-4', 'address'])
    const wan = links.find(({ ifname }) => ifname === this.#config.wan)
    this.#subnets = wan?.addr_info.map(networkOf) ?? []
  }

  async apply() {
    await this.start()
  }

  observe() {
    const { ipv6Prefix = null, dnsServers = [] } = this.#config
    return { ipv6Prefix, dnsServers, subnets: this.#subnets, problems: [] }
  }

  async stop() {}
}

export const createUplink = (options) => new Uplink(options)

// Live rates never touch the disk. Every node keeps each watched home's last.
import { LRUCache } from 'lru-cache'
import { AGENT_MESSAGES } from '#protocol/link.js'
import { idsByMac } from './records.js'

const WATCHED_HOMES = 10_000
const IDLE = new Map()

export function relayRates(core) {
  const latest = new LRUCache({ max: WATCHED_HOMES })

  core.links.on(
    'rates',
    { schema: AGENT_MESSAGES.rates, role: 'primary' },
    async ({ networkId }, { rxBps, txBps, devices }) => {
      if (!core.isWatched(networkId)) return
      const ids = await idsByMac(core.db, networkId)
      core.share('rates', {
        networkId,
        rxBps,
        txBps,
        devices: devices
          .filter(([mac]) => ids.has(mac))
          .map(([mac, rxBps, txBps]) => ({ id: ids.get(mac), rxBps, txBps }))
      })
    }
  )

  core.onShared('rates', (rates) => {
    latest.set(rates.networkId, { ...rates, heardAt: core.now() })
    core.emitHere(rates.networkId, 'rates:update', rates)
  })

  /** Each busy device's `{rxBps, txBps}` by its id, while the figures are fresh. */
  core.answer('rates', (networkId) => {
    const { devices, heardAt = -Infinity } = latest.get(networkId) ?? {}
    if (core.now() - heardAt > core.times.ratesKept) return IDLE
    return new Map(devices.map((rate) => [rate.id, rate]))
  })
}

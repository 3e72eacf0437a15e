// What the home's own devices move while a check runs. They share the line with
// it, so their traffic is part of what the line carries.
import { SECOND } from '#protocol/limits.js'
import { deviceGrowth } from '../usage/counts.js'
import { pause } from './abort.js'
import { Tally } from './tally.js'

const SAMPLE_MS = 200

// The counters hold whole IP packets, and a speed counts only their payload:
// this much of a full one, with IPv4 and TCP timestamps.
export const PAYLOAD_SHARE = 1448 / 1500

const QUIET = { ms: 3 * SECOND, mbps: 1 }

function bytesBetween(before, after, direction) {
  const known = before.epoch === after.epoch ? before.devices : new Map()
  return deviceGrowth(known, after.devices).reduce(
    (sum, [, bytes]) => sum + bytes[direction] * PAYLOAD_SHARE,
    0
  )
}

/** Tallies of the `household` and the `wan` port one way, until `signal` aborts. */
export function followCounters(system, direction, signal, fail) {
  const household = new Tally()
  const wan = new Tally()
  async function follow() {
    for (let before; ; await pause(SAMPLE_MS, signal)) {
      // The port is read at once, however long the devices' counts then take.
      const askedAt = performance.now()
      const after = await system.counters()
      before ??= after
      household.add(bytesBetween(before, after, direction))
      wan.add(
        Math.max(0, after.wan[direction] - before.wan[direction]),
        askedAt
      )
      before = after
    }
  }
  follow().catch(fail)
  return { household, wan }
}

/** Whether a check would disturb nobody right now. */
export async function isLineQuiet(system, signal, quiet = QUIET) {
  const before = await system.counters()
  await pause(quiet.ms, signal)
  const after = await system.counters()
  const bytes =
    bytesBetween(before, after, 'down') + bytesBetween(before, after, 'up')
  return bytes / quiet.ms / 125 < quiet.mbps
}

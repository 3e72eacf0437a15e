// Fills the line in one direction until its speed has settled.
import { Refusal } from '#protocol/errors.js'
import { SECOND } from '#protocol/limits.js'
import { pause, scoped } from './abort.js'
import { hasSettled, speedOf } from './estimate.js'
import { connect } from './far-end.js'
import { followCounters } from './household.js'
import { followLatency } from './latency.js'
import { STREAMS } from './streams.js'
import { Tally } from './tally.js'

const TICK_MS = 100
const RECENT_MS = 500
const STALL_MS = 5 * SECOND
const LEAST_MBPS = 0.05

// On a fast line, one stream's buffers hold only a few milliseconds.
const FAST = { mbps: 300, streams: 8 }

// Few streams are best, since many lose packets and make the count uneven. But a
// long line needs more, and so do uploads, which pause for each answer.
const FIRST_STREAMS = { down: { near: 2, far: 4 }, up: { near: 3, far: 8 } }
const FAR_MS = 10

// The later part of a phase counts. A download's start, which loses packets,
// takes time to even out, and an upload's coarse count needs the longer period.
const COUNTED_SHARE = { down: 0.5, up: 0.68 }

/**
 * In milliseconds: the `warmUp` that is left out, the `least` period that is
 * measured, the `most` that both take, and how far one stream may `lag`. A slow
 * line moves few packets, so it needs longer for the same precision.
 */
function timingFor(mbps, latencyMs) {
  const stretch = Math.min(3.5, Math.max(1, 2 / mbps))
  const warmUp = Math.min(5 * SECOND, Math.max(700 * stretch, 16 * latencyMs))
  return {
    warmUp,
    least: 1500 * stretch,
    most: warmUp + 2500 * stretch,
    lag: 1600 * stretch
  }
}

const tooSlow = ({ url }, what) =>
  new Refusal('test_server_slow', `${url.host} ${what}.`)

/**
 * Resolves to `{mbps, householdMbps, loadedMs, bytes}`, and calls `onProgress`
 * with `{mbps, fraction}` on the way. `direction` is `down` or `up`. A line
 * that is `busy` the other way delays each answer, as a long one does.
 */
export function measureThroughput(options, parent) {
  const { farEnd, direction, latencyMs, busy, system, onProgress } = options

  return scoped(parent, async (signal, fail) => {
    const start = performance.now()
    const own = []
    const counters = followCounters(system, direction, signal, fail)
    const counts = { direction, own, ...counters }
    const loadedSince = followLatency(farEnd, signal, fail)
    const roundTrip = () =>
      Math.max(latencyMs, loadedSince(performance.now() - RECENT_MS))

    function widen(count) {
      while (own.length < count) {
        const tally = new Tally()
        own.push(tally)
        STREAMS[direction](connect(farEnd, signal), tally, roundTrip).catch(
          fail
        )
      }
    }

    /** The count is whole as far as its slowest part, unless that is far behind. */
    function countedUntil(lag) {
      const known = own.map((tally) => tally.knownUntil)
      const newest = Math.max(...known)
      if (performance.now() - newest > STALL_MS)
        throw tooSlow(farEnd, 'stopped answering during the check')
      const whole = Math.min(...known, counts.wan.knownUntil)
      return Math.max(start, whole, newest - lag)
    }

    function resultOf(from, to, settled) {
      const speed = speedOf(counts, from, to, { uneven: !settled })
      if (speed.mbps - speed.householdMbps < LEAST_MBPS)
        throw tooSlow(farEnd, 'moved too little data to measure')
      const bytes = own.reduce((sum, tally) => sum + tally.total, 0)
      return { ...speed, loadedMs: loadedSince(from), bytes }
    }

    const far = busy || latencyMs >= FAR_MS
    widen(FIRST_STREAMS[direction][far ? 'far' : 'near'])
    for (let timing = timingFor(0, latencyMs); ;) {
      await pause(TICK_MS, signal)
      const to = countedUntil(timing.lag)
      const elapsed = to - start
      const { mbps } = speedOf(counts, start + elapsed / 2, to)
      if (mbps > FAST.mbps) widen(FAST.streams)
      timing = timingFor(mbps, latencyMs)
      onProgress({ mbps, fraction: Math.min(1, elapsed / timing.most) })
      if (elapsed < timing.warmUp + timing.least) continue

      const from =
        to - Math.max(timing.least, COUNTED_SHARE[direction] * elapsed)
      const settled = hasSettled(counts, from, to)
      if (settled || elapsed >= timing.most) return resultOf(from, to, settled)
    }
  })
}

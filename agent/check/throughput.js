// Fills the line in one direction until its speed has settled.
import { Refusal } from '#protocol/errors.js'
import { SECOND } from '#protocol/limits.js'
import { pause, scoped } from './abort.js'
import { connect } from './far-end.js'
import { followHousehold } from './household.js'
import { followLatency } from './latency.js'
import { STREAMS } from './streams.js'
import { Tally, mbpsOf } from './tally.js'

const TICK_MS = 100
const RECENT_MS = 500
const STALL_MS = 5 * SECOND
const LEAST_MBPS = 0.05

// A slow line moves few packets, so it needs longer for the same precision.
const SLOW_MBPS = 8
const FAST_LINE = { warmUp: 700, least: 1500, most: 3200, lag: 800 }
const SLOW_LINE = { warmUp: 2000, least: 4000, most: 11_000, lag: 3000 }
const WARM_UP_TRIPS = 16
const SETTLED = 0.02

// Uploads are counted as they leave the router, and the provider may drop them
// after that. A sender that takes more than this many times our share is not
// slowing down for loss, so the rest is not believed.
const MOST_HOUSEHOLD_UPLOAD = 4

/** Few streams keep a slow line free of loss. A fast or long one needs more. */
function streamsFor(mbps, latencyMs) {
  if (mbps < 4) return 2
  const bytesInFlight = mbps * 125 * latencyMs
  return bytesInFlight > 1_000_000 ? 8 : 4
}

function timingFor(mbps, latencyMs) {
  const line = mbps < SLOW_MBPS ? SLOW_LINE : FAST_LINE
  const warmUp = Math.max(line.warmUp, WARM_UP_TRIPS * latencyMs)
  return { ...line, warmUp, most: line.most + warmUp - line.warmUp }
}

/** Whether both halves of a period show the same speed. */
function hasSettled(tallies, from, to) {
  const middle = (from + to) / 2
  const first = mbpsOf(tallies, from, middle)
  const second = mbpsOf(tallies, middle, to)
  return Math.abs(first - second) <= SETTLED * second
}

const tooSlow = ({ url }, what) =>
  new Refusal('test_server_slow', `${url.host} ${what}.`)

/**
 * Resolves to `{mbps, householdMbps, loadedMs, bytes}`, and calls `onProgress`
 * with `{mbps, fraction}` on the way.
 *
 * @param direction `down` or `up`
 */
export function measureThroughput(options, parent) {
  const { farEnd, direction, latencyMs, system, onProgress } = options

  return scoped(parent, async (signal, fail) => {
    const start = performance.now()
    const household = followHousehold(system, direction, signal, fail)
    const loadedSince = followLatency(farEnd, signal, fail)
    const own = []

    function widen(count) {
      while (own.length < count) {
        const tally = new Tally()
        own.push(tally)
        const connection = connect(farEnd, signal)
        STREAMS[direction](connection, tally, latencyMs).catch(fail)
      }
    }

    function speeds(from, to) {
      const ownMbps = mbpsOf(own, from, to)
      const most =
        direction === 'up' ? MOST_HOUSEHOLD_UPLOAD * ownMbps : Infinity
      const householdMbps = Math.min(most, mbpsOf([household], from, to))
      return { mbps: ownMbps + householdMbps, householdMbps }
    }

    let recent = 0
    let timing = FAST_LINE
    for (;;) {
      widen(streamsFor(recent, latencyMs))
      await pause(TICK_MS, signal)

      const known = own.map((tally) => tally.knownUntil)
      const newest = Math.max(...known)
      if (performance.now() - newest > STALL_MS)
        throw tooSlow(farEnd, 'stopped answering during the check')

      // The count is whole only as far as its slowest stream, unless that one
      // has fallen far behind.
      const to = Math.max(
        Math.min(...known, household.knownUntil),
        newest - timing.lag
      )
      recent = speeds(Math.max(start, to - RECENT_MS), to).mbps
      const overall = speeds((start + to) / 2, to).mbps
      timing = timingFor(overall, latencyMs)
      const from = start + Math.max(timing.warmUp, (to - start) / 4)
      const fraction = Math.min(1, (to - start) / timing.most)
      onProgress({ mbps: recent, fraction })

      const settled =
        to - from >= timing.least && hasSettled([...own, household], from, to)
      if (!settled && fraction < 1) continue

      const result = speeds(from, to)
      if (result.mbps - result.householdMbps < LEAST_MBPS)
        throw tooSlow(farEnd, 'moved too little data to measure')
      return {
        ...result,
        loadedMs: loadedSince(from),
        bytes: own.reduce((sum, tally) => sum + tally.total, 0)
      }
    }
  })
}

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
const SLOW_MBPS = 3
const FAST_LINE = { warmUp: 700, least: 1500, most: 3200, lag: 800 }
const SLOW_LINE = { warmUp: 1500, least: 3000, most: 11_000, lag: 3000 }
const WARM_UP_TRIPS = 16
const MOST_STREAMS = 8
const SETTLED = 0.03

// Uploads are counted as they leave the router, and the provider may drop them
// after that. A sender that takes more than this many times our share is not
// slowing down for loss, so the rest is not believed.
const MOST_HOUSEHOLD_UPLOAD = 4

// Uploads pause for each answer, and need others to fill the gaps. Otherwise few
// streams are best, since many lose packets and make the count uneven.
const firstStreams = (direction, latencyMs) =>
  direction === 'up' || latencyMs >= 10 ? 4 : 2

/** A fast and long line needs more streams, until its queue shows that it is full. */
const hasRoom = (mbps, latencyMs, loadedMs) =>
  mbps * 125 * latencyMs > 2_000_000 && loadedMs < 1.2 * latencyMs

function timingFor(mbps, latencyMs) {
  const line = mbps < SLOW_MBPS ? SLOW_LINE : FAST_LINE
  const warmUp = Math.max(line.warmUp, WARM_UP_TRIPS * latencyMs)
  return { ...line, warmUp, most: line.most + warmUp - line.warmUp }
}

/** Whether each third of a period shows the same speed. */
function hasSettled(tallies, from, to) {
  const third = (to - from) / 3
  const speeds = [0, 1, 2].map((part) =>
    mbpsOf(tallies, from + part * third, from + (part + 1) * third)
  )
  return Math.min(...speeds) >= (1 - SETTLED) * Math.max(...speeds)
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
    const roundTrip = () =>
      Math.max(latencyMs, loadedSince(performance.now() - RECENT_MS))
    const own = []

    function widen(count) {
      while (own.length < count) {
        const tally = new Tally()
        own.push(tally)
        const connection = connect(farEnd, signal)
        STREAMS[direction](connection, tally, roundTrip).catch(fail)
      }
    }

    function speeds(from, to) {
      const ownMbps = mbpsOf(own, from, to)
      const most =
        direction === 'up' ? MOST_HOUSEHOLD_UPLOAD * ownMbps : Infinity
      const householdMbps = Math.min(most, mbpsOf([household], from, to))
      return { mbps: ownMbps + householdMbps, householdMbps }
    }

    let timing = FAST_LINE
    widen(firstStreams(direction, latencyMs))
    for (;;) {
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
      const recent = speeds(Math.max(start, to - RECENT_MS), to).mbps
      const overall = speeds((start + to) / 2, to).mbps
      timing = timingFor(overall, latencyMs)
      if (hasRoom(overall, latencyMs, roundTrip())) widen(MOST_STREAMS)
      // The later part counts, since a start that lost packets takes time to even out.
      const elapsed = to - start
      const from =
        start +
        Math.max(timing.warmUp, Math.min(elapsed / 2, elapsed - timing.least))
      const fraction = Math.min(1, elapsed / timing.most)
      onProgress({ mbps: recent, fraction })

      const settled =
        elapsed >= timing.warmUp + timing.least &&
        hasSettled([...own, household], from, to)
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

import { median } from '#protocol/checks.js'
import { pause, scoped } from './abort.js'
import { connect } from './far-end.js'
import { answerLimit } from './locate.js'

const IDLE = { fewest: 4, most: 15, ms: 300, gap: 10 }
const LOADED_GAP_MS = 80

/** The median round trip of an idle line, and the median step between trips. */
export function measureLatency(farEnd, parent) {
  async function measure(signal) {
    const connection = connect(farEnd, signal)
    // The first answer also pays for waking the server.
    await connection.ping()
    const until = performance.now() + IDLE.ms
    const trips = []
    while (
      trips.length < IDLE.fewest ||
      (trips.length < IDLE.most && performance.now() < until)
    ) {
      trips.push(await connection.ping())
      await pause(IDLE.gap, signal)
    }
    const steps = trips.slice(1).map((trip, i) => Math.abs(trip - trips[i]))
    return { latencyMs: median(trips), jitterMs: median(steps) }
  }
  return scoped(parent, measure, answerLimit(farEnd.url, 10))
}

/** Pings until `signal` aborts. Returns a reader of the median since an instant. */
export function followLatency(farEnd, signal, fail) {
  const connection = connect(farEnd, signal)
  const trips = []
  let askedAt
  async function follow() {
    for (;;) {
      askedAt = performance.now()
      const ms = await connection.ping()
      trips.push({ ms, at: performance.now() })
      await pause(Math.min(500, Math.max(LOADED_GAP_MS, 2 * ms)), signal)
    }
  }
  follow().catch(fail)

  // With no answer at all, the wait so far is the least that a trip takes.
  return (since) =>
    median(trips.filter(({ at }) => at >= since).map(({ ms }) => ms)) ??
    performance.now() - askedAt
}

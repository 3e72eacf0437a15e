// Rates count requests, but one request can cost a hundred times another, and
// every home waits while it runs. So each caller also has a share of the time.
import { setTimeout as sleep } from 'node:timers/promises'
import { LRUCache } from 'lru-cache'
import { Refusal } from '#protocol/errors.js'
import { SECOND } from '#protocol/limits.js'

/** Times are in milliseconds. */
export const PACE = {
  /** The part of this node's time that a caller may take while others want it. */
  share: 0.02,
  /** What a caller that has been quiet may take at once. */
  burst: 400,
  /** Ordinary work costs nothing, and waiting on a router is not work. */
  free: 2,
  most: 50,
  refusal: 1,
  /** How long a home counts as wanting the server after its last request. */
  wanted: 2 * SECOND,
  /** Past this many of a caller's requests held back, the next is refused. */
  waiting: 200
}

export function createPacer(overrides) {
  const pace = { ...PACE, ...overrides }
  const callers = new LRUCache({ max: 10_000 })
  /** The last two homes that phones asked about, the latest first. */
  let recent = []

  // Nobody waits for their own home, or for their own requests about another.
  const isOther = (home, { networkId, userId }) =>
    home.networkId !== networkId && (!userId || home.userId !== userId)

  const othersWant = (asker) =>
    recent.some(
      (home) =>
        isOther(home, asker) && performance.now() - home.at < pace.wanted
    )

  /** How much a caller has used, less what time has paid back. */
  function usedBy(caller) {
    const now = performance.now()
    caller.used = Math.max(0, caller.used - (now - caller.at) * pace.share)
    caller.at = now
    return caller.used
  }

  const mustWait = (caller, asker) =>
    usedBy(caller) > pace.burst && othersWant(asker)

  async function payBack(caller, asker) {
    // The one before is charged only once it has run.
    do
      await sleep(
        Math.min(100, Math.max(1, (caller.used - pace.burst) / pace.share))
      )
    while (mustWait(caller, asker))
  }

  function charge(key, milliseconds) {
    if (milliseconds <= 0) return
    if (!callers.has(key)) callers.set(key, { used: 0, at: 0, waiting: 0 })
    const caller = callers.get(key)
    caller.used = Math.min(usedBy(caller), pace.burst) + milliseconds
  }

  return {
    charge,

    chargeRefusal: (key) => charge(key, pace.refusal),

    /** Does some work, and charges for the time that it took. */
    async timed(key, work) {
      const start = performance.now()
      try {
        return await work()
      } finally {
        charge(key, Math.min(performance.now() - start - pace.free, pace.most))
      }
    },

    noteRequest(networkId, userId) {
      const latest = { networkId, userId, at: performance.now() }
      const other = recent.find((home) => isOther(home, latest))
      recent = [latest, other ?? []].flat()
    },

    /** Resolves at once, unless the caller is past its share and others are waiting. */
    async turn(key, networkId, userId) {
      const asker = { networkId, userId }
      const caller = callers.get(key)
      if (!caller || (caller.waiting === 0 && !mustWait(caller, asker))) return
      if (caller.waiting >= pace.waiting) throw new Refusal('rate_limited')
      caller.waiting++
      caller.last = Promise.resolve(caller.last).then(() =>
        payBack(caller, asker)
      )
      await caller.last
      caller.waiting--
    }
  }
}

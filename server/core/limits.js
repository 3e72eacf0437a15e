import { RateLimiterMemory } from 'rate-limiter-flexible'
import { Refusal } from '#protocol/errors.js'

/** So many `points` in so many seconds. Each node counts for itself. */
export const RATES = {
  // By address
  signIn: { points: 120, duration: 60 },
  // By account
  requests: { points: 1200, duration: 10 },
  commands: { points: 600, duration: 60 },
  invites: { points: 60, duration: 60 },
  drafts: { points: 120, duration: 60 },
  testServers: { points: 30, duration: 60 },
  phoneConnections: { points: 120, duration: 60 },
  phoneMessages: { points: 300, duration: 10 },
  // By point, and never by address: a provider's whole fleet can share one.
  agentConnections: { points: 30, duration: 60 },
  farEnd: { points: 3000, duration: 10 },
  agentMessages: { points: 600, duration: 10 }
}

/** `overrides` replaces some rates, or is false for none at all. */
export function createLimits(overrides = {}) {
  if (overrides === false) return { spend: async () => {} }
  const limiters = new Map(
    Object.entries({ ...RATES, ...overrides }).map(([name, rate]) => [
      name,
      new RateLimiterMemory(rate)
    ])
  )
  return {
    /** Counts against a rate, and throws a Refusal once that is used up. */
    async spend(name, key, points = 1) {
      const limiter = limiters.get(name)
      const used = await limiter.penalty(key, points)
      if (used.consumedPoints <= limiter.points) return
      throw Object.assign(new Refusal('rate_limited'), {
        retryAfter: Math.ceil(used.msBeforeNext / 1000)
      })
    }
  }
}

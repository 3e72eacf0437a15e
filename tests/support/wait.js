import { setTimeout as sleep } from 'node:timers/promises'

export { sleep }

/**
 * Resolves with the first truthy result of `probe`. A probe that throws counts
 * as not yet, and its error is the cause if time runs out. With `strict`, that
 * error ends the wait at once.
 */
export async function until(
  probe,
  { timeout = 30_000, every = 100, what = probe, strict = false } = {}
) {
  const deadline = Date.now() + timeout
  for (let cause; ; await sleep(every)) {
    try {
      const result = await probe()
      if (result) return result
    } catch (error) {
      if (strict) throw error
      cause = error
    }
    if (Date.now() > deadline)
      throw new Error(`Waited ${timeout} ms for: ${what}`, { cause })
  }
}

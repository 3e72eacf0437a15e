import { setTimeout as sleep } from 'node:timers/promises'

const PATIENCE = 30_000

/** Resolves to the first truthy result of `probe`. */
export async function until(probe, what = probe.toString()) {
  const deadline = Date.now() + PATIENCE
  while (Date.now() < deadline) {
    const result = await probe()
    if (result) return result
    await sleep(5)
  }
  throw new Error(`Gave up waiting for ${what}`)
}

/** Records events. `next` gives each one once, whether it has come or is yet to. */
export function createInbox() {
  const events = []
  const taken = new WeakSet()
  return {
    events,
    record: (event, payload) => events.push({ event, payload }),
    async next(name, matches = () => true) {
      const { payload } = await until(() => {
        const found = events.find(
          (each) =>
            each.event === name && !taken.has(each) && matches(each.payload)
        )
        if (found) taken.add(found)
        return found
      }, `${name} ${matches}`)
      return payload
    }
  }
}

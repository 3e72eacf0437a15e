// The home's time. Routers have no battery clock, so this one is an anchor (a
// time, and the uptime at which it held) that the best source at hand sets.
import * as z from 'zod/mini'
import { time as milliseconds } from '#protocol/state.js'

/** A correction above this moves end times enough to matter. */
const JUMP = 500

export const clockCheckpoint = z.object({
  bootId: z.string(),
  uptime: milliseconds,
  time: milliseconds,
  source: z.enum(['server', 'system', 'guess']),
  /** While the time is a guess, the last time that was known. */
  frozenAt: z.nullable(milliseconds)
})

function firstAnchor({ bootId, uptime }, saved) {
  if (saved?.bootId === bootId && saved.uptime <= uptime) return saved
  // How long the power was off is unknown, so the clock resumes where it stopped.
  const time = saved?.time ?? 0
  const frozenAt = saved?.frozenAt ?? time
  return { bootId, uptime, time, source: 'guess', frozenAt }
}

/** `saved` is the last `read()` that reached the disk, or null. */
export function createClock(system, saved) {
  let anchor = firstAnchor(system.clock(), saved)
  let jumps = 0

  const timeAt = (uptime) => Math.round(anchor.time + uptime - anchor.uptime)

  function set(time, uptime, source) {
    const jumped = Math.abs(time - timeAt(uptime)) > JUMP
    if (jumped || source !== anchor.source) jumps++
    anchor = { bootId: anchor.bootId, uptime, time, source, frozenAt: null }
  }

  /** The present, as a checkpoint, with a count that grows at each correction. */
  function read() {
    const { uptime, time } = system.clock()
    if (time !== null && anchor.source !== 'server') set(time, uptime, 'system')
    return { ...anchor, uptime, time: timeAt(uptime), jumps }
  }

  /**
   * Takes the server's `now` from a message that was at most `age` old. The
   * clock moves only as far as that proves it wrong, so a message that was
   * stuck in a queue never sets it back.
   */
  function hear(now, age = Infinity) {
    if (!milliseconds.safeParse(now).success) return
    const { uptime } = system.clock()
    const own = anchor.source === 'server' ? timeAt(uptime) : now
    set(Math.min(Math.max(own, now), now + age), uptime, 'server')
  }

  return { read, hear }
}

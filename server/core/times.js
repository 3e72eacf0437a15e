import { DAY, HOUR, MINUTE, SECOND, TIMES } from '#protocol/limits.js'

/** The protocol's periods, and those that only the server needs. */
export const SERVER_TIMES = {
  ...TIMES,
  /** How often deadlines and the ends of pauses are looked for. */
  sweep: SECOND / 2,
  /** How often the heartbeats heard meanwhile are stored, as one write. */
  presence: SECOND,
  /** How often silent points are looked for. */
  silenceSweep: 2 * SECOND,
  /** A mesh point is offline once the primary has outlived it by this much. */
  meshOffline: 3 * TIMES.heartbeat,
  /** How long a point has to acknowledge its reset. */
  reset: 3 * SECOND,
  /** How often a node repeats which homes its phones are watching. */
  watch: 10 * SECOND,
  /** A check fails once its router has said nothing of it for this long. */
  checkSilence: 20 * SECOND,
  nightlySweep: 10 * SECOND,
  draftSweep: MINUTE,
  tidy: 6 * HOUR,
  commandsKept: 90 * DAY
}

export const iso = (time) =>
  time == null ? null : new Date(time).toISOString()

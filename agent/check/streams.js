// One stream of a transfer: it keeps its connection busy, and adds to its Tally
// only what has arrived at the other end.
import { UPLOAD_BYTES } from '#protocol/checks.js'

const FIRST_UPLOAD_BYTES = 16_000
const LEAST_UPLOAD_BYTES = 4000
const MOST_GROWTH = 8

export const STREAMS = {
  async down(connection, tally) {
    for (;;) await connection.download((bytes) => tally.add(bytes))
  },

  // Bytes that were written may sit in a buffer for seconds, so only requests
  // that the far end has answered count. Each is sized to last several round
  // trips, which keeps the line full and the count fine.
  async up(connection, tally, latencyMs) {
    const aim = Math.max(400, 6 * latencyMs)
    let bytes = FIRST_UPLOAD_BYTES
    for (;;) {
      const took = await connection.upload(bytes)
      tally.add(bytes)
      const next = Math.round(bytes * Math.min(MOST_GROWTH, aim / took))
      bytes = Math.min(UPLOAD_BYTES, Math.max(LEAST_UPLOAD_BYTES, next))
    }
  }
}

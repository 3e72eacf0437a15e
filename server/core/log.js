import pino from 'pino'
import { Refusal } from '#protocol/errors.js'
import { SECOND } from '#protocol/limits.js'
import { databaseRefusal } from '../database/errors.js'

export const createLog = (level = 'info') => pino({ level })

// A URL can hold an invite's secret and a database error the values of its row,
// so only what is named here is ever logged.
export const serializers = {
  req: (request) => ({
    method: request.method,
    route: request.routeOptions?.url
  }),
  err: ({ name, code, message, stack }) => ({ name, code, message, stack })
}

// While the database is away or full, every request and sweep fails alike.
const REPEAT_AFTER = 10 * SECOND
const loggedAt = new Map()

function isRepeat(code) {
  const now = performance.now()
  if (now - loggedAt.get(code) < REPEAT_AFTER) return true
  loggedAt.set(code, now)
  return false
}

/** What a caller is told of an error. Whatever is not their doing is logged. */
export function explain(error, log) {
  if (error instanceof Refusal) return error
  const known = databaseRefusal(error)
  const refusal = known ?? new Refusal('internal')
  const level = known && isRepeat(known.code) ? 'debug' : 'error'
  log[level]({ err: error }, refusal.message)
  return refusal
}

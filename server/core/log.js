import pino from 'pino'
import { Refusal } from '#protocol/errors.js'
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

/** What a caller is told of an error. Whatever is not their doing is logged. */
export function explain(error, log) {
  if (error instanceof Refusal) return error
  const refusal = databaseRefusal(error) ?? new Refusal('internal')
  log.error({ err: error }, refusal.message)
  return refusal
}

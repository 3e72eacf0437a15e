import { Refusal } from '#protocol/errors.js'
import { explain } from '../core/log.js'

/** Fastify's own complaints about a request, in the protocol's terms. */
function requestRefusal(error) {
  if (error instanceof Refusal) return error
  if (error.statusCode === 413) return new Refusal('too_large')
  if (error.statusCode === 415)
    return new Refusal('invalid', 'Send the body as application/json.')
  if (error.code === 'FST_ERR_CTP_INVALID_JSON_BODY')
    return new Refusal('invalid', 'The body is not valid JSON.')
  if (error.code === 'FST_ERR_MAX_PARAM_LENGTH') return new Refusal('not_found')
  if (error.statusCode >= 400 && error.statusCode < 500)
    return new Refusal('invalid')
  return null
}

export function answerError(error, request, reply) {
  const refusal = requestRefusal(error) ?? explain(error, request.log)
  if (refusal.retryAfter) reply.header('retry-after', refusal.retryAfter)
  reply.code(refusal.status).type('application/json').send(refusal.toJSON())
}

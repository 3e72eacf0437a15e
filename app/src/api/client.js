import axios from 'axios'
import { t } from 'i18next'
import { io } from 'socket.io-client'
import { errorMessage } from '#protocol/errors.js'
import { SECOND } from '#protocol/limits.js'

/** A failed call. Its message is fit to show; `status` is 0 with no answer. */
class ApiError extends Error {
  constructor(code, message, status = 0) {
    super(message)
    this.name = 'ApiError'
    this.code = code
    this.status = status
  }
}

const http = axios.create({ timeout: 15 * SECOND })

const link = {
  server: null,
  token: null,
  adapter: axios.defaults.adapter,
  io,
  onReachable: () => {},
  onUnauthorized: () => {}
}

/**
 * Sets where calls go (`server`, `token`), what carries them (`adapter`, `io`)
 * and who hears of trouble (`onReachable`, `onUnauthorized`).
 */
export const configureClient = (values) => void Object.assign(link, values)

export const openSocket = () =>
  link.io(link.server, {
    transports: ['websocket'],
    auth: { token: link.token },
    forceNew: true,
    reconnectionDelay: SECOND / 2,
    reconnectionDelayMax: 3 * SECOND
  })

// A proxy answers with these, and with a page of its own, for a server that is down.
const GATEWAY_STATUSES = [502, 503, 504]

function explain({ status, data } = {}) {
  if (data?.error && data.message)
    return new ApiError(data.error, data.message, status)
  if (!status || GATEWAY_STATUSES.includes(status))
    return new ApiError('unreachable', t('errors.unreachable'))
  if (status === 403)
    return new ApiError('owner_only', errorMessage('owner_only'), status)
  return new ApiError('unexpected', t('errors.unexpected', { status }), status)
}

/** `options.server` makes a call with no token, which never ends the session. */
async function request(method, url, { server, ...options } = {}) {
  const token = server ? null : link.token
  const baseURL = server ?? link.server
  const report = (reachable) =>
    baseURL === link.server && link.onReachable(reachable)
  try {
    const { data } = await http.request({
      ...options,
      method,
      url,
      baseURL,
      adapter: link.adapter,
      headers: token ? { Authorization: `Bearer ${token}` } : {}
    })
    report(true)
    return data
  } catch (cause) {
    if (!axios.isAxiosError(cause)) throw cause
    const error = explain(cause.response)
    report(error.code !== 'unreachable')
    if (error.status === 401 && token && token === link.token)
      link.onUnauthorized()
    throw error
  }
}

const withBody =
  (method) =>
  (url, data = {}, options) =>
    request(method, url, { ...options, data })

export const client = {
  get: (url, params, options) => request('get', url, { ...options, params }),
  delete: (url) => request('delete', url),
  post: withBody('post'),
  put: withBody('put'),
  patch: withBody('patch')
}

/** A template tag that keeps each value inside its own path segment. */
export const path = (parts, ...values) =>
  String.raw({ raw: parts }, ...values.map(encodeURIComponent))

/** For a call that is repeated anyway. One with no answer shows as the offline banner. */
export function noteFailure(error) {
  if (![0, 401].includes(error.status)) console.warn(error)
}

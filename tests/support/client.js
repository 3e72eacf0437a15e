// The server as a phone sees it, through REST and socket.io alone.
import { once } from 'node:events'
import { io } from 'socket.io-client'
import { isFinished } from '#protocol/commands.js'
import { until } from './wait.js'

/** One JSON call: `{status, body}`. */
export async function call(method, url, { token, body } = {}) {
  const response = await fetch(url, {
    method,
    headers: {
      ...(token && { authorization: `Bearer ${token}` }),
      ...(body !== undefined && { 'content-type': 'application/json' })
    },
    body: JSON.stringify(body)
  })
  const text = await response.text()
  return { status: response.status, body: text ? JSON.parse(text) : undefined }
}

/** A live connection that records each event in `events` as `{name, row, at}`. */
async function watch(url, token, networkId) {
  const socket = io(url, {
    auth: { token },
    transports: ['websocket'],
    forceNew: true
  })
  const events = []
  socket.onAny((name, row) => events.push({ name, row, at: performance.now() }))
  await once(socket, 'connect', { signal: AbortSignal.timeout(30_000) })
  if (networkId) {
    const answer = await socket.emitWithAck('join', `network:${networkId}`)
    if (!answer.ok) throw new Error(`Could not join: ${JSON.stringify(answer)}`)
  }
  return {
    socket,
    events,
    /** The first recorded or coming event of this name whose row passes `test`. */
    event: (name, test = () => true, options) =>
      until(
        () => events.find((event) => event.name === name && test(event.row)),
        {
          every: 10,
          what: `${name} ${test}`,
          ...options
        }
      ),
    close: () => socket.close()
  }
}

/**
 * Signs in, to a new account unless given `accountKey`. `request` answers
 * `{status, body}`; `get`, `post` and the rest give the body, and throw unless 2xx.
 */
export async function signIn(url, credentials = {}) {
  const { status, body: account } = await call('POST', `${url}/auth/signin`, {
    body: credentials
  })
  if (status !== 200)
    throw new Error(`Sign-in failed: ${JSON.stringify(account)}`)
  const { token } = account
  const watchers = []

  const request = (method, path, body) =>
    call(method, url + path, { token, body })
  const strict = (method) => async (path, body) => {
    const answer = await request(method, path, body)
    if (answer.status < 300) return answer.body
    throw new Error(
      `${method} ${path}: ${answer.status} ${JSON.stringify(answer.body)}`
    )
  }
  const [get, post, put, patch, remove] = [
    'GET',
    'POST',
    'PUT',
    'PATCH',
    'DELETE'
  ].map(strict)

  return {
    ...credentials,
    ...account,
    request,
    get,
    post,
    put,
    patch,
    delete: remove,

    /** Sends a command, and resolves with its row once it is applied or has failed. */
    async command(networkId, kind, payload = {}) {
      const path = `/networks/${networkId}/commands`
      const { id } = await post(path, { kind, payload })
      return until(
        async () => {
          const row = await get(`${path}/${id}`)
          return isFinished(row) && row
        },
        { timeout: 60_000, what: `the end of ${kind}` }
      )
    },

    async watch(networkId) {
      watchers.push(await watch(url, token, networkId))
      return watchers.at(-1)
    },

    close: () => watchers.forEach((watcher) => watcher.close())
  }
}

import { createInbox } from './inbox.js'
import { connected, newSocket } from './sockets.js'

/** A REST and socket client that holds one token, or none. */
export function clientOf(server, token) {
  async function call(method, path, body) {
    const response = await fetch(server.url + path, {
      method,
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(body !== undefined && { 'content-type': 'application/json' })
      },
      body: JSON.stringify(body)
    })
    const text = await response.text()
    return {
      status: response.status,
      headers: response.headers,
      body: text ? JSON.parse(text) : undefined
    }
  }

  const succeed = (method) => async (path, sent) => {
    const { status, body } = await call(method, path, sent)
    if (status < 400) return body
    throw Object.assign(new Error(body.message), { status, code: body.error })
  }

  /** Opens a phone's socket, in a network's room if one is named. */
  async function listen(networkId) {
    const socket = newSocket(server.url, { token })
    const { events, record, next } = createInbox()
    const join = (id) =>
      socket.timeout(30_000).emitWithAck('join', `network:${id}`)
    server.onClose(() => socket.close())
    socket.onAny(record)
    await connected(socket)
    const answer = networkId && (await join(networkId))
    if (answer?.error)
      throw Object.assign(new Error(answer.message), { code: answer.error })
    return { socket, events, next, join }
  }

  return {
    token,
    call,
    listen,
    get: succeed('GET'),
    post: succeed('POST'),
    put: succeed('PUT'),
    patch: succeed('PATCH'),
    delete: succeed('DELETE')
  }
}

export async function signIn(server, accountKey) {
  const { token, user, ...rest } = await clientOf(server).post('/auth/signin', {
    accountKey
  })
  return { ...clientOf(server, token), id: user.id, accountKey, ...rest }
}

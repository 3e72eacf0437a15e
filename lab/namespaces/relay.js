import { once } from 'node:events'
import { createServer } from 'node:net'

/** Listens, and joins each connection to a new one from `connect()`. */
export async function startRelay(listen, connect) {
  const sockets = new Set()
  const server = createServer(
    { noDelay: true, allowHalfOpen: true },
    (near) => {
      const far = connect({ noDelay: true, allowHalfOpen: true })
      for (const [from, to] of [
        [near, far],
        [far, near]
      ]) {
        sockets.add(from)
        from.on('error', () => to.destroy())
        from.on('close', () => sockets.delete(from))
        from.pipe(to)
      }
    }
  )
  await once(server.listen(listen), 'listening')
  return {
    port: server.address().port,
    close() {
      server.close()
      for (const socket of sockets) socket.destroy()
    }
  }
}

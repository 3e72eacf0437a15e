import { once } from 'node:events'
import { connect, createServer } from 'node:net'
import { pipeline } from 'node:stream'

async function reach(port) {
  const node = connect({ port, host: '127.0.0.1', noDelay: true })
  await once(node, 'connect')
  return node
}

/**
 * A round-robin load balancer for servers on loopback, which lasts as long as
 * this process. Like a real one, it drops a server that refuses a connection.
 * Resolves to its URL.
 */
export async function startBalancer(urls) {
  let ports = urls.map((url) => new URL(url).port)
  let turn = 0
  const balancer = createServer({ noDelay: true }, async (caller) => {
    const port = ports[turn++ % ports.length]
    caller.on('error', () => caller.destroy())
    try {
      pipeline(caller, await reach(port), caller, () => caller.destroy())
    } catch (error) {
      if (error.code === 'ECONNREFUSED' && ports.length > 1)
        ports = ports.filter((each) => each !== port)
      caller.destroy()
    }
  })
  balancer.listen({ port: 0, host: '127.0.0.1', backlog: 4096 }).unref()
  await once(balancer, 'listening')
  return `http://127.0.0.1:${balancer.address().port}`
}

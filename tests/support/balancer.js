import { once } from 'node:events'
import { connect, createServer } from 'node:net'
import { pipeline } from 'node:stream'

/**
 * A plain round-robin load balancer for servers on loopback, which lasts as long
 * as this process. A caller whose server is dead is hung up on. Resolves to its URL.
 */
export async function startBalancer(urls) {
  const ports = urls.map((url) => new URL(url).port)
  let turn = 0
  const balancer = createServer({ noDelay: true }, (caller) => {
    const port = ports[turn++ % ports.length]
    const node = connect({ port, host: '127.0.0.1', noDelay: true })
    pipeline(caller, node, caller, () => caller.destroy())
  })
  balancer.listen({ port: 0, host: '127.0.0.1', backlog: 4096 }).unref()
  await once(balancer, 'listening')
  return `http://127.0.0.1:${balancer.address().port}`
}

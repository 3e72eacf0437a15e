// The program on the lab's internet host: something to download from and upload to.
import { createServer } from 'node:http'
import { Readable, pipeline } from 'node:stream'
import { setTimeout as sleep } from 'node:timers/promises'

const BLOCK = Buffer.alloc(256 * 1024)
const TICKS_A_SECOND = 10

function* bytes(count) {
  for (let left = count; left > 0; left -= BLOCK.length)
    yield BLOCK.subarray(0, left)
}

/** An endless stream whose rate drifts around `kbps`, as a video's does. */
async function* stream(kbps) {
  for (let level = 1; ; await sleep(1000 / TICKS_A_SECOND)) {
    level = Math.min(1.7, Math.max(0.3, level + (Math.random() - 0.5) / 5))
    yield* bytes(Math.ceil((kbps * 125 * level) / TICKS_A_SECOND))
  }
}

createServer({ requestTimeout: 0 }, (request, response) => {
  const [, route, size] = request.url.split('/')
  const send = (chunks) =>
    pipeline(Readable.from(chunks, { objectMode: false }), response, () =>
      response.destroy()
    )
  if (route === 'bytes' && /^\d+$/.test(size)) {
    response.setHeader('content-length', size)
    Readable.from(bytes(Number(size)), { objectMode: false }).pipe(response)
  } else if (route === 'stream' && /^\d+$/.test(size)) {
    send(stream(Number(size)))
  } else {
    let received = 0
    request.on('data', (chunk) => (received += chunk.length))
    request.on('end', () =>
      response.end(
        JSON.stringify({ received, from: request.socket.remoteAddress })
      )
    )
  }
}).listen(80, '::', () => console.log('up'))

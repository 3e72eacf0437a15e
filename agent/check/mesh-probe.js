// The primary's side of measuring the link to each mesh point.
import { randomBytes } from 'node:crypto'
import { createSocket } from 'node:dgram'
import { request } from 'node:http'
import { Readable } from 'node:stream'
import { json } from 'node:stream/consumers'
import * as z from 'zod/mini'
import { SECOND } from '#protocol/limits.js'
import { pause, scoped } from './abort.js'
import { noiseOf } from './far-end.js'

const ECHOES = { count: 100, burst: 4, gap: 4, bytes: 1200, patience: 500 }
const TRANSFER_LIMIT = {
  ms: 3 * SECOND,
  reason: new Error('No answer in time')
}

const answerForm = z.object({
  mbps: z.number().check(z.gte(0)),
  backhaul: z.nullable(
    z.object({
      kind: z.enum(['wired', 'wireless']),
      signal: z.nullish(z.number()),
      state: z.nullish(z.string())
    })
  )
})

/** The share of a short train of full-sized datagrams that does not come back. */
function measureLoss({ address, port }, parent) {
  return scoped(parent, async (signal, fail) => {
    const socket = createSocket({ type: 'udp4', signal }).on('error', fail)
    const padding = randomBytes(ECHOES.bytes)
    const answered = new Set()
    socket.on('message', (echo) => {
      if (padding.equals(echo.subarray(1))) answered.add(echo[0])
    })
    for (let sent = 1; sent <= ECHOES.count; sent++) {
      socket.send([Buffer.of(sent), padding], port, address)
      if (sent % ECHOES.burst === 0) await pause(ECHOES.gap, signal)
    }
    const until = performance.now() + ECHOES.patience
    while (answered.size < ECHOES.count && performance.now() < until)
      await pause(ECHOES.gap, signal)
    return (ECHOES.count - answered.size) / ECHOES.count
  })
}

/** Sends until the point has timed enough, and resolves to what it saw. */
function measureSpeed({ address, port }, parent) {
  async function transfer(signal) {
    const response = await new Promise((resolve, reject) => {
      const options = { host: address, port, method: 'POST', agent: false }
      const probe = request({ ...options, signal }, resolve).on('error', reject)
      Readable.from(noiseOf(Infinity)).pipe(probe)
    })
    return answerForm.parse(await json(response))
  }
  return scoped(parent, transfer, TRANSFER_LIMIT)
}

/**
 * Measures the link to each of `points`, given as `{id, address, port}`. They
 * may share the air, so only one at a time is sent to at full speed.
 */
export async function measureMesh({ points, onProgress, log }, signal) {
  const orUnknown = (id) => (error) => {
    signal.throwIfAborted()
    log.warn({ err: error, pointId: id }, 'a mesh link could not be measured')
    return null
  }
  const losses = await Promise.all(
    points.map((point) => measureLoss(point, signal).catch(orUnknown(point.id)))
  )
  const links = []
  for (const [index, point] of points.entries()) {
    onProgress(index / points.length)
    const loss = losses[index]
    const answer =
      loss === 1
        ? null
        : await measureSpeed(point, signal).catch(orUnknown(point.id))
    const { kind, signal: dbm, state } = answer?.backhaul ?? {}
    links.push({
      pointId: point.id,
      loss,
      mbps: answer?.mbps,
      backhaul: kind,
      signal: dbm,
      state
    })
  }
  return links
}

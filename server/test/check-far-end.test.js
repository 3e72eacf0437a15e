import assert from 'node:assert/strict'
import { test } from 'node:test'
import { UPLOAD_BYTES } from '#protocol/checks.js'
import { SECOND } from '#protocol/limits.js'
import { finishCheck, startCheck } from './support/checks.js'
import { startTestServer } from './support/index.js'

async function call(server, credential, name, body) {
  const response = await fetch(`${server.url}/speed/${name}`, {
    method: body ? 'POST' : 'GET',
    body,
    headers: {
      authorization: `Bearer ${credential}`,
      ...(body && { 'content-type': 'application/octet-stream' })
    }
  })
  return {
    status: response.status,
    bytes: (await response.arrayBuffer()).byteLength
  }
}

async function pings(server, homes) {
  const statuses = []
  for (const { agent } of homes)
    statuses.push((await call(server, agent.credential, 'empty')).status)
  return statuses
}

async function homesWithChecks(server, count) {
  const homes = []
  while (homes.length < count) homes.push(await server.setUpHome())
  for (const home of homes) home.checkId = await startCheck(home)
  return homes
}

test('the far end serves a primary point during its check, and nobody else', async (t) => {
  const server = await startTestServer(t)
  const home = await server.setUpHome()
  const mesh = await home.addPoint()
  const ask = (...request) => call(server, home.agent.credential, ...request)
  assert.equal((await ask('garbage')).status, 404)

  const checkId = await startCheck(home)
  assert.deepEqual(await ask('empty?r=0.5'), { status: 200, bytes: 0 })
  assert.deepEqual(await ask('garbage?ckSize=2'), {
    status: 200,
    bytes: 2 * 1024 * 1024
  })
  assert.deepEqual(await ask('empty', Buffer.alloc(UPLOAD_BYTES)), {
    status: 200,
    bytes: 0
  })
  assert.equal((await call(server, home.owner.token, 'garbage')).status, 401)
  assert.equal((await call(server, mesh.credential, 'garbage')).status, 404)

  await finishCheck(home, checkId)
  assert.equal((await ask('garbage')).status, 404)
})

// Turns lapse within seconds, so these tests hold the clock still.
const still = (options) => {
  const time = Date.now()
  return { now: () => time, ...options }
}

test('homes take turns in the order in which they asked', async (t) => {
  const server = await startTestServer(t, still())
  const homes = []
  while (homes.length < 3) {
    homes.push(...(await homesWithChecks(server, 1)))
    await server.advance(1)
  }
  const [first, second, third] = homes
  assert.deepEqual(await pings(server, [third, second, first]), [429, 429, 200])
  await finishCheck(first, first.checkId)
  assert.deepEqual(await pings(server, [third, second]), [429, 200])
})

test('a router that goes quiet, or overstays, loses its turn', async (t) => {
  const server = await startTestServer(t, still())
  const [quiet] = await homesWithChecks(server, 1)
  await pings(server, [quiet])
  await server.advance(7 * SECOND)
  const [greedy] = await homesWithChecks(server, 1)
  assert.deepEqual(await pings(server, [greedy]), [200])

  const progress = { phase: 'download', fraction: 0 }
  for (let step = 0; step < 3; step++) {
    await server.advance(15 * SECOND)
    await greedy.agent.send('checkProgress', {
      checkId: greedy.checkId,
      progress
    })
  }
  const [next] = await homesWithChecks(server, 1)
  assert.deepEqual(await pings(server, [greedy, next]), [429, 200])
})

test('an operator with a fast line can allow more checks at once', async (t) => {
  const server = await startTestServer(t, still({ checksAtOnce: 2 }))
  const statuses = await pings(server, await homesWithChecks(server, 3))
  assert.deepEqual(statuses.sort(), [200, 200, 429])
})

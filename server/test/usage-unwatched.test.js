import assert from 'node:assert/strict'
import { test } from 'node:test'
import { HOUR } from '#protocol/limits.js'
import { startLightHome } from '../../lab/simulated/index.js'
import { until } from '../../tests/support/wait.js'
import { startTestServer } from './support/index.js'

test('usage keeps up for a reader with no live connection', async (t) => {
  const server = await startTestServer(t)
  const owner = await server.signIn()
  const { id: networkId, agentToken } = await owner.post('/networks', {})
  const home = await startLightHome({
    serverUrl: server.url,
    networkId,
    agentToken,
    times: { watchedUsage: 100, unwatchedUsage: HOUR }
  })
  try {
    const totals = new Set()
    await until(async () => {
      const { bytesDown } = await owner.get(`/networks/${networkId}/usage`)
      return totals.add(bytesDown).size > 3
    })
    assert.deepEqual(
      [...totals],
      [...totals].sort((a, b) => a - b)
    )
  } finally {
    await home.stop()
  }
})

// The lab's main process. `up.js` starts it in new user, network, mount and PID
// namespaces, so that when it ends, everything that it started ends too.
import { once } from 'node:events'
import { createServer } from 'node:http'
import { connect } from 'node:net'
import { json } from 'node:stream/consumers'
import { createSetupRelay } from '../setup-relay.js'
import { startTestServer } from '../test-server.js'
import { SERVER, TEST_SERVER } from './addresses.js'
import { startHome } from './home.js'
import { startRelay } from './relay.js'

process.on('disconnect', () => process.exit())
const [options] = await once(process, 'message')

function createControl(actions) {
  return createServer(async (request, response) => {
    try {
      const result = await actions[request.url.slice(1)](await json(request))
      response.end(JSON.stringify({ result, labPid: options.labPid }))
    } catch (error) {
      response.end(JSON.stringify({ error: error.message }))
    }
  })
}

try {
  const { points, devices, actions } = await startHome(options)
  await startRelay(SERVER, (more) =>
    connect({ ...more, path: options.serverSocket })
  )
  await startTestServer(TEST_SERVER)
  await once(createSetupRelay(points).listen(options.setupSocket), 'listening')
  await once(createControl(actions).listen(options.controlSocket), 'listening')
  process.send({
    points: points.map(({ name, setupCode }) => ({ name, setupCode })),
    devices: devices.map(({ name, mac }) => ({ name, mac }))
  })
} catch (error) {
  process.send({ error: error.message })
}

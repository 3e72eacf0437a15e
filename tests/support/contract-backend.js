// What the app's contract suite runs as its real backend: a server, and a
// simulated home for each draft that it is sent. `unbox` asks for two points
// in setup mode instead.
import {
  startLightHome,
  startSimulatedHome
} from '../../lab/simulated/index.js'
import { startServer } from './server.js'

const server = await startServer()
process.on('message', async (draft) => {
  if (draft === 'unbox') {
    const options = { serverUrl: server.url, points: 2, devices: 1, idle: true }
    const { setupUrl, points } = await startSimulatedHome(options)
    return process.send({ setupUrl, points })
  }
  await startLightHome({
    ...draft,
    serverUrl: server.url,
    devices: 3,
    idle: true
  })
  process.send('set up')
})
process.on('disconnect', () => process.exit())
process.send(server.url)

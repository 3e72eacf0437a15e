// What the app's contract suite runs as its real backend: a server, and a
// simulated home for each draft that it is sent.
import { startLightHome } from '../../lab/simulated/index.js'
import { startServer } from './server.js'

const server = await startServer()
process.on('message', async (draft) => {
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

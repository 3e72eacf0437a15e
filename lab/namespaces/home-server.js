// With `--server-at-home`, this runs on the primary and stands where the server would.
import { connect } from 'node:net'
import { HOME_SERVER_PORT } from './addresses.js'
import { startRelay } from './relay.js'

const path = process.argv[2]
await startRelay({ port: HOME_SERVER_PORT }, (options) =>
  connect({ ...options, path })
)

import auth from './auth/index.js'
import checks from './checks/index.js'
import commands from './commands/index.js'
import health from './http/health.js'
import metrics from './http/metrics.js'
import networks from './networks/index.js'
import points from './points/index.js'

/** Each is called once with the core, and adds its routes, handlers and jobs. */
export const FEATURES = [
  metrics,
  health,
  auth,
  networks,
  points,
  commands,
  checks
]

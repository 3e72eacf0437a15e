import pino from 'pino'
import { startAgent } from '../agent.js'
import { loadConfig } from '../config.js'
import { createSystem } from '../system/index.js'

export default async function run(options) {
  const config = await loadConfig(options.config)
  const log = pino({ base: null, level: process.env.LOG_LEVEL ?? 'info' })
  const system = createSystem({ config, log })
  const agent = await startAgent({ config, system, log })
  log.info('agent ready')

  for (const signal of ['SIGINT', 'SIGTERM'])
    process.once(signal, async () => {
      await agent.stop()
      process.exit(0)
    })
}

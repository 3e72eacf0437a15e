// Runs on a lab's point in place of the agent, so that a test can hand the system
// any plan. Each line in is `[method, argument]`, and each line out its result.
import { createInterface } from 'node:readline'
import pino from 'pino'
import { loadConfig } from '../../../agent/config.js'
import { createSystem } from '../../../agent/system/index.js'
import { removeRouter } from '../../../agent/system/remove.js'

const parts = {
  config: await loadConfig(process.argv[2]),
  log: pino(process.stderr)
}
const system = Object.assign(createSystem(parts), {
  remove: () => removeRouter(parts)
})

for await (const line of createInterface({ input: process.stdin })) {
  const [method, argument] = JSON.parse(line)
  try {
    console.log(JSON.stringify({ result: await system[method](argument) }))
  } catch ({ code, message }) {
    console.log(JSON.stringify({ error: { code, message } }))
  }
}

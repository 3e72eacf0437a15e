import { loadConfig } from '../config.js'
import { giveBack, readTakeover } from './takeover.js'

export default async function release(options) {
  const takeover = await readTakeover()
  if (!takeover) return console.log('Nothing is taken over.')

  // The person may be cut off part of the way through.
  process.on('SIGHUP', () => {})
  const config = await loadConfig(options.config).catch((error) => {
    console.error(`${error.message}\nUsing the settings that init saved.`)
    return takeover.config
  })
  const failures = await giveBack({ ...takeover, config })
  for (const { message } of failures) console.error(message)
  const owners = takeover.rivals.join(', ') || 'the system'
  console.log(`The interfaces are back with ${owners}.`)
}

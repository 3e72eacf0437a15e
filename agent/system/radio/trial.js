import { mkdir, writeFile } from 'node:fs/promises'
import { join } from 'node:path'
import { Refusal } from '#protocol/errors.js'
import { createDaemon } from '../daemon.js'
import { trialConfig } from './hostapd-config.js'

/**
 * Has the real hostapd load a network with no radio, so that settings which it
 * rejects are refused before any device is disconnected for them.
 */
export async function tryNetwork(network, { runDir, log }) {
  const file = join(runDir, `trial-${network.kind}.conf`)
  const hostapd = createDaemon({ name: 'hostapd-trial', runDir, log })
  try {
    await mkdir(runDir, { recursive: true })
    await writeFile(file, trialConfig(network), { mode: 0o600 })
    await hostapd.ensure({
      command: 'hostapd',
      args: [file],
      ready: async () => (await hostapd.output()).includes('AP-ENABLED')
    })
  } catch (cause) {
    throw radioRefusal(network, cause)
  } finally {
    await hostapd.stop()
  }
}

export const radioRefusal = ({ kind }, cause) =>
  new Refusal(
    'radio_failed',
    `The ${kind} network would not start. ${cause.message}`,
    { cause }
  )

import { loadConfig } from '../config.js'
import { forgetHome } from '../identity.js'
import { printLabel } from './label.js'
import { requireConsent } from './questions.js'
import { SERVICE, isServiceRunning, systemctl } from './services.js'

export default async function reset(options) {
  const config = await loadConfig(options.config)
  await requireConsent(
    "This point will forget its home's Wi-Fi and pauses. Reset it?",
    options
  )
  const wasRunning = await isServiceRunning()
  if (wasRunning) await systemctl('stop', SERVICE)
  try {
    await forgetHome(config.dataDir)
    await printLabel(config)
  } finally {
    if (wasRunning) await systemctl('start', SERVICE)
  }
}

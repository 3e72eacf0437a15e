import * as z from 'zod/mini'
import { PAYLOADS } from '#protocol/commands.js'
import { errorMessage } from '#protocol/errors.js'

/** The rules of `setWifi`, and a name that differs from the home's other network's. */
export const wifiSchema = (otherName) =>
  PAYLOADS.setWifi.check(
    z.refine(({ ssid }) => !otherName || ssid !== otherName, {
      path: ['ssid'],
      error: errorMessage('same_as_main')
    })
  )

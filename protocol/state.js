// A home's state: all that a router needs to run it. Devices are named by MAC
// and times are the server's, in epoch milliseconds. A field that an older
// release did not write takes its default.
import * as z from 'zod/mini'
import * as fields from './fields.js'
import { LIMITS } from './limits.js'
import { listOf, orNull } from './schemas.js'

/** Milliseconds up to the year 2200: far inside what dates and timeouts can hold. */
export const time = z.number().check(z.gte(0), z.lte(Date.UTC(2200, 0)))

const speed = z.number().check(z.gt(0), z.lte(LIMITS.lineMbps))
const byMac = (schema) => z._default(z.record(fields.mac, schema), () => ({}))
const list = (schema, most) => z._default(listOf(schema, most), () => [])

/** A pause with a null `until` lasts until it is resumed. */
const pause = z.object({ until: z.nullable(time) })

export const MOST_ADMITTED = 2 * LIMITS.devices

/** The mesh link's own name and key, so that a Wi-Fi change strands no point. */
export const backhaul = z.object({ id: fields.ssid, key: fields.password })

export const homeState = z.object({
  wifi: orNull(z.object({ ssid: fields.ssid, password: fields.password })),
  guest: orNull(
    z.object({
      enabled: z.boolean(),
      ssid: fields.ssid,
      password: fields.password
    })
  ),
  backhaul: orNull(backhaul),
  timeZone: z._default(fields.timeZone, 'UTC'),
  pauses: byMac(pause),
  priority: orNull(
    z.object({
      mac: fields.mac,
      since: time,
      until: time,
      downMbps: speed,
      upMbps: speed
    })
  ),
  groups: list(
    z.object({
      id: fields.id,
      name: fields.name,
      macs: list(fields.mac, LIMITS.groupDevices),
      schedules: list(fields.schedule, LIMITS.groupSchedules),
      pause: orNull(pause)
    }),
    LIMITS.groups
  ),
  /** Until when each device is let off its bedtime. */
  passes: byMac(time),
  /** While new devices are held, the ones that are not. Otherwise null. */
  admitted: orNull(listOf(fields.mac, MOST_ADMITTED))
})

export const newState = (values = {}) => homeState.parse(values)

/** The state without its secrets, as members and events see it. */
export function publicState({ wifi, guest, backhaul, ...controls }) {
  return {
    ...controls,
    wifi: wifi && { ssid: wifi.ssid },
    guest: guest && { enabled: guest.enabled, ssid: guest.ssid }
  }
}

/** The devices that a parent has acted on. Their rows must never be dropped. */
export function controlledMacs({ pauses, priority, groups }) {
  return new Set([
    ...Object.keys(pauses),
    ...(priority ? [priority.mac] : []),
    ...groups.flatMap((group) => group.macs)
  ])
}

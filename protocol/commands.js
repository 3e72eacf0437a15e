// The form of each command. `transitions.js` says what each one does.
import * as z from 'zod/mini'
import * as fields from './fields.js'
import { LIMITS } from './limits.js'

export const PRIORITY_HOURS = [1, 2, 4]
export const COMMAND_STATUSES = ['queued', 'sent', 'applied', 'failed']

const MINUTES = `Minutes must be above 0 and at most ${LIMITS.pauseMinutes}.`
const enabled = z.boolean('Give true or false.')

const deviceOrGroup = z
  .object({
    deviceId: z.optional(fields.id),
    groupId: z.optional(fields.id),
    minutes: z.optional(
      z
        .number(MINUTES)
        .check(z.gt(0, MINUTES), z.lte(LIMITS.pauseMinutes, MINUTES))
    )
  })
  .check(
    z.refine(
      ({ deviceId, groupId }) => !deviceId !== !groupId,
      'Give either deviceId or groupId.'
    )
  )

const upTo = (schema, most, what) =>
  z
    .array(schema, `Give a list of ${what}.`)
    .check(z.maxLength(most, `A group has at most ${most} ${what}.`))

export const PAYLOADS = {
  pause: deviceOrGroup,
  resume: deviceOrGroup,
  prioritize: z.object({
    deviceId: fields.id,
    hours: z.literal(PRIORITY_HOURS, 'Priority lasts 1, 2 or 4 hours.')
  }),
  unprioritize: z.object({ deviceId: fields.id }),
  setWifi: z.object({ ssid: fields.ssid, password: fields.password }),
  setGuest: z.object({
    enabled,
    ssid: fields.ssid,
    password: z.optional(fields.password)
  }),
  setTimeZone: z.object({ timeZone: fields.timeZone }),
  runCheck: z.object({}),
  removePoint: z.object({ pointId: fields.id }),
  setGroup: z.object({
    id: z.optional(fields.id),
    name: fields.name,
    deviceIds: upTo(fields.id, LIMITS.groupDevices, 'devices'),
    schedules: z._default(
      upTo(fields.schedule, LIMITS.groupSchedules, 'schedules'),
      () => []
    )
  }),
  removeGroup: z.object({ groupId: fields.id }),
  setHoldNew: z.object({ enabled })
}

export const COMMAND_KINDS = Object.keys(PAYLOADS)

const requestId = z.optional(
  z.string().check(z.regex(/^[!-~]{1,64}$/, 'Give 1 to 64 ASCII characters.'))
)

/** The body of `POST /networks/:id/commands`. */
export const commandRequest = z.discriminatedUnion(
  'kind',
  COMMAND_KINDS.map((kind) =>
    z.object({
      kind: z.literal(kind),
      payload: z.prefault(PAYLOADS[kind], {}),
      requestId
    })
  ),
  {
    error: ({ code }) =>
      code === 'invalid_union'
        ? `A command's kind is one of ${COMMAND_KINDS.join(', ')}.`
        : undefined
  }
)

export const isFinished = ({ status }) =>
  status === 'applied' || status === 'failed'

/** A payload as rows, events and logs may show it. */
export const publicPayload = ({ password, ...payload }) => payload

/** The ids of the devices that a command needs to know, or null for all. */
export function neededDeviceIds({ kind, payload }) {
  if (kind === 'setHoldNew') return null
  return payload.deviceIds ?? (payload.deviceId ? [payload.deviceId] : [])
}

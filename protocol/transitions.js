// What each command does to a home's state. The server, the app's optimistic
// view and the fake API all call `nextState`.
import { bedtimesByMac, controlsAt, deviceControls } from './controls.js'
import { Refusal } from './errors.js'
import { HOUR, LIMITS, MINUTE } from './limits.js'
import { firstGap } from './schedule.js'
import { MOST_ADMITTED } from './state.js'

function findOrRefuse(list, id, code) {
  const found = list.find((item) => item.id === id)
  if (!found) throw new Refusal(code)
  return found
}

const deviceOf = ({ devices }, id) =>
  findOrRefuse(devices, id, 'device_not_found')
const groupOf = ({ groups }, id) => findOrRefuse(groups, id, 'group_not_found')

function pausableMac(context, id) {
  const device = deviceOf(context, id)
  if (device.protected) throw new Refusal('device_protected')
  return device.mac
}

const after = (now, minutes) =>
  minutes ? now + Math.round(minutes * MINUTE) : null

const keep = (record, test) =>
  Object.fromEntries(
    Object.entries(record).filter(([key, value]) => test(key, value))
  )
const without = (record, macs) => keep(record, (mac) => !macs.includes(mac))

const replaceGroup = ({ groups }, next) =>
  groups.map((group) => (group.id === next.id ? next : group))

const admit = ({ admitted }, macs) =>
  admitted && [...new Set([...admitted, ...macs])].slice(-MOST_ADMITTED)

const longer = (a, b) =>
  a && (a.until ?? Infinity) > (b.until ?? Infinity) ? a : b

/** Hands the pause of each group that holds one of `macs` to its other devices. */
function liftPauses(state, macs) {
  const pauses = { ...state.pauses }
  const groups = state.groups.map((group) => {
    if (!group.pause || !group.macs.some((mac) => macs.includes(mac)))
      return group
    for (const mac of group.macs) pauses[mac] = longer(pauses[mac], group.pause)
    return { ...group, pause: null }
  })
  return { pauses: without(pauses, macs), groups }
}

/** Lets devices off a running bedtime: for a time, or until the next one starts. */
function grantPasses(state, macs, minutes, now) {
  const passes = { ...state.passes }
  const sleeping = bedtimesByMac({ ...state, passes: {} }, now)
  for (const mac of macs) {
    const spans = sleeping.get(mac) ?? []
    const end = firstGap(spans, now)
    if (end === now) continue
    const nextStart = spans.find(([start]) => start > now)?.[0] ?? end
    passes[mac] = after(now, minutes) ?? Math.min(end, nextStart)
  }
  return passes
}

function requireDistinct(wifi, guest) {
  if (guest && wifi?.ssid === guest.ssid) throw new Refusal('same_as_main')
}

/** Each returns the fields of the state that its command changes. */
const CHANGES = {
  pause(state, { deviceId, groupId, minutes }, context) {
    const pause = { until: after(context.now, minutes) }
    if (groupId) {
      const group = groupOf(state, groupId)
      return {
        groups: replaceGroup(state, { ...group, pause }),
        passes: without(state.passes, group.macs)
      }
    }
    const mac = pausableMac(context, deviceId)
    return {
      pauses: { ...state.pauses, [mac]: pause },
      passes: without(state.passes, [mac])
    }
  },

  resume(state, { deviceId, groupId, minutes }, context) {
    const group = groupId && groupOf(state, groupId)
    const macs = group ? group.macs : [deviceOf(context, deviceId).mac]
    const groups = group
      ? replaceGroup(state, { ...group, pause: null })
      : state.groups
    return {
      ...liftPauses({ ...state, groups }, macs),
      passes: grantPasses(state, macs, minutes, context.now),
      admitted: admit(state, macs)
    }
  },

  prioritize(state, { deviceId, hours }, context) {
    const { now, speed } = context
    const device = deviceOf(context, deviceId)
    if (deviceControls(controlsAt(state, now), device).paused) {
      throw new Refusal('device_paused')
    }
    if (!speed) throw new Refusal('speed_unknown')
    const { downMbps, upMbps } = speed
    return {
      priority: {
        mac: device.mac,
        since: now,
        until: now + hours * HOUR,
        downMbps,
        upMbps
      }
    }
  },

  unprioritize: (state, { deviceId }, context) =>
    deviceOf(context, deviceId).mac === state.priority?.mac
      ? { priority: null }
      : {},

  setWifi(state, { ssid, password }) {
    requireDistinct({ ssid }, state.guest)
    return { wifi: { ssid, password } }
  },

  setGuest(state, { enabled, ssid, password }, context) {
    requireDistinct(state.wifi, { ssid })
    password ??= state.guest?.password ?? context.guestPassword
    return { guest: { enabled, ssid, password } }
  },

  setTimeZone: (state, { timeZone }) => ({ timeZone }),

  runCheck: () => ({}),

  removePoint(state, { pointId }, { points }) {
    const point = findOrRefuse(points, pointId, 'point_not_found')
    if (point.role === 'primary') throw new Refusal('point_is_primary')
    return {}
  },

  setGroup(state, { id, name, deviceIds, schedules }, context, commandId) {
    const macs = [
      ...new Set(deviceIds.map((each) => pausableMac(context, each)))
    ]
    // A command is sent again after its router's state is adopted, which may hold it.
    const old = id
      ? groupOf(state, id)
      : state.groups.find((group) => group.id === commandId)
    if (!old && state.groups.length >= LIMITS.groups)
      throw new Refusal('too_many_groups')
    const group = {
      id: id ?? commandId,
      name,
      macs,
      schedules,
      pause: old?.pause ?? null
    }
    const rescheduled =
      JSON.stringify(old?.schedules ?? []) !== JSON.stringify(schedules)
    return {
      groups: old ? replaceGroup(state, group) : [...state.groups, group],
      passes: without(state.passes, rescheduled ? macs : []),
      admitted: admit(state, macs)
    }
  },

  removeGroup(state, { groupId }) {
    const group = groupOf(state, groupId)
    return { groups: state.groups.filter((each) => each !== group) }
  },

  setHoldNew(state, { enabled }, { devices }) {
    if (!enabled) return { admitted: null }
    const known = devices
      .filter((device) => !device.guest)
      .map((device) => device.mac)
    return { admitted: state.admitted ?? known }
  }
}

function keepsPriority(state, now) {
  if (!state.priority) return false
  const { pauses, priority } = controlsAt(state, now)
  return priority !== null && !pauses.has(priority.mac)
}

/** Drops what has run out, and a priority that a pause has cleared. */
function settle(state, now) {
  const lasts = (pause) => pause !== null && (pause.until ?? Infinity) > now
  return {
    ...state,
    pauses: keep(state.pauses, (mac, pause) => lasts(pause)),
    passes: keep(state.passes, (mac, until) => until > now),
    groups: state.groups.map((group) =>
      lasts(group.pause) ? group : { ...group, pause: null }
    ),
    priority: keepsPriority(state, now)
      ? { ...state.priority, since: now }
      : null
  }
}

/**
 * The state that a command leads to. Throws a Refusal where a rule forbids it.
 * A new group takes the id of the command that made it.
 *
 * @param command `{id, kind, payload}`, parsed by `commandRequest`
 * @param context what the rules need beside the state:
 *   `now`; `devices`, as `{id, mac, guest, protected}`, at least those of
 *   `neededDeviceIds`; `points`, as `{id, role}`; `speed`, the line's
 *   `{downMbps, upMbps}` or null; and `guestPassword`, a fresh one for a guest
 *   network that has none.
 */
export function nextState(state, { id, kind, payload }, context) {
  const current = settle(state, context.now)
  const changes = CHANGES[kind](current, payload, context, id)
  return settle({ ...current, ...changes }, context.now)
}

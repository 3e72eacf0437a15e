export const ROLES = ['owner', 'manager']

const OWNER_COMMANDS = new Set([
  'setWifi',
  'setGuest',
  'setTimeZone',
  'setHoldNew',
  'removePoint'
])

/** Whether a member in this role may send this kind of command. */
export const maySend = (role, kind) =>
  role === 'owner' || (role === 'manager' && !OWNER_COMMANDS.has(kind))

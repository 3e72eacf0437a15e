export const SECOND = 1000
export const MINUTE = 60 * SECOND
export const HOUR = 60 * MINUTE
export const DAY = 24 * HOUR

/** Sizes and counts. Each is set above what a household reaches. */
export const LIMITS = {
  requestBytes: 64 * 1024,
  nameLength: 64,
  ssidBytes: 32,
  passwordMin: 8,
  passwordMax: 63,
  networksPerOwner: 50,
  points: 16,
  devices: 1000,
  managers: 5,
  groups: 32,
  groupDevices: 100,
  groupSchedules: 21,
  pauseMinutes: 24 * 60,
  lineMbps: 100_000
}

/** Periods, in milliseconds. */
export const TIMES = {
  command: 30 * SECOND,
  offline: 2 * MINUTE,
  heartbeat: 10 * SECOND,
  rates: SECOND,
  watchedUsage: 10 * SECOND,
  checkpoint: MINUTE,
  setup: 120 * SECOND,
  draft: 30 * MINUTE,
  check: 90 * SECOND,
  invite: 7 * DAY,
  newDevice: DAY,
  usageKept: 90 * DAY
}

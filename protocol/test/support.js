import { commandRequest } from '../commands.js'
import { controlsAt, deviceControls } from '../controls.js'
import { parse } from '../errors.js'
import { newState } from '../state.js'
import { nextState } from '../transitions.js'

export const SEEDED = { seed: 20270106, numRuns: 200 }

export const ZONES = [
  'UTC',
  'America/New_York',
  'Europe/Berlin',
  'Asia/Kolkata',
  'Australia/Lord_Howe',
  'America/Santiago',
  'Pacific/Kiritimati'
]

export const EVERY_DAY = [1, 2, 3, 4, 5, 6, 7]

export const DEVICES = [
  { id: 'tablet', mac: '02:00:00:00:00:01' },
  { id: 'phone', mac: '02:00:00:00:00:02' },
  { id: 'laptop', mac: '02:00:00:00:00:03' },
  { id: 'visitor', mac: '02:00:00:00:00:04', guest: true },
  { id: 'server', mac: '02:00:00:00:00:05', protected: true }
]

/** A home whose commands go through the real schemas and rules, at a time that tests set. */
export function testHome(time, timeZone = 'UTC') {
  const home = {
    now: new Date(time).getTime(),
    state: newState({
      timeZone,
      wifi: { ssid: 'HomeNet', password: 'correct horse' }
    }),
    devices: [...DEVICES],
    points: [
      { id: 'hall', role: 'primary' },
      { id: 'attic', role: 'mesh' }
    ],
    speed: { downMbps: 100, upMbps: 20 },
    guestPassword: 'kato-mibe-rusa-47',
    at(next) {
      home.now = new Date(next).getTime()
      return home
    },
    send(kind, payload, id = 'kids') {
      home.state = nextState(
        home.state,
        { id, ...parse(commandRequest, { kind, payload }) },
        home
      )
      return home
    },
    row: (id) =>
      deviceControls(
        controlsAt(home.state, home.now),
        home.devices.find((device) => device.id === id)
      )
  }
  return home
}

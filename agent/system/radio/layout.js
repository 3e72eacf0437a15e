// Decides which network runs on which radio, interface and channel. It is pure.
import { GUEST, LAN, SETUP } from '../names.js'
import { AP, MESH, canRun } from './hardware.js'

/** In the order in which they get a radio that cannot run them all. */
export const KINDS = ['setup', 'main', 'mesh', 'guest']

const BRIDGES = { setup: SETUP, main: LAN, mesh: LAN, guest: GUEST }

/** Channels that do not overlap, best first. */
const USUAL_CHANNELS = [6, 36, 1, 149, 11]
const WIDE_CENTERS = [42, 155]

const bandOfChannel = (number) => (number < 36 ? '2.4' : '5')
const modeOf = (kind) => (kind === 'mesh' ? MESH : AP)
const offers = (radio, band) => radio.channels.some((c) => c.band === band)

/** The interface that is added to a radio for a network. */
export const extraName = (kind, index) =>
  kind === 'mesh' ? `mesh${index}` : `ap${kind}${index}`

/** An added interface's MAC: the radio's own, made local and different by kind. */
function extraMac(mac, kind) {
  const first = (parseInt(mac, 16) | 2) ^ ((KINDS.indexOf(kind) + 1) << 2)
  return first.toString(16).padStart(2, '0') + mac.slice(2)
}

/** Every MAC that these radios can come to use. */
export const radioMacs = (radios) =>
  radios.flatMap(({ mac }) => [
    mac,
    ...KINDS.filter((kind) => kind !== 'main').map((k) => extraMac(mac, k))
  ])

/** The channel, with the `center` of its 80 MHz block if all of that is legal. */
function widen(channel, radio) {
  const center = WIDE_CENTERS.find((c) => Math.abs(c - channel.number) <= 6)
  const isWhole = [-6, -2, 2, 6].every((step) =>
    radio.channels.some(({ number }) => number === center + step)
  )
  return channel.vht && isWhole ? { ...channel, center } : channel
}

/**
 * Gives each radio a channel. A radio works on one band at a time, so each band
 * first gets one radio, starting with the band of the first channel wished for.
 */
function tune(radios, wishes) {
  const liked = [...wishes, ...USUAL_CHANNELS]
  const free = radios.filter((r) => canRun(r, [AP]) && r.channels.length > 0)
  const tuned = []

  function take(radio, band) {
    const legal = radio.channels.filter((c) => !band || c.band === band)
    const unused = (number) =>
      !tuned.some(({ channel }) => channel.number === number)
    const channel =
      liked
        .filter(unused)
        .map((number) => legal.find((c) => c.number === number))
        .find(Boolean) ?? legal[0]
    free.splice(free.indexOf(radio), 1)
    tuned.push({ radio, channel: widen(channel, radio) })
  }

  const [first, second] = new Set(liked.map(bandOfChannel))
  // The first band carries the mesh, and should leave a radio for the second.
  const merit = (radio) =>
    2 * !offers(radio, second) + Number(canRun(radio, [AP, MESH]))
  const [best] = free
    .filter((radio) => offers(radio, first))
    .sort((a, b) => merit(b) - merit(a))
  if (best) take(best, first)
  const next = free.find((radio) => offers(radio, second))
  if (next) take(next, second)
  while (free.length > 0) take(free[0])
  return tuned
}

/**
 * Places `wanted`, which maps kinds to `{ssid, password}`, on the radios. The
 * main and guest networks go on every radio that has room, the others on one.
 */
export function layOut(wanted, radios, wishes) {
  const networks = []
  for (const { radio, channel } of tune(radios, wishes)) {
    const modes = []
    for (const kind of KINDS) {
      const isPlaced = networks.some((network) => network.kind === kind)
      if (!wanted[kind] || (isPlaced && ['setup', 'mesh'].includes(kind)))
        continue
      if (!canRun(radio, [...modes, modeOf(kind)])) continue
      modes.push(modeOf(kind))
      const isExtra =
        kind === 'mesh' || (kind !== 'main' && canRun(radio, [AP, AP]))
      networks.push({
        ...wanted[kind],
        kind,
        index: radio.index,
        phy: radio.phy,
        name: isExtra ? extraName(kind, radio.index) : radio.name,
        mac: isExtra ? extraMac(radio.mac, kind) : radio.mac,
        bridge: BRIDGES[kind],
        channel,
        wpa3: radio.wpa3 && kind !== 'setup'
      })
    }
  }
  return networks
}

/** What this hardware cannot do, as `[{code, message}]`. */
export function hardwareLimits(radios, { radios: names, channels, country }) {
  const every = Object.fromEntries(
    ['main', 'mesh', 'guest'].map((k) => [k, {}])
  )
  const networks = layOut(every, radios, channels)
  const runs = (test) => networks.some(test)
  const limits = []
  const note = (code, message) => limits.push({ code, message })

  for (const name of names) {
    const radio = radios.find((found) => found.name === name)
    if (!radio) note('radio_missing', `The radio ${name} is not there.`)
    else if (!canRun(radio, [AP]))
      note('radio_unusable', `${name} cannot be an access point.`)
    else if (radio.channels.length === 0)
      note('radio_unusable', `${name} has no channel to use in ${country}.`)
    else if (!radio.wpa3)
      note('wpa3_unsupported', `${name} cannot do WPA3, so it uses WPA2.`)
  }
  if (networks.length === 0) return limits

  if (!runs(({ kind }) => kind === 'guest'))
    note(
      'guest_unsupported',
      'No radio here can run a second network, so there is no guest network.'
    )
  if (!runs(({ kind }) => kind === 'mesh'))
    note(
      'mesh_unsupported',
      'No radio here can link to other points, so connect them by cable.'
    )
  const [wish] = channels
  if (wish && !runs(({ channel }) => channel.number === wish))
    note(
      'channel_unavailable',
      `Channel ${wish} cannot be used here in ${country}, so another is.`
    )
  return limits
}

import assert from 'node:assert/strict'
import { readFileSync } from 'node:fs'
import { test } from 'node:test'
import fc from 'fast-check'
import { hostapdConfig } from '../system/radio/configs.js'
import { AP, MESH, canRun, parseAbilities } from '../system/radio/hardware.js'
import {
  KINDS,
  hardwareLimits,
  layOut,
  radioMacs
} from '../system/radio/layout.js'

const INFO = readFileSync(
  new URL('captures/iw-phy-info-de.txt', import.meta.url),
  'utf8'
)

// A radio like a Raspberry Pi's own: one access point, no mesh and no WPA3.
const SIMPLE_INFO = INFO.replace('\t\t * mesh point\n', '')
  .replace(/#\{ IBSS.*/, '#{ managed } <= 1, #{ AP } <= 1,')
  .replace('SAE with AUTHENTICATE command', 'roaming')
const LOW_BAND_INFO = INFO.replace(/(\* 5\d{3} MHz \[\d+\]).*/g, '$1 (no IR)')

const radiosOf = (...infos) =>
  infos.map((info, index) => ({
    ...{ name: `wlan${index}`, phy: `phy#${index}`, index },
    mac: `d8:3a:dd:00:00:0${index}`,
    ...parseAbilities(info)
  }))

const NETWORK = { ssid: 'HomeNet', password: 'correct horse' }
const want = (...kinds) => Object.fromEntries(kinds.map((k) => [k, NETWORK]))
const summary = (networks) =>
  networks.map(({ kind, name, channel }) => `${kind} ${name} ${channel.number}`)
const limitsOf = (radios, more) =>
  hardwareLimits(radios, {
    ...{ radios: radios.map(({ name }) => name), channels: [], country: 'DE' },
    ...more
  }).map(({ code }) => code)

test('only channels that are legal and need no radar wait are offered', () => {
  assert.deepEqual(
    parseAbilities(INFO)
      .channels.map(({ number }) => number)
      .join(' '),
    '1 2 3 4 5 6 7 8 9 10 11 12 13 36 40 44 48 149 153 157 161 165'
  )
  const newerIw = INFO.replace(/(\d) MHz \[/g, '$1.0 MHz [')
  assert.deepEqual(parseAbilities(newerIw), parseAbilities(INFO))
})

test('two radios carry the main and guest networks on both bands, and one mesh', () => {
  const radios = radiosOf(INFO, INFO)
  assert.deepEqual(summary(layOut(want('main', 'mesh', 'guest'), radios, [])), [
    ...['main wlan0 6', 'mesh mesh0 6', 'guest apguest0 6'],
    ...['main wlan1 36', 'guest apguest1 36']
  ])
  assert.deepEqual(limitsOf(radios), [])
})

test('a radio with one band keeps it, so that the other radio offers the second', () => {
  assert.deepEqual(
    summary(layOut(want('main'), radiosOf(INFO, LOW_BAND_INFO), [])),
    ['main wlan1 6', 'main wlan0 36']
  )
})

test('a wished channel is taken if it is legal, and reported if it is not', () => {
  const wanted = want('main', 'mesh')
  assert.deepEqual(summary(layOut(wanted, radiosOf(INFO), [44])), [
    'main wlan0 44',
    'mesh mesh0 44'
  ])
  const lowBand = radiosOf(LOW_BAND_INFO)
  assert.equal(layOut(wanted, lowBand, [44])[0].channel.number, 6)
  assert.deepEqual(limitsOf(lowBand, { channels: [44] }), [
    'channel_unavailable'
  ])
})

test('80 MHz is used only where the whole block is legal', () => {
  const config = (info, wish) =>
    hostapdConfig(layOut(want('main'), radiosOf(info), [wish])[0], {})
  assert.match(config(INFO, 44), /HT40\+[^]*seg0_idx=42/)
  assert.match(config(INFO, 153), /HT40-[^]*seg0_idx=155/)
  assert.doesNotMatch(config(INFO, 165), /HT40/)
  assert.doesNotMatch(
    config(INFO.replace('[48]', '[48] (disabled)'), 36),
    /HT40/
  )
})

test('a radio with room for one network runs setup, then main, and says what it lacks', () => {
  const radios = radiosOf(SIMPLE_INFO)
  assert.deepEqual(summary(layOut(want(...KINDS), radios, [])), [
    'setup wlan0 6'
  ])
  const running = layOut(want('main', 'mesh', 'guest'), radios, [])
  assert.deepEqual(summary(running), ['main wlan0 6'])
  assert.doesNotMatch(hostapdConfig(running[0], {}), /SAE/)
  assert.deepEqual(limitsOf(radios, { radios: ['wlan0', 'wlan9'] }), [
    ...['wpa3_unsupported', 'radio_missing'],
    ...['guest_unsupported', 'mesh_unsupported']
  ])
})

test('beside a simple radio, the able one takes the band that mesh points look on', () => {
  const networks = layOut(want('main', 'mesh'), radiosOf(SIMPLE_INFO, INFO), [])
  assert.ok(summary(networks).includes('mesh mesh1 6'))
})

test('no layout overloads a radio, or repeats an interface or a MAC', () => {
  const infos = fc.array(fc.constantFrom(INFO, SIMPLE_INFO, LOW_BAND_INFO), {
    maxLength: 4
  })
  const wishes = fc.subarray([1, 13, 40, 165])
  fc.assert(
    fc.property(infos, fc.subarray(KINDS), wishes, (texts, kinds, wishes) => {
      const radios = radiosOf(...texts)
      const networks = layOut(want(...kinds), radios, wishes)
      for (const key of ['name', 'mac'])
        assert.equal(new Set(networks.map((n) => n[key])).size, networks.length)
      for (const { mac } of networks) assert.ok(radioMacs(radios).includes(mac))
      for (const radio of radios) {
        const own = networks.filter(({ index }) => index === radio.index)
        const modes = own.map(({ kind }) => (kind === 'mesh' ? MESH : AP))
        assert.ok(canRun(radio, modes))
        assert.ok(new Set(own.map(({ channel }) => channel.number)).size <= 1)
      }
    }),
    { seed: 7 }
  )
})

// The config files of hostapd and wpa_supplicant. A name is written in hex and a
// password has no line break, so neither can add a setting of its own.
import { parse } from '#protocol/errors.js'
import * as fields from '#protocol/fields.js'

/** Seconds of silence after which hostapd probes a station, and then drops it. */
const SILENCE = 120

const hex = (text) => Buffer.from(text).toString('hex')

const format = (settings) =>
  Object.entries(settings)
    .filter(([, value]) => value !== undefined)
    .map(([key, value]) => `${key}=${value}\n`)
    .join('')

function security({ ssid, password }, wpa3) {
  return {
    ssid2: hex(parse(fields.ssid, ssid)),
    utf8_ssid: 1,
    wpa: 2,
    rsn_pairwise: 'CCMP',
    wpa_passphrase: parse(fields.password, password),
    wpa_key_mgmt: wpa3 ? 'WPA-PSK SAE' : 'WPA-PSK',
    ...(wpa3 && { ieee80211w: 1, sae_require_mfp: 1, sae_pwe: 2 })
  }
}

function channelSettings({ band, number, center, ht, vht }) {
  return {
    hw_mode: band === '5' ? 'a' : 'g',
    channel: number,
    wmm_enabled: 1,
    ieee80211n: Number(ht),
    ieee80211ac: Number(vht),
    ...(center && {
      // 40 MHz channels pair up from the bottom of their 80 MHz block.
      ht_capab: [-6, 2].includes(number - center) ? '[HT40+]' : '[HT40-]',
      vht_capab: '[SHORT-GI-80]',
      vht_oper_chwidth: 1,
      vht_oper_centr_freq_seg0_idx: center
    })
  }
}

/** A network on a radio. */
export const hostapdConfig = (network, { country, controlDir }) =>
  format({
    interface: network.name,
    bridge: network.bridge,
    driver: 'nl80211',
    ctrl_interface: controlDir,
    country_code: country,
    ieee80211d: 1,
    ...channelSettings(network.channel),
    ...security(network, network.wpa3),
    ap_isolate: network.kind === 'main' ? 0 : 1,
    ap_max_inactivity: SILENCE,
    logger_syslog: 0
  })

/** A network with no radio, which lets hostapd judge its name and password. */
export const trialConfig = (network) =>
  format({
    interface: 'trial',
    driver: 'none',
    ...security(network, true),
    logger_syslog: 0
  })

/** The encrypted 802.11s link between points. */
export const meshConfig = ({ ssid, password, channel }, { controlDir }) =>
  format({
    ctrl_interface: controlDir,
    mesh_max_inactivity: 30,
    p2p_disabled: 1
  }) +
  `network={\n${format({
    mode: 5,
    // As hostapd's: most radios cannot beacon at two intervals.
    beacon_int: 100,
    ssid: hex(ssid),
    key_mgmt: 'SAE',
    sae_password: hex(password),
    ieee80211w: 2,
    frequency: channel.frequency,
    scan_freq: channel.frequency,
    disable_ht40: Number(!channel.center),
    disable_vht: Number(!channel.center)
  })}}\n`

// Reads what nft prints.
import { createHash } from 'node:crypto'
import { run } from '../run.js'
import { TABLE } from './rules.js'

/** `[mac, bytes]` for each element of a counted set, less `overhead` bytes a packet. */
export const parseCounts = (set, overhead) =>
  (set.elem ?? []).map(({ elem: { val, counter } }) => [
    val,
    counter.bytes - overhead * counter.packets
  ])

export const digestOf = (text) =>
  createHash('sha256').update(text).digest('hex')

/**
 * From a listing with no elements or counts: a digest of our tables, a table
 * that holds a flowtable (such as `inet filter`), and every flowtable's devices.
 */
export function parseRuleset(text) {
  const tables = text.split(/^(?=table )/m)
  const headOf = (table) => table.split(' ', 3).slice(1)
  const offloading = tables.find((table) => /^\s*flowtable /m.test(table))
  const ours = tables.filter((table) => headOf(table)[1] === TABLE)
  const devices = [
    ...text.matchAll(/^\s*flowtable .*\{\n[^{}]*devices = \{([^}]*)/gm)
  ].flatMap(([, list]) => list.match(/[^\s",]+/g) ?? [])
  return {
    shape: digestOf(ours.sort().join('')),
    offload: offloading ? headOf(offloading).join(' ') : null,
    offloadDevices: [...new Set(devices)].sort()
  }
}

export const readRuleset = async () =>
  parseRuleset(await run('nft', ['--terse', '--stateless', 'list', 'ruleset']))

// Turns the address of a far end into a place that is known to be outside the
// home and to speak LibreSpeed's protocol.
import { lookup } from 'node:dns/promises'
import { isIPv4, isIPv6 } from 'node:net'
import { urlToHttpOptions } from 'node:url'
import { FAR_END_PATH } from '#protocol/checks.js'
import { Refusal } from '#protocol/errors.js'
import { SECOND } from '#protocol/limits.js'
import { scoped } from './abort.js'
import { connect } from './far-end.js'

/** The limit on a step of a few round trips, which allows for a satellite's. */
export const answerLimit = ({ host }, seconds = 5) => ({
  ms: seconds * SECOND,
  reason: new Refusal(
    'test_server_slow',
    `${host} did not answer within ${seconds} seconds.`
  )
})

const ask = (farEnd, request, parent) =>
  scoped(
    parent,
    (signal) => connect(farEnd, signal)[request](),
    answerLimit(farEnd.url)
  )

const isSilent = ({ code }) =>
  code === 'test_server_unreachable' || code === 'test_server_slow'

async function addressesOf(url) {
  try {
    const found = await lookup(urlToHttpOptions(url).hostname, { all: true })
    return found.map(({ address }) => address)
  } catch (cause) {
    throw new Refusal(
      'test_server_unreachable',
      `The router could not look up ${url.hostname}. Check the name, and that the internet is up.`,
      { cause }
    )
  }
}

/** The paths of LibreSpeed's PHP server, then of its Go server, under a URL. */
function layoutsOf({ pathname }) {
  const base = pathname.replace(/\/([^/]*\.(php|html?))?$/, '')
  return ['.php', ''].flatMap((suffix) =>
    ['/backend', ''].map(
      (folder) => (name) => `${base}${folder}/${name}${suffix}`
    )
  )
}

const ownLayout = (name) => `${FAR_END_PATH}/${name}`

async function findLayout(place, layouts, signal) {
  const refusals = []
  for (const pathOf of layouts) {
    const farEnd = { ...place, pathOf }
    try {
      await ask(farEnd, 'ping', signal)
      return farEnd
    } catch (error) {
      if (signal.aborted || isSilent(error)) throw error
      refusals.push(error)
    }
  }
  // A redirect or a refusal says more than a missing page does.
  throw refusals.find(({ code }) => code !== 'test_server_wrong') ?? refusals[0]
}

async function findAddress(addresses, attempt) {
  const [address, ...others] = addresses
  try {
    return await attempt(address)
  } catch (error) {
    if (others.length > 0 && isSilent(error))
      return findAddress(others, attempt)
    throw error
  }
}

async function loopsBack(farEnd, boundary, signal) {
  try {
    const seen = await ask(farEnd, 'seenAddress', signal)
    return seen !== null && boundary.loopsBack(farEnd.address, seen)
  } catch (error) {
    // Measuring does not need `getIP`, and some servers leave it out.
    signal.throwIfAborted()
    if (error instanceof Refusal) return false
    throw error
  }
}

/**
 * Resolves to a far end for `connect`. Only our own server, which is the one
 * given with a `credential`, ever receives it.
 */
export async function locateFarEnd(
  { url: text, credential },
  boundary,
  signal
) {
  const url = new URL(text)
  const inside = new Refusal(
    credential ? 'test_server_needed' : 'test_server_private'
  )
  const addresses = await scoped(
    signal,
    () => addressesOf(url),
    answerLimit(url)
  )
  if (addresses.some(boundary.holds)) throw inside

  // One address of each kind, IPv4 first, so that a dead name fails promptly.
  const choices = [isIPv4, isIPv6].flatMap((is) => addresses.find(is) ?? [])
  const layouts = credential ? [ownLayout] : layoutsOf(url)
  const farEnd = await findAddress(choices, (address) =>
    findLayout({ url, address, credential }, layouts, signal)
  )
  if (await loopsBack(farEnd, boundary, signal)) throw inside
  return farEnd
}

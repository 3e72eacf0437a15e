import { once } from 'node:events'
import { constants } from 'node:os'
import { InvalidArgumentError, Option } from 'commander'
import { groupCode } from '#protocol/codes.js'
import { LIMITS } from '#protocol/limits.js'
import {
  DEFAULT_NAME,
  askLab,
  spawnInLab
} from '../../lab/namespaces/control.js'
import { numberBetween, stopSignal, wholeNumberBetween } from '../options.js'

const PASSED_SIGNALS = ['SIGINT', 'SIGTERM', 'SIGHUP', 'SIGQUIT', 'SIGUSR2']

const nameOption = () =>
  new Option('--name <lab>', "the lab's name").default(DEFAULT_NAME)

async function readServer(text) {
  const { readUrl } = await import('#protocol/addresses.js')
  const url = readUrl(text)?.origin
  if (!url)
    throw new InvalidArgumentError(`--server ${text} is not a web address.`)
  await fetch(`${url}/health`, { signal: AbortSignal.timeout(5000) }).catch(
    (error) => {
      const cause = error.cause?.code ?? error.message
      throw new Error(
        `No server answers at ${url} (${cause}). Start one with "homewifi serve".`
      )
    }
  )
  return url
}

function describe({ setupUrl, points, devices }) {
  return [
    `The practice home is up. Its setup address is ${setupUrl}`,
    ...points.map(
      ({ name, setupCode }) => `  ${name}: setup code ${groupCode(setupCode)}`
    ),
    `Devices: ${devices.map(({ name }) => name).join(', ')}`
  ].join('\n')
}

async function up({ server, data, down, up, delay, json, ...options }) {
  const { startNamespaceLab } = await import('../../lab/namespaces/up.js')
  const serverUrl = await readServer(server)
  const stopped = stopSignal()
  const lab = await startNamespaceLab({
    ...options,
    serverUrl,
    dataDir: data,
    downMbps: down,
    upMbps: up,
    delayMs: delay
  })
  console.log(json ? JSON.stringify(lab.info) : describe(lab.info))
  const signal = await Promise.race([stopped, lab.ended])
  await lab.stop()
  if (!signal) throw new Error('The lab stopped by itself.')
}

async function exec(host, command, { name }) {
  const words = command[0] === '--' ? command.slice(1) : command
  const child = await spawnInLab(name, host, words, { stdio: 'inherit' })
  for (const signal of PASSED_SIGNALS)
    process.on(signal, () => child.signal(signal))
  const [code, signal] = await once(child, 'exit')
  process.exitCode = code ?? 128 + constants.signals[signal]
}

export default function register(program) {
  const lab = program
    .command('lab')
    .description('run a practice home in network namespaces')
  const mbps = numberBetween(0.1, 10_000)

  lab
    .command('up')
    .description('run a home until it is stopped')
    .requiredOption('--server <url>', 'the server that its points connect to')
    .addOption(nameOption())
    .option('--data <dir>', "where to keep the points' state between runs")
    .option(
      '--points <n>',
      'how many points',
      wholeNumberBetween(1, LIMITS.points),
      1
    )
    .option(
      '--devices <n>',
      'how many devices',
      wholeNumberBetween(0, LIMITS.devices),
      5
    )
    .option('--down <mbps>', "the line's download speed", mbps, 100)
    .option('--up <mbps>', "the line's upload speed", mbps, 20)
    .option(
      '--delay <ms>',
      "time added to the line's round trip",
      numberBetween(0, 1000),
      0
    )
    .option(
      '--server-at-home',
      'show the server on the primary, not on the internet'
    )
    .option('--idle', 'no background traffic')
    .option('--json', 'print one line of JSON once ready')
    .action(up)

  lab
    .command('exec')
    .description('run a command on a device, a point, "isp" or "internet"')
    .argument('<host>')
    .argument('<command...>', 'after --')
    .addOption(nameOption())
    .action(exec)

  for (const state of ['on', 'off']) {
    lab
      .command(state)
      .description(`switch ${state} a device, a point, "agent" or "uplink"`)
      .argument('<thing>')
      .addOption(nameOption())
      .action((thing, { name }) =>
        askLab(name, 'set', { thing, on: state === 'on' })
      )
  }

  lab
    .command('move')
    .description('take a device to a point, on its main or guest network')
    .argument('<device>')
    .argument('<point>')
    .option('--guest', 'join the guest network')
    .addOption(nameOption())
    .action((device, point, { name, guest = false }) =>
      askLab(name, 'move', { device, point, guest })
    )
}

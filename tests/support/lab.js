import { randomUUID } from 'node:crypto'
import { join } from 'node:path'
import { askLab, spawnInLab } from '../../lab/namespaces/control.js'
import { HOMEWIFI, finished, startProgram, tempDir } from './process.js'

const flagsOf = (options) =>
  Object.entries(options).flatMap(([key, value]) => {
    const flag = `--${key.replace(/[A-Z]/g, (letter) => `-${letter.toLowerCase()}`)}`
    if (typeof value === 'boolean') return value ? [flag] : []
    return [flag, value]
  })

const wordsOf = (command) =>
  typeof command === 'string' ? ['sh', '-c', command] : command.map(String)

/**
 * Runs `homewifi lab up`, idle unless told otherwise. Options are its flags in
 * camel case. The result has the fields of its JSON line. A command is a list
 * of words, or a string for the shell.
 */
export async function startLab(serverUrl, options = {}) {
  const name = `test-${randomUUID().slice(0, 8)}`
  const flags = { idle: true, data: tempDir('lab'), ...options }
  const running = await startProgram(
    [
      process.execPath,
      HOMEWIFI,
      'lab',
      'up',
      '--json',
      ...flagsOf({ server: serverUrl, name, ...flags })
    ],
    /^\{"setupUrl".*\n/m
  )

  /** Starts a command. Stop it with `child.signal('SIGINT')` or `child.kill('SIGKILL')`. */
  const spawn = (host, command, more) =>
    spawnInLab(name, host, wordsOf(command), more)
  /** Runs a command to its end: `{code, stdout, stderr}`. */
  const exec = async (host, command) =>
    finished(await spawn(host, command, { stdio: ['ignore', 'pipe', 'pipe'] }))
  const info = JSON.parse(running.match[0])

  return {
    ...info,
    name,
    spawn,
    exec,
    /** Runs a command that must succeed, and gives its output. */
    async run(host, command) {
      const { code, stdout, stderr } = await exec(host, command)
      if (code !== 0)
        throw new Error(`${command} on ${host} exited with ${code}: ${stderr}`)
      return stdout
    },
    /** Whether a ping from a host is answered. */
    async reaches(host, address = info.internet.ipv4) {
      const { code } = await exec(host, [
        'ping',
        '-n',
        '-c',
        1,
        '-W',
        2,
        address
      ])
      return code === 0
    },
    on: (thing) => askLab(name, 'set', { thing, on: true }),
    off: (thing) => askLab(name, 'set', { thing, on: false }),
    move: (device, point, { guest = false } = {}) =>
      askLab(name, 'move', { device, point, guest }),
    /** A point's agent, by its process id inside the lab: use it with `exec`. */
    agentPid: async (host = 'point1') =>
      (await askLab(name, 'locate', { host })).result.agentPid,
    dataDir: (point = 'point1') => join(flags.data, point),
    logFile: (point = 'point1') => join(flags.data, `${point}.log`),
    output: running.output,
    stop: running.stop
  }
}

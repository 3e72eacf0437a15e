import { spawn } from 'node:child_process'
import { once } from 'node:events'
import { mkdtempSync, rmSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { text } from 'node:stream/consumers'
import { ROOT } from '../../scripts/setup.js'

export { ROOT }
export const HOMEWIFI = join(ROOT, 'bin/homewifi.js')

const atExit = []
process.on('exit', () => atExit.reverse().forEach((undo) => undo()))

/** A new folder, which is removed when this process ends. */
export function tempDir(prefix = 'test') {
  const dir = mkdtempSync(join(tmpdir(), `homewifi-${prefix}-`))
  atExit.push(() =>
    rmSync(dir, { recursive: true, force: true, maxRetries: 3 })
  )
  return dir
}

/** Waits for a child to end: `{code, signal, stdout, stderr}`. */
export async function finished(child) {
  const [stdout, stderr, [code, signal]] = await Promise.all([
    text(child.stdout),
    text(child.stderr),
    once(child, 'exit')
  ])
  return { code, signal, stdout, stderr }
}

/** Runs `homewifi` to its end. */
export const homewifi = (args, options) =>
  finished(spawn(process.execPath, [HOMEWIFI, ...args.map(String)], options))

/**
 * Starts a program that runs until it is stopped, and waits until its output
 * matches `ready`. It never outlives this process.
 */
export async function startProgram([program, ...args], ready, options) {
  const child = spawn(
    'setpriv',
    ['--pdeathsig', 'KILL', program, ...args.map(String)],
    options
  )
  const exited = once(child, 'exit')
  atExit.push(() => child.kill('SIGKILL'))
  let output = ''
  let match = null
  await new Promise((resolve, reject) => {
    for (const stream of [child.stdout, child.stderr]) {
      stream.setEncoding('utf8').on('data', (chunk) => {
        output += chunk
        match ??= ready.exec(output)
        if (match) resolve()
      })
    }
    child.on('close', () =>
      reject(new Error(`${args.join(' ')} stopped:\n${output}`))
    )
  })
  return {
    pid: child.pid,
    match,
    output: () => output,
    async stop(signal = 'SIGTERM') {
      child.kill(signal)
      const [code] = await exited
      return code
    }
  }
}

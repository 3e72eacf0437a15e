import { execFile } from 'node:child_process'
import { existsSync } from 'node:fs'
import { join } from 'node:path'

/** An unprivileged user's PATH often lacks the folders that hold network tools. */
export const TOOL_ENV = {
  ...process.env,
  PATH: `${process.env.PATH}:/usr/sbin:/sbin`,
  LC_ALL: 'C'
}

/** A program's full path. */
export function findTool(name) {
  const path = TOOL_ENV.PATH.split(':')
    .map((folder) => join(folder, name))
    .find(existsSync)
  if (!path) throw new Error(`${name} is not installed.`)
  return path
}

function describeFailure(command, error, stderr) {
  if (error.code === 'ENOENT') return `${command} is not installed.`
  if (error.killed) return `${command} did not finish in time.`
  return `${command} failed: ${stderr.trim() || `status ${error.code ?? error.signal}`}`
}

/**
 * Runs a program with no shell, and resolves to its output. A failure rejects
 * with an Error that carries `code`, `stdout` and `stderr`. Its message leaves
 * out the arguments and `input`, which may hold a password.
 */
export function run(command, args = [], { input, timeout = 15_000 } = {}) {
  return new Promise((resolve, reject) => {
    const child = execFile(
      command,
      args,
      { env: TOOL_ENV, timeout, maxBuffer: 32 * 1024 * 1024 },
      (error, stdout, stderr) => {
        if (!error) return resolve(stdout)
        const failure = new Error(describeFailure(command, error, stderr))
        reject(Object.assign(failure, { code: error.code, stdout, stderr }))
      }
    )
    // A program that exits early breaks the pipe, and its status says why.
    child.stdin.on('error', (error) => error.code === 'EPIPE' || reject(error))
    child.stdin.end(input)
  })
}

/** Runs a program that prints a JSON list, as `ip -j` does. */
export async function runJson(command, args) {
  return JSON.parse((await run(command, args)).trim() || '[]')
}

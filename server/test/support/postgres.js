// A throw-away PostgreSQL from Debian's package, on a Unix socket of its own.
import { execFile, execFileSync, spawn } from 'node:child_process'
import { randomBytes } from 'node:crypto'
import { once } from 'node:events'
import {
  chownSync,
  existsSync,
  mkdtempSync,
  readdirSync,
  rmSync
} from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { promisify } from 'node:util'
import pg from 'pg'
import { until } from './inbox.js'

const INSTALLED = '/usr/lib/postgresql'

function program(name) {
  const versions = existsSync(INSTALLED) ? readdirSync(INSTALLED) : []
  const found = versions
    .sort((a, b) => b - a)
    .map((version) => join(INSTALLED, version, 'bin', name))
    .find(existsSync)
  return found ?? name
}

/** PostgreSQL refuses to run as root. */
function unprivileged() {
  if (process.getuid() !== 0) return {}
  const id = (flag) => Number(execFileSync('id', [flag, 'nobody']))
  return { uid: id('-u'), gid: id('-g') }
}

export async function query(url, text) {
  const client = new pg.Client(url)
  await client.connect()
  try {
    return await client.query(text)
  } finally {
    await client.end()
  }
}

/** Makes an empty database beside the one at `url`, and returns its address. */
export async function createDatabase(url) {
  const name = `test_${randomBytes(6).toString('hex')}`
  await query(url, `create database ${name}`)
  return url.replace('/postgres?', `/${name}?`)
}

/** `durable` keeps PostgreSQL's own care for the disk, which tests do not need. */
export async function startPostgres({ durable = false } = {}) {
  const folder = mkdtempSync(join(tmpdir(), 'homewifi-pg-'))
  const user = { ...unprivileged(), cwd: folder }
  if (user.uid) chownSync(folder, user.uid, user.gid)
  const data = join(folder, 'data')
  await promisify(execFile)(
    program('initdb'),
    [
      '-D',
      data,
      '-U',
      'homewifi',
      '-A',
      'trust',
      '-E',
      'UTF8',
      '--no-locale',
      '--no-sync'
    ],
    user
  )
  const url = `postgres://homewifi@localhost/postgres?host=${folder}`
  let child

  async function start() {
    const settings = [
      'listen_addresses=',
      'max_connections=300',
      `fsync=${durable}`
    ]
    child = spawn(
      program('postgres'),
      ['-D', data, '-k', folder, ...settings.flatMap((each) => ['-c', each])],
      { ...user, stdio: 'ignore' }
    )
    child.unref()
    await until(() => query(url, 'select 1').catch(() => false), 'PostgreSQL')
  }

  /** SIGINT is PostgreSQL's fast shutdown, and SIGQUIT is as a crash. */
  async function halt(signal = 'SIGINT') {
    if (child.exitCode !== null) return
    child.ref()
    child.kill(signal)
    await once(child, 'exit')
  }

  function remove() {
    child.kill('SIGQUIT')
    rmSync(folder, { recursive: true, force: true, maxRetries: 5 })
  }

  await start()
  process.once('exit', remove)
  return {
    url,
    get pid() {
      return child.pid
    },
    start,
    halt,
    async stop() {
      await halt('SIGQUIT')
      process.off('exit', remove)
      remove()
    }
  }
}

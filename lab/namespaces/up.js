import { spawn } from 'node:child_process'
import { once } from 'node:events'
import { mkdirSync, rmSync } from 'node:fs'
import net from 'node:net'
import { join, resolve } from 'node:path'
import tls from 'node:tls'
import { fileURLToPath } from 'node:url'
import { SETUP_PATH } from '#protocol/setup.js'
import { INTERNET, TEST_SERVER, urlOf } from './addresses.js'
import { NoSuchLab, askLab, controlSocket, labFolder } from './control.js'
import { startRelay } from './relay.js'
import { NEW_NAMESPACES, labEnv, whyNoLab } from './tools.js'

const INSIDE = fileURLToPath(new URL('inside.js', import.meta.url))

function connectorTo(serverUrl) {
  const { protocol, hostname, port } = new URL(serverUrl)
  const host = hostname.replace(/^\[|\]$/g, '')
  return protocol === 'https:'
    ? (options) =>
        tls.connect({ ...options, host, port: port || 443, servername: host })
    : (options) => net.connect({ ...options, host, port: port || 80 })
}

export const isRunning = (name) =>
  askLab(name, 'locate', { host: INTERNET.name }).then(
    () => true,
    (error) => !(error instanceof NoSuchLab)
  )

/**
 * Starts a practice home in namespaces of its own. Two relays are its only
 * ways in and out: one to the server, and one from loopback to the setup networks.
 */
export async function startNamespaceLab({ name, serverUrl, dataDir, ...home }) {
  const reason = whyNoLab()
  if (reason) throw new Error(`The lab cannot run here: ${reason}.`)
  if (await isRunning(name)) {
    throw new Error(
      `A lab named "${name}" is running already. Give this one another --name.`
    )
  }
  const folder = labFolder(name)
  rmSync(folder, { recursive: true, force: true })
  mkdirSync(folder)
  const paths = {
    dataDir: resolve(dataDir ?? join(folder, 'data')),
    serverSocket: join(folder, 'server'),
    setupSocket: join(folder, 'setup'),
    controlSocket: controlSocket(name)
  }
  const relays = await Promise.all([
    startRelay({ host: '127.0.0.1', port: 0 }, (options) =>
      net.connect({ ...options, path: paths.setupSocket })
    ),
    startRelay({ path: paths.serverSocket }, connectorTo(serverUrl))
  ])

  // The shell is process 1, since it reaps orphans and Node does not.
  const inside = spawn(
    'unshare',
    [
      ...NEW_NAMESPACES,
      'sh',
      '-c',
      '"$@"; exit',
      'sh',
      process.execPath,
      INSIDE
    ],
    {
      env: labEnv(),
      stdio: ['ignore', 'ignore', 'inherit', 'ipc'],
      detached: true
    }
  )
  const ended = once(inside, 'exit').then(() => {
    for (const relay of relays) relay.close()
    rmSync(folder, { recursive: true, force: true })
  })
  function stop() {
    if (inside.connected) inside.disconnect()
    return ended
  }

  inside.send({ ...home, ...paths, labPid: inside.pid })
  const [ready] = await Promise.race([
    once(inside, 'message'),
    ended.then(() => [{ error: 'The lab stopped while it was starting.' }])
  ])
  if (ready.error) {
    await stop()
    throw new Error(ready.error)
  }
  return {
    info: {
      setupUrl: `http://127.0.0.1:${relays[0].port}${SETUP_PATH}`,
      ...ready,
      internet: INTERNET,
      testServerUrl: urlOf(TEST_SERVER)
    },
    dataDir: paths.dataDir,
    ended,
    stop
  }
}

// The server's npm package, installed outside the checkout as a user would install it.
import assert from 'node:assert/strict'
import { spawn } from 'node:child_process'
import { existsSync, writeFileSync } from 'node:fs'
import { join } from 'node:path'
import { test } from 'node:test'
import { pathToFileURL } from 'node:url'
import { startBrowser } from '../support/browser.js'
import { signIn } from '../support/client.js'
import { setUpNetwork } from '../support/home.js'
import { ROOT, finished, startProgram, tempDir } from '../support/process.js'
import { until } from '../support/wait.js'

const outsideNpm = Object.entries(process.env).filter(
  ([name]) =>
    !/^(npm_(package|lifecycle|config_local_prefix)|HOMEWIFI_)/.test(name)
)
// SQLite's driver is compiled three times here, and far sooner without the optimiser.
const env = {
  ...Object.fromEntries(outsideNpm),
  CFLAGS: '-O0',
  CXXFLAGS: '-O0',
  npm_config_build_from_source: 'true',
  npm_config_prefer_offline: 'true'
}

async function run(cwd, program, ...args) {
  const { code, stdout, stderr } = await finished(
    spawn(program, args, { cwd, env })
  )
  assert.equal(code, 0, stderr)
  return stdout
}

async function install(source) {
  const folder = tempDir('install')
  const manifest = { private: true, allowScripts: { 'better-sqlite3': true } }
  writeFileSync(join(folder, 'package.json'), JSON.stringify(manifest))
  await run(folder, 'npm', 'install', source)
  for (const name of ['react', 'react-native', 'vite']) {
    assert.equal(existsSync(join(folder, 'node_modules', name)), false, name)
  }
  return folder
}

/** Runs `homewifi`, signs in in a browser, sets up the practice home and pauses a device. */
async function runMainJob(t, folder, ...options) {
  const homewifi = join(folder, 'node_modules/.bin/homewifi')
  const running = await startProgram(
    [homewifi, '--port', 0, '--data', join(folder, 'data'), ...options],
    /Open +(\S+)\/app\/\s+Setup code +(\S+)[^]*Ctrl-C/,
    { cwd: folder, env }
  )
  t.after(() => running.stop())
  const [printed, url, setupCode] = running.match

  const browser = await startBrowser()
  t.after(() => browser.stop())
  const page = await browser.newPhone()
  await page.goto(url)
  await page.getByRole('button', { name: 'Sign in', exact: true }).click()
  await page.getByText('No networks yet').waitFor()

  const owner = await signIn(url)
  const { setupUrl } = (await owner.get('/health')).practice
  const networkId = await setUpNetwork(owner, {
    setupUrl,
    points: [{ setupCode }]
  })
  const tablet = await until(async () =>
    (await owner.get(`/networks/${networkId}/devices`)).find(
      ({ hostname }) => hostname === 'robins-tablet'
    )
  )
  async function pause() {
    const { status } = await owner.command(networkId, 'pause', {
      deviceId: tablet.id
    })
    assert.equal(status, 'applied')
  }
  async function tabletIsOnline() {
    const [, name] = /--name (\S+)/.exec(printed)
    const ping = ['ping', '-c', '1', '-W', '2', 'internet.example']
    const child = spawn(homewifi, [
      'lab',
      'exec',
      '--name',
      name,
      'robins-tablet',
      '--',
      ...ping
    ])
    return (await finished(child)).code === 0
  }
  return { page, printed, pause, tabletIsOnline }
}

async function pausesForReal(t, folder) {
  const { pause, tabletIsOnline } = await runMainJob(t, folder)
  await until(tabletIsOnline)
  await pause()
  assert.equal(await tabletIsOnline(), false)
}

test("installed from npm pack's tarball", async (t) => {
  const packed = tempDir('pack')
  const pack = [
    'pack',
    '--json',
    '--ignore-scripts',
    '--pack-destination',
    packed
  ]
  const [{ filename }] = JSON.parse(await run(ROOT, 'npm', ...pack))
  const folder = await install(join(packed, filename))

  await t.test('it runs the main job', (t) => pausesForReal(t, folder))

  await t.test(
    'on the simulated router, the terminal and the app both say so',
    async (t) => {
      const { page, printed, pause } = await runMainJob(t, folder, '--simulate')
      assert.match(printed, /The router is simulated/)
      await page
        .getByText(/simulated/i)
        .first()
        .waitFor()
      await pause()
    }
  )
})

test('installed from a git URL, it runs the main job', async (t) => {
  await pausesForReal(t, await install(`git+${pathToFileURL(ROOT)}`))
})

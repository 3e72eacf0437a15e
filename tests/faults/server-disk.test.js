// The server on a small disk of its own, in a private mount namespace.
import assert from 'node:assert/strict'
import { appendFile, rm } from 'node:fs/promises'
import { test } from 'node:test'
import { HOMEWIFI, startProgram, tempDir } from '../support/process.js'
import { until } from '../support/wait.js'
import { linked, routerPauses, startSimulated } from './support.js'

const ON_SMALL_DISK = 'mount -t tmpfs -o size=16m tmpfs "$0" && exec "$@"'

test('on a full disk the server refuses changes, keeps answering, and recovers unaided', async (t) => {
  const dir = tempDir('small')
  const running = await startProgram(
    [
      ...[
        'unshare',
        '--map-root-user',
        '--mount',
        'sh',
        '-c',
        ON_SMALL_DISK,
        dir
      ],
      ...[process.execPath, HOMEWIFI, 'serve', '--port', 0, '--data', dir]
    ],
    /http:\/\/127\.0\.0\.1:\d+(?=\D)/
  )
  t.after(() => running.stop())
  const home = await startSimulated({ url: running.match[0] }, { devices: 2 })
  t.after(home.stop)
  const { owner, path, networkId, lab, devices } = home
  await owner.command(networkId, 'pause', { deviceId: devices[0].id })

  const filler = `/proc/${running.pid}/root${dir}/filler`
  await assert.rejects(appendFile(filler, Buffer.alloc(17e6)), {
    code: 'ENOSPC'
  })
  // The log may have room left inside its own file.
  let count = 0
  await until(async () => {
    const body = { displayName: `Sam ${count++}` }
    return (await owner.request('PATCH', '/me', body)).status === 507
  })
  const pause = { kind: 'pause', payload: { deviceId: devices[1].id } }
  const refused = await owner.request('POST', `${path}/commands`, pause)
  assert.deepEqual([refused.status, refused.body.error], [507, 'storage_full'])

  async function assertPaused(expected) {
    const rows = await owner.get(`${path}/devices`)
    for (const [index, { id, mac }] of devices.entries()) {
      assert.equal(rows.find((row) => row.id === id).paused, expected[index])
      assert.equal(routerPauses(lab, mac), expected[index])
    }
  }
  await assertPaused([true, false])
  // What the router says meanwhile must not be lost either.
  const { length } = running.output()
  await lab.off(lab.devices[1].name)
  await until(() => running.output().includes('disk is full', length))

  await rm(filler)
  await linked(home)
  await owner.command(networkId, pause.kind, pause.payload)
  await assertPaused([true, true])
  await until(async () => {
    const rows = await owner.get(`${path}/devices`)
    return rows.filter(({ online }) => online).length === 1
  })
})

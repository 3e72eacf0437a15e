import assert from 'node:assert/strict'
import { spawn } from 'node:child_process'
import { join } from 'node:path'
import { test } from 'node:test'
import { NEW_NAMESPACES, labEnv } from '../../lab/namespaces/tools.js'
import { ROOT, finished, tempDir } from '../support/process.js'

test("one box is enough: the label's server works from the setup and home networks", async () => {
  const script = join(ROOT, 'tests/radio/support/one-box.js')
  const { code, stdout, stderr } = await finished(
    spawn(
      'unshare',
      [...NEW_NAMESPACES, process.execPath, script, tempDir('one-box')],
      { env: labEnv() }
    )
  )
  assert.equal(code, 0, stderr)
  const { server, reply, network, fromOutside } = JSON.parse(stdout)
  assert.equal(server, 'http://homewifi.home.arpa:8470')
  assert.equal(reply.ok, true)
  assert.deepEqual(
    [network.status, network.ssid, network.points[0].serial],
    ['online', 'HomeNet', reply.serial]
  )
  assert.equal(fromOutside, 'closed')
})

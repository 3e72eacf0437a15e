// The two backends of the contract tests. Import this before `api`.
import { fork } from 'node:child_process'
import { once } from 'node:events'
import path from 'node:path'
import { setTimeout as sleep } from 'node:timers/promises'
import { configureClient } from 'api/client'
import { installFake } from 'api/fake'
import 'i18n'

// Node's own builds: the phone's need XMLHttpRequest and WebSocket.
jest.mock('axios', () =>
  jest.requireActual('../../../node_modules/axios/dist/node/axios.cjs')
)

export const WIFI = { ssid: 'HomeNet', password: 'correct horse' }

export const BACKENDS = {
  'the fake API'() {
    const fake = installFake()
    fake.playChecks()
    return {
      server: 'https://wifi.example',
      setUp({ id }) {
        const home = fake.homes.get(id)
        fake.setUp(home, WIFI)
        for (const name of 'ABC') fake.addDevice(home, { name })
      },
      unbox: () => ({
        setupUrl: 'http://127.0.0.1/setup',
        points: [fake.unbox(), fake.unbox()]
      }),
      stop: fake.stop
    }
  },

  async 'the real server'() {
    const child = fork(
      path.join(__dirname, '../../../tests/support/contract-backend.js')
    )
    const [server] = await once(child, 'message')
    const { io } = require('socket.io-client')
    configureClient({ adapter: 'http', io })
    return {
      server,
      setUp({ id, agentToken }) {
        child.send({ networkId: id, agentToken, ...WIFI })
        return once(child, 'message')
      },
      async unbox() {
        child.send('unbox')
        return (await once(child, 'message'))[0]
      },
      stop() {
        child.disconnect()
        return once(child, 'exit')
      }
    }
  }
}

export async function until(probe) {
  for (
    const deadline = Date.now() + 60_000;
    Date.now() < deadline;
    await sleep(20)
  ) {
    const result = await probe()
    if (result) return result
  }
  throw new Error(`Waited in vain for ${probe}`)
}

/** Passes only if the answer has exactly the fields of its row. */
export const expectRow = (schema, answer) =>
  expect(schema.parse(answer)).toEqual(answer)
export const refused = (call, status, code) =>
  expect(call).rejects.toMatchObject({ status, code })

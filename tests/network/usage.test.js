import assert from 'node:assert/strict'
import { test } from 'node:test'
import { until } from '../support/wait.js'
import { LAPTOP, TABLET, TV, shareHome } from './support/home.js'
import {
  addressOf,
  download,
  fetches,
  inUrl,
  tap,
  serveHttp
} from './support/packets.js'

const home = shareHome({ points: 2, devices: 3, down: 200, up: 200 }, () =>
  home.owner.watch(home.networkId)
)

async function usageOf(name) {
  const { id } = await home.device(name)
  return home.owner.get(`${home.path}/usage?deviceId=${id}&range=24h`)
}

/** Starts counting the IP bytes that really pass between a device and the internet host. */
async function witness(name, address) {
  const { lab } = home
  const family = address.includes(':') ? 'ip6' : 'ip'
  const down = await tap(lab, name, `${family} saddr ${address} tcp sport 80`)
  const from = `ether saddr ${home.macOf(name)} ${family} daddr ${address}`
  const up = await tap(lab, 'point1', `${from} tcp dport 80`)

  // The few pings that showed the device to be connected were counted before.
  const close = (counted, seen) => Math.abs(counted - seen) < 5000
  return async function untilAgreed() {
    await until(async () => {
      const { bytesDown, bytesUp } = await usageOf(name)
      const seen = [(await down.read()).bytes, (await up.read()).bytes]
      assert.ok(
        close(bytesDown, seen[0]) && close(bytesUp, seen[1]),
        `counted ${[bytesDown, bytesUp]}, saw ${seen}`
      )
      return true
    })
  }
}

const upload = (address, bytes) =>
  `head -c ${bytes} /dev/zero | curl -sS --noproxy '*' --data-binary @- http://${inUrl(address)}/sink`

test('usage is the IP bytes that crossed the uplink, and none that stayed at home', async (t) => {
  const { lab } = home
  const cases = [
    [TABLET, lab.internet.ipv4],
    [LAPTOP, lab.internet.ipv6]
  ]
  const checks = await Promise.all(cases.map((pair) => witness(...pair)))
  await serveHttp(t, lab, LAPTOP, 80, 3e6)
  await until(async () =>
    fetches(lab, TABLET, `http://${await addressOf(lab, LAPTOP)}/`)
  )
  for (const [name, address] of cases) {
    await lab.run(name, download(address, 5e6))
    await lab.run(name, upload(address, 2e6))
  }
  await Promise.all(checks.map((untilAgreed) => untilAgreed()))
  assert.ok((await usageOf(TABLET)).bytesDown > 5e6)
})

test('bytes are counted once through a dead agent, a restart and a rebuilt firewall', async () => {
  const { lab } = home
  const fetchMore = () => lab.run(TV, download(lab.internet.ipv4, 2e6))
  const untilAgreed = await witness(TV, lab.internet.ipv4)
  await fetchMore()
  await lab.off('agent')
  await fetchMore()
  await lab.on('agent')
  await untilAgreed()

  await lab.run('point1', 'nft delete table netdev homewifi')
  await until(() => lab.run('point1', 'nft list table netdev homewifi'))
  await fetchMore()
  await untilAgreed()
  assert.ok((await usageOf(TV)).bytesDown > 6e6)
})

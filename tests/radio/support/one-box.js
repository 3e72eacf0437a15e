// Runs inside namespaces of its own: a router with the server on it, and a phone
// that knows only what the label says. Prints what the phone saw, as JSON.
import { readFileSync, writeFileSync } from 'node:fs'
import { join } from 'node:path'
import { SETUP_URL } from '#protocol/setup.js'
import { bootHost } from '../../../lab/namespaces/host.js'
import { HOMEWIFI, ROOT } from '../../support/process.js'
import { until } from '../../support/wait.js'

const [folder] = process.argv.slice(2)
const [router, phone, provider] = await Promise.all(
  ['router', 'phone', 'provider'].map(bootHost)
)
const eventually = (probe) => until(probe, { timeout: 90_000, every: 250 })

const config = join(folder, 'agent.toml')
writeFileSync(
  config,
  `data_dir = "${folder}/agent"
wan = "wan0"
uplink = "external"
lan_ports = ["lan0"]
setup_ports = ["setup0"]
local_server_port = 8470`
)
await router.shell(`
  ip link add wan0 type veth peer name line netns ${provider.pid}
  ip address add 192.168.1.2/24 dev wan0
  ip link set wan0 up`)
await provider.shell(
  'ip address add 192.168.1.1/24 dev line; ip link set line up'
)

const agent = (command) => [
  ...[process.execPath, join(ROOT, 'agent/cli/main.js')],
  ...[command, '--config', config]
]
const { stdout: label } = await router.shell('"$@"', ...agent('label'))
const server = /Server +(\S+)/.exec(label)[1]
const setupCode = /Setup code +(\S+)/.exec(label)[1]

// The server starts as its unit would start it, with the manual's options.
const unit = readFileSync(join(ROOT, 'packaging/homewifi.service'), 'utf8')
const words = /^ExecStart=\S+ homewifi (.*)/m
  .exec(unit)[1]
  .replace('/var/lib/homewifi', join(folder, 'server'))
  .replace('$HOMEWIFI_OPTIONS', '--host 0.0.0.0')
  .split(' ')
for (const command of [[process.execPath, HOMEWIFI, ...words], agent('run')])
  router.spawn(command, { stdio: ['ignore', process.stderr, process.stderr] })

const plugInto = (port) =>
  phone.shell(
    `! ip link show eth0 || ip link delete eth0
    ip link add eth0 up type veth peer name ${port} netns ${router.pid}
    busybox udhcpc -i eth0 -nq -t 90 -T 1 -s "$1"`,
    join(ROOT, 'lab/namespaces/dhcp-hook.sh')
  )

async function call(host, url, { token = '', body } = {}) {
  const { stdout } = await host.shell(
    'curl -sSf --noproxy "*" -m 5 "$@"',
    ...[url, '-H', `Authorization: Bearer ${token}`],
    ...(body ? ['--json', JSON.stringify(body)] : [])
  )
  return JSON.parse(stdout)
}

await plugInto('setup0')
await eventually(() => call(phone, `${server}/health`))
const { token } = await call(phone, `${server}/auth/signin`, { body: {} })
const { id, agentToken } = await call(phone, `${server}/networks`, {
  token,
  body: {}
})
const request = {
  ...{ setupCode, networkId: id, agentToken, serverUrl: server },
  ...{ ssid: 'HomeNet', password: 'correct horse' }
}
const reply = await eventually(() => call(phone, SETUP_URL, { body: request }))

await plugInto('lan0')
const read = (path) => call(phone, `${server}/networks/${id}${path}`, { token })
await eventually(async () => (await read('/devices')).length > 0)
const fromOutside = await call(provider, 'http://192.168.1.2:8470/health').then(
  () => 'open',
  () => 'closed'
)
console.log(
  JSON.stringify({ server, reply, network: await read(''), fromOutside })
)
process.exit(0)

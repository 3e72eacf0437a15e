// The lab's internet uses documentation addresses, which count as public.
export const INTERNET = {
  name: 'internet',
  ipv4: '203.0.113.10',
  ipv6: '2001:db8:ffff::10'
}
export const INTERNET_NAME = 'internet.example'
export const SERVER = { host: '198.51.100.2', port: 80 }
export const TEST_SERVER = { host: '198.51.100.3', port: 8080 }
export const PROVIDER_BOX = { ipv4: '192.168.1.1', ipv6: '2001:db8:ff::1' }
export const WAN = { ipv4: '192.168.1.2', ipv6: '2001:db8:ff::2' }
export const HOME_PREFIX = '2001:db8:100::/56'

/** Where the server appears with `--server-at-home`: on the primary itself. */
export const HOME_SERVER_PORT = 8470

export const urlOf = ({ host, port }) => `http://${host}:${port}`

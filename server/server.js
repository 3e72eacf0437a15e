import { isIPv6 } from 'node:net'
import { SECOND } from '#protocol/limits.js'
import { createCore } from './core/index.js'
import { FEATURES } from './features.js'
import { createApp } from './http/app.js'
import { installRoutes } from './http/routes.js'
import { serveWebApp } from './http/web.js'
import { createLinks } from './links/index.js'
import { servePhones } from './live/phones.js'
import { attachSockets } from './live/sockets.js'
import { trackWatchers } from './live/watchers.js'

const LISTEN_FAULTS = {
  EADDRINUSE: ({ port }) =>
    `Port ${port} is already in use. Stop what is using it, or choose another with --port.`,
  EACCES: ({ port }) =>
    `This user may not listen on port ${port}. Choose one above 1023 with --port.`,
  EADDRNOTAVAIL: ({ host }) => `${host} is not an address of this machine.`,
  ENOTFOUND: ({ host }) => `${host} is not an address of this machine.`
}

// The address is for the caller to announce, once.
const listenTextResolver = () => 'listening'

/** The whole server as a Fastify app that is not yet listening. */
export async function buildApp(options) {
  const core = await createCore(options)
  const app = await createApp(core)
  app.decorate('core', core)
  app.addHook('onClose', core.close)
  try {
    const io = attachSockets(core, app)
    const watchers = trackWatchers(core)
    core.isWatched = watchers.isWatched
    core.emitHere = servePhones(core, io, watchers).emitHere
    core.links = createLinks(core, io, watchers)
    await app.register((pages) => serveWebApp(pages, options.webRoot))
    await app.register(async (api) => {
      core.app = api
      installRoutes(core, api)
      for (const feature of FEATURES) await feature(core)
    })
    await app.ready()
  } catch (error) {
    await core.close()
    throw error
  }
  core.jobs.start()
  return app
}

/**
 * Starts a server, and resolves to `{url, core, close}`.
 *
 * @param options `port` and `host`; `dataDir` for the embedded database, or
 *   `database`, PostgreSQL's address; `secretKey`, in hex; `tls`, as
 *   `{cert, key}` in PEM; `trustProxy`, as Fastify takes it; `practice`, which
 *   /health echoes; and `log`, a pino logger. Tests also pass `now`, `times`
 *   and `limits`.
 */
export async function startServer(options) {
  const { port = 0, host = '127.0.0.1' } = options
  const app = await buildApp(options)

  // Requests under way may finish, but a stalled one cannot hold up the end.
  async function close() {
    const cutOff = setTimeout(
      () => app.server.closeAllConnections(),
      5 * SECOND
    )
    await app.close()
    clearTimeout(cutOff)
  }

  try {
    await app.listen({ port, host, backlog: 4096, listenTextResolver })
  } catch (error) {
    await close()
    const describe = LISTEN_FAULTS[error.code]
    throw describe
      ? new Error(describe({ port, host }), { cause: error })
      : error
  }
  const scheme = options.tls ? 'https' : 'http'
  const name = isIPv6(host) ? `[${host}]` : host
  const url = `${scheme}://${name}:${app.server.address().port}`
  return { url, core: app.core, close }
}

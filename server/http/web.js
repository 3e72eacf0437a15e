import { existsSync } from 'node:fs'
import { sep } from 'node:path'
import { fileURLToPath } from 'node:url'
import fastifyStatic from '@fastify/static'
import { Refusal } from '#protocol/errors.js'

const BUILT_APP =
  process.env.HOMEWIFI_APP_DIR ??
  fileURLToPath(new URL('../../app/dist', import.meta.url))

// The name of each file under assets/ holds a hash of its content.
const caching = (path) =>
  path.includes(`${sep}assets${sep}`)
    ? 'public, max-age=31536000, immutable'
    : 'no-cache'

/** Serves the browser app at /app/, from the compressed files that its build makes. */
export async function serveWebApp(app, root = BUILT_APP) {
  await app.register(fastifyStatic, {
    root,
    serve: false,
    preCompressed: true,
    suppressWarning: true,
    cacheControl: false,
    setHeaders: (reply, path) => reply.header('cache-control', caching(path))
  })

  for (const path of ['/', '/app']) {
    app.get(path, ({ url }, reply) =>
      reply.redirect(`/app/${url.replace(/^[^?]*/, '')}`)
    )
  }

  // A path with no extension is one of the app's own screens.
  app.get('/app/*', ({ params: { '*': path } }, reply) => {
    if (/\.\w+$/.test(path)) return reply.sendFile(path)
    if (existsSync(root)) return reply.sendFile('index.html')
    throw new Refusal(
      'not_found',
      'The browser app has not been built. Run "npm start" once.'
    )
  })
}

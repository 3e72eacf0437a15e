import { fileURLToPath } from 'node:url'
import fastifyStatic from '@fastify/static'

const BUILT_APP = fileURLToPath(new URL('../../app/dist', import.meta.url))

/** Serves the browser app at /app/. */
export async function serveWebApp(app, root = BUILT_APP) {
  await app.register(fastifyStatic, { root, prefix: '/app/' })
  for (const url of ['/', '/app'])
    app.get(url, (request, reply) => reply.redirect('/app/'))
}

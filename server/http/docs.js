import swagger from '@fastify/swagger'
import swaggerUi from '@fastify/swagger-ui'
import { version } from '../version.js'
import { jsonSchemaTransform } from 'fastify-type-provider-zod'

/** Serves /docs, from the schemas of the routes that are added after this. */
export async function serveDocs(app) {
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Home Wi-Fi', version },
      components: {
        securitySchemes: { token: { type: 'http', scheme: 'bearer' } }
      },
      security: [{ token: [] }]
    },
    transform: (route) =>
      route.schema?.summary
        ? jsonSchemaTransform(route)
        : { ...route, schema: { hide: true } }
  })
  await app.register(swaggerUi, { routePrefix: '/docs' })
}

import swagger from '@fastify/swagger'

import { sessionRoutes, signInRoutes } from './auth/routes.js'
import { requireSession } from './auth/sessions.js'
import { feedRoutes } from './feed/routes.js'
import { healthRoutes } from './health/routes.js'
import { leaveRoutes } from './leave/routes.js'
import { recordRoutes } from './records/routes.js'
import { rollRoutes } from './roll/routes.js'

const OPENAPI = {
  openapi: '3.1.0',
  info: { title: 'Adit', version: '1', description: 'A refusal is { code, message }.' },
  components: { securitySchemes: { token: { type: 'http', scheme: 'bearer' } } },
  security: [{ token: [] }]
}

async function signedInRoutes (app, { db }) {
  app.decorateRequest('session', null)
  app.addHook('onRequest', requireSession(db))
  for (const routes of [sessionRoutes, recordRoutes, feedRoutes, rollRoutes, leaveRoutes]) app.register(routes, { db })
}

/** The JSON routes that handsets and terminals call. */
export async function api (app, { db }) {
  await app.register(swagger, { openapi: OPENAPI })
  app.get('/openapi.json', { schema: { hide: true } }, async () => app.swagger())

  for (const routes of [healthRoutes, signInRoutes, signedInRoutes]) app.register(routes, { db })
}

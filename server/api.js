import swagger from '@fastify/swagger'

import { sessionRoutes, signInRoutes } from './auth/routes.js'
import { requireSession } from './auth/sessions.js'
import { feedRoutes } from './feed/routes.js'
import { healthRoutes } from './health/routes.js'
import { acceptOnlyJson } from './http/json.js'
import { shedLargeLoads } from './http/memory.js'
import { openApiSettings } from './http/openApi.js'
import { leaveRoutes } from './leave/routes.js'
import { recordRoutes } from './records/routes.js'
import { rollRoutes } from './roll/routes.js'

async function signedInRoutes (app, { db }) {
  app.decorateRequest('session', null)
  app.addHook('onRequest', requireSession(db))
  for (const routes of [sessionRoutes, recordRoutes, feedRoutes, rollRoutes, leaveRoutes]) app.register(routes, { db })
}

/** The JSON routes that handsets and terminals call. */
export async function api (app, { db }) {
  acceptOnlyJson(app)
  shedLargeLoads(app)

  await app.register(swagger, openApiSettings)
  app.get('/openapi.json', { schema: { hide: true } }, async () => app.swagger())

  for (const routes of [healthRoutes, signInRoutes, signedInRoutes]) app.register(routes, { db })
}

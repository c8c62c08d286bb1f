import compress from '@fastify/compress'
import Fastify from 'fastify'

import { api } from './api.js'
import { administratorsConsole } from './console/index.js'
import { answerWithRefusal } from './http/errors.js'
import { busy, Refusal } from './http/Refusal.js'
import { ajvSettings, explainSchemaErrors } from './http/schemas.js'

const BODY_BYTES = 512 * 1024
const REQUEST_TIMEOUT_MS = 120_000
const MOST_QUERIES_WAITING = 1000

/** `options` are Fastify's own, such as `https`, `logger` and `trustProxy`. */
export function buildServer (db, options = {}) {
  const app = Fastify({
    ajv: ajvSettings,
    schemaErrorFormatter: explainSchemaErrors,
    frameworkErrors: answerWithRefusal,
    bodyLimit: BODY_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    ...options
  })

  app.setErrorHandler(answerWithRefusal)
  app.setNotFoundHandler(() => { throw new Refusal(404, 'notFound', 'There is no such route.') })

  app.addHook('onRequest', async (request, reply) => {
    // Android keeps answers on disk unless told not to, and these hold face templates.
    reply.header('cache-control', 'no-store').header('x-content-type-options', 'nosniff')
    if (db.waitingCount() > MOST_QUERIES_WAITING) throw busy()
  })

  app.register(compress, { encodings: ['gzip'], threshold: 4096, globalDecompression: false })
  app.register(api, { db })
  app.register(administratorsConsole, { db })
  return app
}

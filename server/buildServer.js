import { LIMITS } from '@adit/rules'
import compress from '@fastify/compress'
import Fastify from 'fastify'

import { api } from './api.js'
import { administratorsConsole } from './console/index.js'
import { answerWithRefusal } from './http/errors.js'
import { withoutSecrets } from './http/logging.js'
import { busy, Refusal } from './http/Refusal.js'
import { ajvSettings, explainSchemaErrors } from './http/schemas.js'

const REQUEST_TIMEOUT_MS = 120_000
const MOST_QUERIES_WAITING = 1000

/** `options` are Fastify's own, such as `https`, `logger` and `trustProxy`. */
export function buildServer (db, options = {}) {
  const app = Fastify({
    ajv: ajvSettings,
    schemaErrorFormatter: explainSchemaErrors,
    frameworkErrors: answerWithRefusal,
    bodyLimit: LIMITS.recordBytes,
    requestTimeout: REQUEST_TIMEOUT_MS,
    ...options,
    logger: withoutSecrets(options.logger)
  })

  app.setErrorHandler(answerWithRefusal)
  app.setNotFoundHandler(() => { throw new Refusal(404, 'notFound', 'There is no such route.') })

  app.addHook('onRequest', async (request, reply) => {
    // Android keeps answers on disk unless told not to, and these hold face templates.
    reply.header('cache-control', 'no-store').header('x-content-type-options', 'nosniff')
    if (db.waitingCount() > MOST_QUERIES_WAITING) throw busy()
  })

  // Face templates are mostly random digits, on which a higher level takes much longer and saves little.
  app.register(compress, { encodings: ['gzip'], zlibOptions: { level: 2 }, threshold: 4096, globalDecompression: false })
  app.register(api, { db })
  app.register(administratorsConsole, { db })
  return app
}

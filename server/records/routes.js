import { LIMITS } from '@adit/rules'

import { gathered } from '../http/gathered.js'
import { Refusal } from '../http/Refusal.js'
import { explainSchemaErrors, fields, listOf } from '../http/schemas.js'
import { kindAt, KINDS } from './kinds.js'
import { storePosts } from './storePosts.js'

const BATCH_BODY_BYTES = 5 * 1024 * 1024

// Each item is checked against its own route's schema, so that one bad item does not refuse the rest.
const batchItem = { description: '{ route, record }, where route is such as "punches"' }

function readBatchItem (request, item) {
  const kind = kindAt(item?.route)
  if (!kind) return new Refusal(404, 'notFound', `"route" must be one of: ${KINDS.map(({ route }) => route).join(', ')}.`)

  const isValid = request.compileValidationSchema(kind.schema)
  return isValid(item.record) ? { kind, body: item.record, session: request.session } : explainSchemaErrors(isValid.errors)
}

export async function recordRoutes (app, { db }) {
  for (const kind of KINDS) {
    const store = gathered((uploads) => storePosts(db, uploads))

    app.post(`/${kind.route}`, {
      schema: { summary: 'Stores one record, and answers with it as stored.', body: kind.schema }
    }, async (request, reply) => {
      const { status, body } = await store({ kind, body: request.body, session: request.session })
      return reply.code(status).send(body)
    })
  }

  app.post('/batch', {
    bodyLimit: BATCH_BODY_BYTES,
    schema: {
      summary: 'Stores many records, and answers for each as its own route would.',
      body: fields({ items: listOf(batchItem, LIMITS.batchItems) })
    }
  }, async (request) => {
    const items = request.body.items.map((item) => readBatchItem(request, item))
    const stored = await storePosts(db, items.filter((item) => !(item instanceof Refusal)))
    return { results: items.map((item) => item instanceof Refusal ? { status: item.status, body: item.body } : stored.shift()) }
  })
}

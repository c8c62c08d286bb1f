import { LIMITS } from '@adit/rules'
import pLimit from 'p-limit'

import { refusalFor } from '../http/errors.js'
import { gathered } from '../http/gathered.js'
import { Refusal, tooLarge } from '../http/Refusal.js'
import { count, explainSchemaErrors, fields, listOf } from '../http/schemas.js'
import { kindAt, KINDS } from './kinds.js'
import { storePosts } from './storePosts.js'

// A batch takes many times its own size while it is being stored, and one database connection.
const BATCHES_AT_ONCE = 4

const ROUTES = KINDS.map(({ route }) => route).join(', ')

// Each item is checked against its own route's schema, so that one bad item does not refuse the rest.
const batchItem = { description: `{ route, record }, where route is one of: ${ROUTES}` }
const batchResult = fields({ status: count, body: { type: 'object', description: 'The record as stored, or a refusal.' } })

const fitsLimit = (item, { headers }) =>
  Number(headers['content-length']) <= LIMITS.recordBytes || Buffer.byteLength(JSON.stringify(item)) <= LIMITS.recordBytes

function readBatchItem (request, item) {
  const kind = kindAt(item?.route)
  if (!kind) return new Refusal(404, 'notFound', `"route" must be one of: ${ROUTES}.`)
  if (!fitsLimit(item, request)) return tooLarge(`${LIMITS.recordBytes / 1024} KB`)

  const isValid = request.compileValidationSchema(kind.schema)
  return isValid(item.record) ? { kind, body: item.record, session: request.session } : explainSchemaErrors(isValid.errors)
}

export async function recordRoutes (app, { db }) {
  const storeAll = (uploads) => storePosts(db, uploads, (error) => refusalFor(error, { log: app.log }))

  for (const kind of KINDS) {
    const store = gathered(storeAll)

    app.post(`/${kind.route}`, {
      schema: {
        summary: kind.summary,
        body: kind.schema,
        answers: { '2xx': { description: 'The record as stored: 201 if it is new, 200 if not.', ...kind.storedSchema } }
      }
    }, async (request, reply) => {
      const { status, body } = await store({ kind, body: request.body, session: request.session })
      return reply.code(status).send(body)
    })
  }

  const inTurn = pLimit(BATCHES_AT_ONCE)

  app.post('/batch', {
    bodyLimit: LIMITS.batchBytes,
    schema: {
      summary: 'Stores many records, and answers for each as its own route would.',
      body: fields({ items: listOf(batchItem, LIMITS.batchItems) }),
      answers: { 200: { description: 'One result for each item, in order.', ...fields({ results: listOf(batchResult) }) } }
    }
  }, async (request) => {
    const items = request.body.items.map((item) => readBatchItem(request, item))
    const stored = await inTurn(storeAll, items.filter((item) => !(item instanceof Refusal)))
    const outcomes = items.map((item) => item instanceof Refusal ? item : stored.shift())
    return { results: outcomes.map(({ status, body }) => ({ status, body })) }
  })
}

import { sql } from '../../database/index.js'
import { found } from '../errors.js'
import { readForm } from '../forms/index.js'
import { readPage } from '../paging.js'
import { hasWords, SEARCH_BOX } from '../search.js'
import { readFilter } from '../timesheets/scope.js'
import { beganAt, selectVisits, stateOf } from './visitLog.js'

// The markup is whatever a handset sent. In an <img> it is inert. Opened by its address, it is a document in a
// sandbox, where it runs no script, loads nothing and has no part in the console's origin.
const SIGNATURE_POLICY = "default-src 'none'; form-action 'none'; frame-ancestors 'none'; sandbox"

export async function visitorRoutes (app, { db }) {
  app.get('/visitors', async (request, reply) => {
    const { status, ...filter } = await readFilter(db, request)
    const { search } = readForm(request, SEARCH_BOX).values
    filter.form.typed.search = search
    if (!filter.scope) return reply.code(status).viewAsync('visitors/log', filter)

    const { site, period } = filter.scope
    const isWanted = sql`${beganAt(site, period)} and ${hasWords(sql`concat_ws(' ', name, company, vehicle)`, search)}`
    const list = await readPage(db, request, selectVisits(isWanted, sql`in_at desc`))
    return reply.viewAsync('visitors/log', { ...filter, list, stateOf })
  })

  app.get('/visitors/:id/signature.svg', async ({ params }, reply) => {
    const { signatureSvg } = found(await db.row(sql`
      select signature_svg from visits where id = ${params.id} and signature_svg is not null`))
    return reply
      .type('image/svg+xml')
      .header('content-security-policy', SIGNATURE_POLICY)
      .send(signatureSvg)
  })
}

import { sql } from '../../database/index.js'
import { nameOf } from '../employees/employees.js'
import { conflict, found } from '../errors.js'
import { formPage, readForm } from '../forms/index.js'
import { readPage } from '../paging.js'
import { hasWords, SEARCH_BOX } from '../search.js'

const back = { href: '/console/handsets', label: 'Handsets' }

const selectHandsets = (condition) => sql`
  select handsets.id, handsets.name, last_account_id, last_heard_at, pending, queued, revoked_at,
    full_name, number, time_zone
  from handsets
  join accounts on accounts.id = last_account_id
  join employees on employees.id = employee_id
  join sites on sites.id = home_site_id
  where ${condition}
  order by revoked_at is not null, lower(handsets.name), handsets.id`

const load = async (db, { params }) =>
  ({ handset: found(await db.row(selectHandsets(sql`handsets.id = ${params.id}`))), back })

// Names are not unique, so the log also gets the id.
const outcome = (verb, handset) => ({
  summary: `${verb} the handset ${handset.name}`,
  details: [`Last user: ${nameOf(handset)}`, `Id: ${handset.id}`],
  next: back.href
})

export async function handsetRoutes (app, { db }) {
  app.get('/handsets', async (request, reply) => {
    const form = readForm(request, SEARCH_BOX)
    const isWanted = hasWords(sql`concat_ws(' ', handsets.name, full_name, number)`, form.values.search)
    return reply.viewAsync('handsets/handsets', { form, list: await readPage(db, request, selectHandsets(isWanted)) })
  })

  formPage(app, db, '/handsets/:id/revoke', {
    view: 'handsets/revoke',
    load,
    async save (tx, values, { handset }) {
      await tx.row(sql`update handsets set revoked_at = coalesce(revoked_at, now()) where id = ${handset.id}`)
      return outcome('Revoked', handset)
    }
  })

  // A handset that turns up again may hold punches that exist nowhere else.
  formPage(app, db, '/handsets/:id/restore', {
    view: 'handsets/restore',
    load,
    async save (tx, values, { handset }) {
      if (!handset.revokedAt) throw conflict('This handset is not revoked.')
      // Its old tokens may have been copied while it was lost.
      await tx.row(sql`delete from sessions where handset_id = ${handset.id}`)
      await tx.row(sql`update handsets set revoked_at = null where id = ${handset.id}`)
      return outcome('Restored', handset)
    }
  })
}

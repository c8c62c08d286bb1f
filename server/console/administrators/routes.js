import { sql } from '../../database/index.js'
import { forbidden } from '../../http/Refusal.js'
import { found } from '../errors.js'
import { formPage } from '../forms/index.js'
import { setDisabled } from './administrators.js'
import { IS_UNEXPIRED } from './sessions.js'

const back = { href: '/console/administrators', label: 'Administrators' }

async function load (db, request) {
  const colleague = found(await db.row(sql`select id, number, name from administrators where id = ${request.params.id}`))
  if (colleague.id === request.administrator.id) throw forbidden('Only another administrator can disable or enable you.')
  return { colleague, back }
}

export async function administratorRoutes (app, { db }) {
  app.get('/administrators', async (request, reply) => {
    const administrators = await db.rows(sql`
      select id, number, name, disabled, id = ${request.administrator.id} as is_self,
        (select count(*) from administrator_sessions
          where administrator_id = id and credential_version = administrators.credential_version and ${IS_UNEXPIRED}
        ) as sessions
      from administrators order by disabled, lower(name)`)
    return reply.viewAsync('administrators/administrators', { administrators })
  })

  for (const deed of ['disable', 'enable']) {
    formPage(app, db, `/administrators/:id/${deed}`, {
      view: `administrators/${deed}`,
      load,
      save: async (tx, values, { colleague }) =>
        ({ summary: await setDisabled(tx, colleague.number, deed === 'disable'), next: back.href })
    })
  }
}

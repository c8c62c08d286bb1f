import { sql } from '../../database/index.js'
import { readAlarms } from '../blasts/readAlarms.js'
import { conflict, found } from '../errors.js'
import { formPage } from '../forms/index.js'
import { readSurface } from './readSurface.js'

export async function surfaceRoutes (app, { db }) {
  app.get('/', async (request, reply) => reply.viewAsync('surface/page', await readSurface(db, Date.now())))

  // What the open page fetches to refresh itself.
  app.get('/surface', async (request, reply) => reply.viewAsync('surface/record', await readSurface(db, Date.now())))

  formPage(app, db, '/alarms/:id/acknowledge', {
    view: 'surface/acknowledge',

    async load (db, { params }) {
      const alarm = found((await readAlarms(db, sql`alarms.id = ${params.id}`))[0])
      const warning = `${alarm.headline}: ${alarm.people.map(({ name }) => name).join(', ')}.`
      return { alarm, warning, back: { href: '/console', label: 'Surface record' } }
    },

    async save (tx, values, { alarm, warning, back }, administrator) {
      const acknowledged = await tx.row(sql`
        update alarms set acknowledged_at = now(), acknowledged_by_administrator = ${administrator.id}
        where id = ${alarm.id} and acknowledged_at is null returning id`)
      if (!acknowledged) throw conflict('Someone has acknowledged this alarm already.')

      const summary = `Acknowledged an alarm at ${alarm.tunnelName}, ${alarm.siteName}`
      return { summary, details: [warning], next: back.href }
    }
  })
}

import { sql } from '../../database/index.js'
import { Refusal } from '../../http/Refusal.js'
import { readAlarms } from '../blasts/readAlarms.js'
import { found } from '../errors.js'
import { formPage } from '../forms/index.js'
import { readSurface } from './readSurface.js'

export async function surfaceRoutes (app, { db }) {
  app.get('/', async (request, reply) => reply.viewAsync('surface/page', await readSurface(db, Date.now())))

  // What the open page fetches to refresh itself.
  app.get('/surface', async (request, reply) => reply.viewAsync('surface/record', await readSurface(db, Date.now())))

  formPage(app, db, '/alarms/:id/acknowledge', {
    view: 'confirm',
    fields: {},

    async load (db, { params, administrator }) {
      const alarm = found((await readAlarms(db, sql`alarms.id = ${params.id}`))[0])
      return {
        alarm,
        administrator,
        title: 'Acknowledge the alarm',
        back: { href: '/console', label: 'Surface record' },
        warning: `${alarm.headline}: ${alarm.people.map(({ name }) => name).join(', ')}.`,
        consequence: 'Do this only once the tunnel’s superintendent knows. It ends the alarm here and on every handset, ' +
          'even one that has not shown it yet. It takes nobody off the roll.',
        button: 'Acknowledge'
      }
    },

    async save (tx, values, { alarm, administrator, warning }) {
      const acknowledged = await tx.row(sql`
        update alarms set acknowledged_at = now(), acknowledged_by_administrator = ${administrator.id}
        where id = ${alarm.id} and acknowledged_at is null returning id`)
      if (!acknowledged) throw new Refusal(409, 'tooLate', 'Someone has acknowledged this alarm already.')

      return { summary: `Acknowledged an alarm at ${alarm.tunnelName}, ${alarm.siteName}`, details: [warning], next: '/console' }
    }
  })
}

import { sql } from '../../database/index.js'
import { inWords } from './rollRows.js'

const HEADLINES = {
  contested: (tunnel) => `${tunnel} was cleared with someone recorded inside`,
  enteredClosed: (tunnel) => `Someone went into ${tunnel} after it was cleared`
}

export async function readAlarms (db, condition) {
  const alarms = await db.rows(sql`
    select alarms.*, tunnels.name as tunnel_name, sites.name as site_name, time_zone,
      coalesce(
        (select name from account_names where id = acknowledged_by),
        (select name from administrators where id = acknowledged_by_administrator)
      ) as acknowledged_by_name
    from alarms join tunnels on tunnels.id = tunnel_id join sites on sites.id = site_id
    where ${condition} order by raised_at`)

  for (const alarm of alarms) {
    alarm.headline = HEADLINES[alarm.kind](alarm.tunnelName)
    alarm.people = await inWords(db, alarm.people)
  }
  return alarms
}

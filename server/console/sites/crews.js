import { sql } from '../../database/index.js'

export const readCrewNames = (db) => db.rows(sql`select id, site_id, name from crews order by lower(name)`)

export const readCrews = (db, condition) => db.rows(sql`
  select id, site_id, name,
    (select count(*) from employees where crew_id = crews.id and active) as members,
    not exists (select from employees where crew_id = crews.id) as is_empty,
    array(
      select full_name from account_crews
      join accounts on accounts.id = account_id
      join employees on employees.id = employee_id
      where account_crews.crew_id = crews.id and not disabled order by 1
    ) as leaders
  from crews where ${condition} order by lower(name)`)

export async function deleteCrew (tx, { id, siteId }) {
  // Its leaders need none of its old removals: a handset downloads afresh when its account's crews change.
  await tx.row(sql`delete from removals where crew_id = ${id}`)
  await tx.row(sql`delete from account_crews where crew_id = ${id}`)
  await tx.row(sql`delete from crews where id = ${id}`)
  await tx.row(sql`insert into removals (route, record_id, site_id) values ('crews', ${id}, ${siteId})`)
}

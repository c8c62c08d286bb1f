import { after, before, describe, it } from 'node:test'
import { isOverstayed, metresOutsideFence } from '@adit/rules'
import { expect } from 'expect'

import { newToken } from '../../server/auth/secrets.js'
import { createAdministrator } from '../../server/console/administrators/administrators.js'
import { sql } from '../../server/database/index.js'
import { readUnderground } from '../../server/roll/readRoll.js'
import { loadSmallMine } from '../../test/support/smallMine.mjs'
import { createTestDatabase } from '../../test/support/testDatabase.mjs'
import { loadDemoMine } from './index.mjs'
import { SITES } from './places.mjs'

const column = async (db, query) => (await db.rows(query)).map((row) => Object.values(row)[0])

async function underground (db, tunnelName) {
  const [tunnelId] = await column(db, sql`select id from tunnels where name = ${tunnelName}`)
  const { inside, unaccounted } = await readUnderground(db, tunnelId)
  return [...inside, ...unaccounted]
}

async function emptyDatabase (test) {
  const { db, drop } = await createTestDatabase()
  test.after(drop)
  return db
}

describe('the demo mine', () => {
  let db, drop
  before(async () => {
    ({ db, drop } = await createTestDatabase())
    await loadDemoMine(db)
  })
  after(() => drop())

  const crewOf2001 = sql`
    select members.id from employees leader
    join accounts_with_rights on employee_id = leader.id join employees members on members.crew_id = any(crew_ids)
    where leader.number = '2001'`

  it('has at least 120 people at North Reef, no two with one name', async () => {
    const names = await column(db, sql`select full_name from employees where home_site_id = ${SITES[0].id}`)

    expect(names.length).toBeGreaterThanOrEqual(120)
    expect(new Set(names).size).toBe(names.length)
  })

  it('leaves Tunnel A empty', async () => {
    expect(await underground(db, 'Tunnel A')).toEqual([])
  })

  it('gives 2001 a crew of 20 or more with no punches and no leave', async () => {
    expect((await db.rows(crewOf2001)).length).toBeGreaterThanOrEqual(20)
    expect(await db.rows(sql`
      ${crewOf2001} intersect (select employee_id from punches union select employee_id from leave_requests)`)).toEqual([])
  })

  it('has leave in each status', async () => {
    expect(await column(db, sql`select distinct status from leave_requests order by 1`))
      .toEqual(['approved', 'pending', 'rejected', 'withdrawn'])
  })

  it('has visitors on site, of whom one has overstayed', async () => {
    const onSite = await db.rows(sql`select expected_out_at from visits where out_at is null order by 1`)

    expect(onSite.map((visit) => isOverstayed(visit, Date.now()))).toEqual([true, false, false, false])
  })

  it('knows a place 500 m outside each fence', () => {
    expect(SITES.map((site) => Math.round(metresOutsideFence(site.outside, site.geofence)))).toEqual([500, 500])
  })
})

describe('loading the demo mine', () => {
  // Just after midnight, during a queue at the portal, just after it, and between two shifts.
  for (const time of ['00:01', '06:05', '06:12', '13:50']) {
    it(`at ${time} puts one crew in Tunnel B, after a blast that raised no alarm`, async (test) => {
      const db = await emptyDatabase(test)
      const now = `2025-10-07T${time}:00+02:00`

      await loadDemoMine(db, Date.parse(now))

      expect(new Set((await underground(db, 'Tunnel B')).map((row) => row.group))).toEqual(new Set(['Stoping']))
      expect(await db.rows(sql`select state, reopened_at < ${now} as is_reopened from call_outs`))
        .toEqual([{ state: 'cleared', isReopened: true }])
      expect(await db.rows(sql`select id from alarms union all select id from punches where at > ${now}`)).toEqual([])
    })
  }

  it('happens once, however often it is asked for', async (test) => {
    const db = await emptyDatabase(test)

    const wasLoaded = await Promise.all([loadDemoMine(db), loadDemoMine(db)])

    expect(wasLoaded.sort()).toEqual([false, true])
  })

  it('is refused by a database that holds another mine', async (test) => {
    const db = await emptyDatabase(test)
    await loadSmallMine(db)

    await expect(loadDemoMine(db)).rejects.toThrow('holds another mine')
  })

  it('is refused by a database that so far holds only its administrator', async (test) => {
    const db = await emptyDatabase(test)
    await createAdministrator(db, { number: 'A1', name: 'Ada Marsh', password: newToken() })

    await expect(loadDemoMine(db)).rejects.toThrow('holds another mine')
  })

  it('leaves nothing when it fails near the end', async (test) => {
    const db = await emptyDatabase(test)
    await db.row(sql`alter table leave_requests add constraint planted_fault check (status <> 'rejected')`)

    await expect(loadDemoMine(db)).rejects.toThrow('planted_fault')

    expect(await db.rows(sql`select name from sites`)).toEqual([])
  })
})

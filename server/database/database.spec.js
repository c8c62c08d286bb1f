import { randomUUID } from 'node:crypto'
import { after, describe, it } from 'node:test'
import { expect } from 'expect'

import { at, recordsFor, store } from '../../test/support/apiRecords.mjs'
import { startTestServer } from '../../test/support/testServer.mjs'
import { kindAt } from '../records/kinds.js'
import { insertInto, migrate, sql } from './index.js'

const { db, databaseUrl, mine, signIn, stop } = await startTestServer()
after(stop)

const make = recordsFor(mine)
const supervisor = await signIn(mine.accounts.supervisor)
const STORED = {
  punches: await store(supervisor, 'punches', make.punch()),
  sightings: await store(supervisor, 'sightings', make.sighting()),
  'leave-requests': await store(supervisor, 'leave-requests', make.leaveRequest()),
  'face-templates': await store(supervisor, 'face-templates', make.faceTemplate()),
  'call-outs': await store(await signIn(mine.accounts.superintendentA), 'call-outs', make.callOut()),
  visits: await store(await signIn(mine.accounts.gate), 'visits', make.visit())
}

describe('the database itself refuses', () => {
  for (const [fault, route, difference, complaint] of [
    ['leave that overlaps', 'leave-requests', { startDate: '2027-06-10' }, 'leave_does_not_overlap'],
    ['leave that ends before it starts', 'leave-requests', { startDate: '2027-07-01' }, 'check constraint'],
    ['a second open call-out', 'call-outs', {}, 'one_open_call_out_per_tunnel'],
    ['a clear that nobody made', 'call-outs', { state: 'cleared', clearedAt: at('14:25') }, 'check constraint'],
    ['a second template in use', 'face-templates', {}, 'one_template_per_employee'],
    ['a retired template that keeps its vector', 'face-templates', { retiredAt: at('06:00') }, 'check constraint'],
    ['a punch of nobody', 'punches', { employeeId: randomUUID() }, 'foreign key'],
    ['a sighting of two people', 'sightings', { visitId: randomUUID() }, 'check constraint'],
    ['an external visit with no signature', 'visits', { signatureSvg: null }, 'check constraint']
  ]) {
    it(fault, async () => {
      const { table, storedFields } = kindAt(route)
      const row = { ...STORED[route], id: randomUUID(), ...difference }

      await expect(db.row(insertInto(table, storedFields, [row]))).rejects.toThrow(complaint)
    })
  }

  for (const [fault, statement, complaint] of [
    ['to edit a punch', sql`update punches set at = now()`, 'UPDATE on punches is not allowed'],
    ['to delete a punch', sql`delete from punches`, 'DELETE on punches is not allowed'],
    ['a fence of two corners', sql`update sites set geofence = '[{}, {}]'`, 'sites_geofence_check'],
    [
      'two employee numbers that differ only in case',
      sql`update employees set number = lower(${mine.ana.number}) where id = ${mine.ben.id}`,
      'employees_number'
    ],
    [
      'an employee in a crew of another site',
      sql`update employees set home_site_id = ${mine.south.id} where id = ${mine.ben.id}`,
      'employees_crew_is_at_home_site'
    ]
  ]) {
    it(fault, () => expect(db.row(statement)).rejects.toThrow(complaint))
  }
})

describe('a transaction', () => {
  it('that fails leaves nothing behind', async () => {
    await expect(db.transaction(async (tx) => {
      await tx.row(sql`insert into leave_types (name) values ('Study')`)
      throw new Error('Changed my mind')
    })).rejects.toThrow('Changed my mind')

    expect(await db.rows(sql`select from leave_types where name = 'Study'`)).toEqual([])
  })
})

describe('migrating', () => {
  it('does nothing to a database that is up to date', async () => {
    expect(await migrate(databaseUrl)).toEqual([])
  })
})

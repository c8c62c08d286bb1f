import { after, before, describe, it } from 'node:test'
import { expect } from 'expect'

import { at, follow, followFromNow, recordsFor, store } from '../../test/support/apiRecords.mjs'
import { startTestServer } from '../../test/support/testServer.mjs'
import { sql } from '../database/index.js'
import { parseCursor } from './cursor.js'

const { db, mine, signIn, stop } = await startTestServer()
after(stop)

const supervisor = await signIn(mine.accounts.supervisor)
const superintendent = await signIn(mine.accounts.superintendentA)
const make = recordsFor(mine)

const clockIn = (session = supervisor) => store(session, 'punches', make.punch({ at: at('22:00') }))
const rename = (employee, tx = db) =>
  tx.row(sql`update employees set full_name = full_name || '.' where id = ${employee.id}`)
const sortedIds = (records) => records.map(({ id }) => id).sort()

const addEmployees = (count) => db.rows(sql`
  insert into employees (number, full_name, home_site_id)
  select gen_random_uuid(), 'One of Many', ${mine.north.id} from generate_series(1, ${count}) returning id`)

describe('the feed', () => {
  it('carries another handset\'s punch once, as it was stored', async () => {
    const readOn = await followFromNow(superintendent)
    const punch = await clockIn()

    expect([(await readOn()).changes, (await readOn()).changes]).toEqual([[{ route: 'punches', record: punch }], []])
  })

  it('sends the same again to a handset that lost the answer', async () => {
    const { cursor } = await follow(superintendent)()
    const { id } = await clockIn()
    await follow(superintendent, cursor)()

    expect((await follow(superintendent, cursor)()).idsAt('punches')).toEqual([id])
  })

  it('neither skips a change that commits late nor waits for it', async () => {
    const readOn = await followFromNow(superintendent)
    const meanwhile = await db.transaction(async (slow) => {
      await rename(mine.ana, slow)
      await rename(mine.ben)
      return readOn()
    })

    expect([meanwhile.idsAt('employees'), (await readOn()).idsAt('employees')]).toEqual([[mine.ben.id], [mine.ana.id]])
  })

  it('carries each record of many writers exactly once', async () => {
    const readOn = await followFromNow(superintendent)
    const queues = Array.from({ length: 8 }, () => Array.from({ length: 15 }, () => make.sighting({ at: at('22:00') })))
    const writing = new Set(queues)
    const writers = queues.map(async (queue) => {
      for (const record of queue) await supervisor.post('/batch', { items: [{ route: 'sightings', record }] })
      writing.delete(queue)
    })

    const received = []
    while (writing.size > 0) received.push(...(await readOn()).recordsAt('sightings'))
    await Promise.all(writers)
    received.push(...(await readOn()).recordsAt('sightings'))

    expect(sortedIds(received)).toEqual(sortedIds(queues.flat()))
  })

  it('goes on from sign-in with the records, and with only what has changed of the pack', async () => {
    const { id } = await clockIn()
    const session = await signIn(mine.accounts.superintendentB)
    await rename(mine.ines)
    const { idsAt } = await follow(session, session.cursor)()

    expect(idsAt('punches')).toContain(id)
    expect(idsAt('employees')).toEqual([mine.ines.id])
  })
})

describe('a handset is sent everything again, and told which routes to replace,', () => {
  async function replacedAfter (change) {
    const { cursor } = await follow(supervisor)()
    const changed = Buffer.from(JSON.stringify({ ...parseCursor(cursor), ...change })).toString('base64url')
    return (await supervisor.get(`/changes?cursor=${changed}`)).body.replaces
  }

  for (const [cause, change] of Object.entries({
    'is over 7 days old': { madeAt: at('22:00', { daysAgo: 7 }) },
    'is from before the database was restored': { epoch: 'another' },
    'is ahead of the database': { from: '999999999999:999999999999:' }
  })) {
    it(`when its cursor ${cause}`, async () => {
      expect(await replacedAfter(change)).toEqual(expect.arrayContaining(['employees', 'punches']))
    })
  }

  it('but not when its cursor is good', async () => {
    expect(await replacedAfter({})).toEqual([])
  })
})

describe('a cursor that the server did not make', () => {
  it('is refused, with what to do', async () => {
    expect(await supervisor.get('/changes?cursor=17')).toEqual({
      status: 400,
      body: { code: 'badCursor', message: 'This cursor did not come from the server. Ask again without one.' }
    })
  })
})

describe('a roster too long for one page', () => {
  let added, readWhatWasAdded
  before(async () => {
    readWhatWasAdded = await followFromNow(superintendent)
    added = await addEmployees(6000)
  })

  it('comes as changes in pages that hold each person once', async () => {
    const { pages, idsAt } = await readWhatWasAdded()

    expect(pages.map(({ more }) => more)).toEqual([true, false])
    expect(idsAt('employees').sort()).toEqual(sortedIds(added))
  })

  it('comes whole at sign-in', async () => {
    const { pack } = await signIn(mine.accounts.gate)

    expect(sortedIds(pack.employees)).toEqual(sortedIds(await db.rows(sql`select id from employees`)))
  })

  it('is said to replace the old one on the first page only', async () => {
    const { pages } = await follow(superintendent)()

    expect(pages.map(({ replaces }) => replaces.includes('employees'))).toEqual([true, false])
  })

  it('loses no change that is made between two pages', async () => {
    const { body: firstPage } = await superintendent.get('/changes')
    const alreadySent = firstPage.changes.find(({ route }) => route === 'employees').record
    await rename(alreadySent)
    const readOn = follow(superintendent, firstPage.cursor)
    await readOn()

    expect((await readOn()).idsAt('employees')).toEqual([alreadySent.id])
  })

  it('does not let a handset that reports between two pages count as having nothing waiting', async () => {
    const { body: firstPage } = await superintendent.get('/changes')
    await supervisor.get('/changes?pending=0')
    const { recordsAt } = await follow(superintendent, firstPage.cursor)()

    expect(recordsAt('handsets').find(({ id }) => id === supervisor.handset.id).pending).toBe(null)
  })
})

import { randomUUID } from 'node:crypto'
import { after, beforeEach, describe, it } from 'node:test'
import { MINUTE, toInstant } from '@adit/rules'
import { expect } from 'expect'

import { at, recordsFor, store } from '../../test/support/apiRecords.mjs'
import { OUTSIDE_THE_FENCE } from '../../test/support/smallMine.mjs'
import { startTestServer } from '../../test/support/testServer.mjs'
import { sql } from '../database/index.js'
import { readUnderground } from '../roll/readRoll.js'

const { db, mine, signIn, stop } = await startTestServer()
after(stop)

const supervisor = await signIn(mine.accounts.supervisor)

describe('a punch', () => {
  let employee
  beforeEach(async () => { employee = await mine.addEmployee('Noor New') })

  const clock = (particulars) => store(supervisor, 'punches', recordsFor(mine, { employee }).punch(particulars))

  it('outside the fence is stored as rejected, whatever the handset judged', async () => {
    expect((await clock({ ...OUTSIDE_THE_FENCE, geoStatus: 'accepted' })).geoStatus).toBe('rejected')
  })

  it('inside the fence is stored as accepted, whatever the handset judged', async () => {
    expect((await clock({ geoStatus: 'rejected' })).geoStatus).toBe('accepted')
  })

  it('with no fix keeps its null position, which is not latitude 0', async () => {
    const nowhere = { lat: null, lng: null, accuracyM: null }

    expect(await clock(nowhere)).toMatchObject({ ...nowhere, geoStatus: 'noFix' })
  })

  it('that used the fix from the tunnel mouth is accepted and stays marked', async () => {
    expect(await clock({ usedMouthFix: true })).toMatchObject({ geoStatus: 'accepted', usedMouthFix: true })
  })

  it('with a mocked fix is flagged, and the person is on the roll', async () => {
    const { flags, id } = await clock({ mocked: true })

    expect(flags).toEqual(['mocked'])
    expect((await readUnderground(db, mine.tunnelA.id)).inside.map(({ recordId }) => recordId)).toContain(id)
  })

  it('of a deactivated employee is flagged', async () => {
    await db.row(sql`update employees set active = false where id = ${employee.id}`)

    expect((await clock()).flags).toEqual(['inactiveEmployee'])
  })

  for (const [time, flags] of [['05:52', ['repeat']], ['05:48', ['repeat']], ['05:53', []], ['05:47', []]]) {
    it(`at ${time} is ${flags.length ? 'a repeat' : 'no repeat'} of one at 05:50 that arrived first`, async () => {
      await clock({ at: at('05:50') })

      expect((await clock({ at: at(time) })).flags).toEqual(flags)
    })
  }

  it('Out is marked when no In came before it', async () => {
    expect((await clock({ direction: 'out' })).withoutOpenIn).toBe(true)
  })

  it('Out is not marked when only a refused Out came between it and its In', async () => {
    await clock()
    await clock({ direction: 'out', at: at('13:40'), ...OUTSIDE_THE_FENCE })

    expect((await clock({ direction: 'out', at: at('13:41') })).withoutOpenIn).toBe(false)
  })

  it('may be years old', async () => {
    expect(await clock({ at: '1999-12-31T23:59:59Z' })).toMatchObject({ at: '1999-12-31T23:59:59.000Z', timeInDoubt: false })
  })

  it('has its time put in doubt when it is dated over a minute after it arrived', async () => {
    const datedAhead = (minutes) => clock({ at: toInstant(Date.now() + minutes * MINUTE), timeInDoubt: false })

    expect([await datedAhead(0.9), await datedAhead(2)]).toMatchObject([{ timeInDoubt: false }, { timeInDoubt: true }])
  })

  const NEEDS_AN_INSTANT = '"at" must be a date and time with an offset, such as 2027-03-05T06:00:00+02:00.'
  for (const [fault, particulars, message] of [
    ['no employee', { employeeId: undefined }, '"employeeId" is missing.'],
    ['an id that is no uuid', { id: '17' }, '"id" must be a uuid.'],
    ['an unknown direction', { direction: 'IN' }, '"direction" must be one of: in, out.'],
    ['a time with no offset', { at: '2027-03-05T06:00:00' }, NEEDS_AN_INSTANT],
    ['a day that does not exist', { at: '2027-02-30T06:00:00Z' }, NEEDS_AN_INSTANT],
    ['a latitude that is not in degrees', { lat: 7102000 }, '"lat" must be <= 90.'],
    ['an In that claims to be a mark-out\'s', { rollEntryId: randomUUID() }, 'Only an Out punch can have a "rollEntryId".']
  ]) {
    it(`is refused for ${fault}, with the cause`, async () => {
      expect(await supervisor.post('/punches', recordsFor(mine).punch(particulars)))
        .toEqual({ status: 400, body: { code: 'malformed', message } })
    })
  }
})

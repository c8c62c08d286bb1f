import { randomUUID } from 'node:crypto'
import { after, beforeEach, describe, it } from 'node:test'
import { expect } from 'expect'

import { at, recordsFor, store } from '../../test/support/apiRecords.mjs'
import { OUTSIDE_THE_FENCE } from '../../test/support/smallMine.mjs'
import { startTestServer } from '../../test/support/testServer.mjs'
import { sql } from '../database/index.js'

const { db, mine, signIn, stop } = await startTestServer()
after(stop)

const supervisor = await signIn(mine.accounts.supervisor)
const otherSupervisor = await signIn(mine.accounts.otherSupervisor)
const superintendent = await signIn(mine.accounts.superintendentA)
const gate = await signIn(mine.accounts.gate)

const NO_FIX = { lat: null, lng: null, accuracyM: null }
const INSIDE = { inside: ['Ana Ruvo'] }
const UNACCOUNTED = { unaccounted: ['Ana Ruvo'] }
const CONFIRMED_OUT = { confirmedOut: ['Ana Ruvo'] }

describe('the roll of a call-out at 14:00', () => {
  let make, callOut
  beforeEach(async () => {
    make = recordsFor(mine, { tunnel: await mine.addTunnel() })
    callOut = await store(superintendent, 'call-outs', make.callOut())
  })

  const clock = (direction, time, particulars, session = supervisor) =>
    store(session, 'punches', make.punch({ direction, at: at(time), ...particulars }))
  const see = (direction, time, particulars) =>
    store(supervisor, 'sightings', make.sighting({ direction, at: at(time), ...particulars }))
  const markOut = (particulars) =>
    store(superintendent, 'roll-entries', make.rollEntry({ callOutId: callOut.id, ...particulars }))

  const readRoll = async ({ id } = callOut) => (await superintendent.get(`/call-outs/${id}/roll`)).body
  const names = async (ofCallOut) => Object.fromEntries(Object.entries(await readRoll(ofCallOut))
    .filter(([, rows]) => rows.length > 0)
    .map(([list, rows]) => [list, rows.map(({ name }) => name)]))

  it('says who is inside, why, since when and who recorded it', async () => {
    await clock('in', '05:50')

    expect((await readRoll()).inside).toMatchObject([
      {
        employeeId: mine.ana.id,
        name: 'Ana Ruvo',
        reason: 'clockedIn',
        since: at('05:50'),
        recordedBy: supervisor.account.id
      }
    ])
  })

  it('has an In that the server overturned as unaccounted', async () => {
    await clock('in', '05:50', { ...OUTSIDE_THE_FENCE, geoStatus: 'accepted' })

    expect(await names()).toEqual(UNACCOUNTED)
  })

  it('has an In with no fix as unaccounted', async () => {
    await clock('in', '05:50', NO_FIX)

    expect(await names()).toEqual(UNACCOUNTED)
  })

  it('has a face that was not recognised as unaccounted', async () => {
    await see('in', '05:50', { reason: 'notRecognised' })

    expect(await names()).toEqual(UNACCOUNTED)
  })

  it('has someone who went straight back in as unaccounted, though the records arrive backwards', async () => {
    await see('in', '05:51:40', { sequence: 3 })
    await clock('out', '05:50:30', { sequence: 2 })
    await clock('in', '05:50:00', { sequence: 1 })

    expect(await names()).toEqual(UNACCOUNTED)
  })

  it('has an Out with no In as unaccounted, until the In arrives', async () => {
    await clock('out', '13:40')
    expect(await names()).toEqual(UNACCOUNTED)

    await clock('in', '05:50', {}, otherSupervisor)
    expect(await names()).toEqual({})
  })

  it('has a second Out as unaccounted, until one mark-out', async () => {
    await Promise.all([clock('in', '05:50'), clock('out', '10:00'), clock('out', '10:30')])
    expect(await names()).toEqual(UNACCOUNTED)

    await markOut()
    expect(await names()).toEqual(CONFIRMED_OUT)
  })

  it('keeps someone inside whose Out had no fix, until they are seen coming out', async () => {
    await Promise.all([clock('in', '05:50'), clock('out', '13:40', NO_FIX)])
    expect(await names()).toEqual(INSIDE)

    await see('out', '13:40')
    expect(await names()).toEqual({})
  })

  it('keeps someone inside who went in two days ago and has been deactivated since', async () => {
    const { id } = await mine.addEmployee('Lou Leaver')
    await clock('in', '05:50', { employeeId: id, at: at('05:50', { daysAgo: 2 }) })
    await db.row(sql`update employees set active = false where id = ${id}`)

    expect(await names()).toEqual({ inside: ['Lou Leaver'] })
  })

  it('takes someone back when their Out turns out to be dated by a fast clock', async () => {
    await Promise.all([clock('in', '05:50', { sequence: 1 }), clock('in', '10:04', { sequence: 1 }, otherSupervisor)])
    const exit = await clock('out', '10:10', { sequence: 2 })
    await store(supervisor, 'punches', { ...exit, timeInDoubt: true })

    expect(await names()).toEqual(UNACCOUNTED)
  })

  it('has someone inside again who clocks In after being marked out', async () => {
    await Promise.all([clock('in', '05:50'), markOut(), clock('in', '14:09')])

    expect(await names()).toEqual(INSIDE)
  })

  it('counts a mark-out made seconds after the In only if it lists that In', async () => {
    const entry = await clock('in', '14:04:50')
    await markOut()
    expect(await names()).toEqual(INSIDE)

    await markOut({ closes: [entry.id] })
    expect(await names()).toEqual(CONFIRMED_OUT)
  })

  it('has someone inside whose mark-out was undone, keeps both acts, and lets no old copy redo it', async () => {
    const [, marked] = await Promise.all([clock('in', '05:50'), markOut()])
    await clock('out', '14:05', { rollEntryId: marked.id })
    await store(supervisor, 'roll-entries', { ...marked, undoneAt: at('14:06') })

    expect(await store(superintendent, 'roll-entries', marked))
      .toMatchObject({ markedBy: superintendent.account.id, undoneBy: supervisor.account.id })
    expect(await names()).toEqual(INSIDE)
  })

  it('counts a mark-out whose punch had no fix, and so does a later roll', async () => {
    const [, marked] = await Promise.all([clock('in', '05:50'), markOut()])
    await clock('out', '14:05', { rollEntryId: marked.id, ...NO_FIX })
    await store(superintendent, 'call-outs', { ...callOut, state: 'cleared', clearedAt: at('14:25') })
    const later = await store(superintendent, 'call-outs', make.callOut({ startedAt: at('22:00') }))

    expect([await names(), await names(later)]).toEqual([CONFIRMED_OUT, {}])
  })

  it('has a visitor as unaccounted, by name, until the gate signs them out', async () => {
    const visit = await store(gate, 'visits', make.visit())
    await see('in', '11:00', { employeeId: null, visitId: visit.id })
    expect(await names()).toEqual({ unaccounted: ['Vera Lund'] })

    await store(gate, 'visits', { ...visit, outAt: at('14:10') })
    expect(await names()).toEqual({ confirmedOut: ['Vera Lund'] })
  })

  it('has a visitor whose sign-in has not arrived', async () => {
    await see('in', '11:00', { employeeId: null, visitId: randomUUID() })

    expect(await names()).toEqual({ unaccounted: ['Visitor, name not yet received'] })
  })

  it('has a visitor by the name that was typed at the tunnel', async () => {
    await see('in', '11:00', { employeeId: null, visitId: randomUUID(), name: 'Otto Berg' })

    expect(await names()).toEqual({ unaccounted: ['Otto Berg'] })
  })

  it('stops following the tunnel once it is cancelled', async () => {
    await store(superintendent, 'call-outs', { ...callOut, state: 'cancelled', cancelledAt: at('14:25') })
    await Promise.all([clock('in', '05:50'), clock('out', '15:00'), clock('in', '15:00', { employeeId: mine.ben.id })])

    expect(await names()).toEqual(INSIDE)
  })

  it('is not found under an unknown id', async () => {
    expect((await readRoll({ id: randomUUID() })).code).toBe('notFound')
  })
})

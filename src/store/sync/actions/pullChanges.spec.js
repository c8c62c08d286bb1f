import { DAY } from '@adit/rules'
import { HttpResponse } from 'msw'

import { fillStorage, server, settle, signedInHandset } from '../../../../test/acceptance/harness'
import { ana, ben, gateOfficer, newEmployee, superintendentA, supervisor, tunnelA } from '../../../../test/fakeServer'
import {
  admitVisitor, clockIn, flush, intercept, listOf, queueOf, restart, see, select, skipAhead, sync
} from '../../../../test/support/storeSteps'
import { selectRecords } from '../../records'
import { markOut, selectOpenCallOut, startCallOut } from '../../roll'
import { selectEmployee } from '../../roster'
import { selectIsOnline } from '../../runtime'
import { signOut } from '../../session'
import { selectVisitsOnSite, signVisitorOut } from '../../visits'

const zola = newEmployee('Zola Khumalo')
const HIRING = [{ route: 'employees', record: zola }]

let handset, fetch

beforeEach(async () => {
  handset = await signedInHandset(supervisor)
  fetch = jest.spyOn(handset.device.network, 'fetch')
})

const page = (fields) => HttpResponse.json({ changes: [], cursor: 'end', more: false, serverTime: new Date(), ...fields })
const feedAnswers = (...answers) => intercept('/changes', () => answers.shift())
const lastQuery = () => Object.fromEntries(new URL(fetch.mock.lastCall[0]).searchParams)

async function receiveFrom (user, act) {
  const other = await signedInHandset(user)
  const record = await act(other)
  await sync(other)
  await sync(handset)
  return record
}

const receiveCallOut = () => receiveFrom(superintendentA, ({ store }) => store.dispatch(startCallOut(tunnelA.id)))

it('brings another handset\'s punch onto the roll', async () => {
  await receiveFrom(superintendentA, (other) => clockIn(other, ana))

  expect(listOf(handset, ana)).toBe('unaccounted')
})

it('tells the server how many entries are waiting, failed ones too', async () => {
  server.switches.refuses = () => true
  await clockIn(handset, ana)
  await see(handset, ben, 'out')

  await sync(handset)

  expect(lastQuery()).toMatchObject({ pending: '1', queued: '2' })
})

it('reads every page', async () => {
  feedAnswers(page({ cursor: 'middle', more: true }), page({ changes: HIRING }))

  await sync(handset)

  expect([lastQuery().cursor, select(handset, selectEmployee, zola.id)]).toEqual(['middle', zola])
})

it('is not online until it has read the last page', async () => {
  feedAnswers(page({ more: true }), HttpResponse.error())

  await sync(handset)

  expect(select(handset, selectIsOnline)).toBe(false)
})

it('asks again after a restart for a page that it could not store', async () => {
  server.publish('employees', zola)
  fillStorage(handset)
  await sync(handset)
  await expect(flush(handset)).rejects.toThrow()

  await restart(handset)
  await sync(handset)

  expect(select(handset, selectEmployee, zola.id)).toEqual(zola)
})

it('starts afresh when the server does not know its cursor', async () => {
  feedAnswers(HttpResponse.json({ code: 'badCursor', message: 'No.' }, { status: 400 }))

  await sync(handset)
  await sync(handset)

  expect(lastQuery().cursor).toBe('')
})

it('ignores a page that arrives after its user has signed out', async () => {
  let answer
  feedAnswers(new Promise((resolve) => { answer = resolve }))
  const syncing = sync(handset)
  await settle()

  await handset.store.dispatch(signOut())
  answer(page({ changes: HIRING }))
  await syncing

  expect(select(handset, selectEmployee, zola.id)).toBeUndefined()
})

it('drops what the feed removes', async () => {
  const [template, ...others] = server.records('face-templates')
  server.publish('removals', { id: zola.id, route: 'face-templates', recordId: template.id })

  await sync(handset)

  expect(select(handset, selectRecords, 'face-templates')).toHaveLength(others.length)
})

it('keeps a visitor signed out while the feed still shows the visit open', async () => {
  const gate = await signedInHandset(gateOfficer)
  const visit = await admitVisitor(gate)
  await sync(gate)
  await gate.store.dispatch(signVisitorOut(visit.id))
  intercept('/visits', () => HttpResponse.error())
  feedAnswers(page({ changes: [{ route: 'visits', record: visit }] }))

  await sync(gate)

  expect(select(gate, selectVisitsOnSite)).toEqual([])
})

describe('when routes are sent whole', () => {
  const replaces = ['employees', 'punches', 'call-outs', 'visits']

  async function downloadWithout () {
    feedAnswers(page({ replaces }))
    await sync(handset)
  }

  it('drops what was left out of every page', async () => {
    feedAnswers(page({ replaces, changes: HIRING, more: true }), page())

    await sync(handset)

    expect(select(handset, selectRecords, 'employees')).toEqual([zola])
  })

  it('drops nothing, and starts again, if the download is cut short', async () => {
    const { cursor } = handset.store.getState().sync
    feedAnswers(page({ replaces, cursor: 'middle', more: true }), HttpResponse.error(), HttpResponse.error())

    await sync(handset)
    await sync(handset)

    expect([select(handset, selectEmployee, ana.id), lastQuery().cursor]).toEqual([ana, cursor])
  })

  it('keeps a record that the server has not taken, however old', async () => {
    server.switches.refuses = () => true
    await clockIn(handset, ana)
    skipAhead(3 * DAY)

    await downloadWithout()

    expect(queueOf(handset)).toHaveLength(1)
  })

  it('keeps on the roll someone whose entry of today the server has lost', async () => {
    await receiveFrom(superintendentA, (other) => clockIn(other, ana))

    await downloadWithout()

    expect(listOf(handset, ana)).toBe('unaccounted')
  })

  it('keeps running a call-out that the server has lost', async () => {
    const { id } = await receiveCallOut()

    await downloadWithout()

    expect(select(handset, selectOpenCallOut, tunnelA.id)).toMatchObject({ id })
  })

  it('keeps on site a visitor whom the server has lost', async () => {
    await receiveFrom(gateOfficer, admitVisitor)

    await downloadWithout()

    expect(select(handset, selectVisitsOnSite)).toHaveLength(1)
  })
})

describe('after a restore', () => {
  it('sends again what it had uploaded', async () => {
    await clockIn(handset, ana)
    feedAnswers(page({ epoch: 'restored' }))

    await sync(handset)

    expect(queueOf(handset)).toMatchObject([{ state: 'pending', record: { employeeId: ana.id } }])
  })

  it('sends a refused mark-out again once its call-out is back on the server', async () => {
    await clockIn(handset, ana)
    const callOut = await receiveCallOut()
    await handset.store.dispatch(markOut({ callOutId: callOut.id, person: { employeeId: ana.id }, method: 'manual' }))
    const [{ record: punch }] = queueOf(handset)
    const results = [{ status: 201, body: punch }, { status: 422, body: { code: 'unknown', message: 'No.' } }]
    intercept('/batch', () => HttpResponse.json({ results }))
    feedAnswers(page({ changes: [{ route: 'call-outs', record: callOut }] }))

    await sync(handset)
    await sync(handset)

    expect(server.records('roll-entries')).toHaveLength(1)
  })
})

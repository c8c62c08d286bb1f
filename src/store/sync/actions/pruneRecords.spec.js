import { DAY, HOUR, toInstant } from '@adit/rules'

import { server, signedInHandset } from '../../../../test/acceptance/harness'
import { ana, carl, faceOf, gateOfficer, superintendentA, tunnelA } from '../../../../test/fakeServer'
import {
  admitVisitor, clockIn, flush, handTo, intercept, listOf, queueOf, see, select, skipAhead, sync
} from '../../../../test/support/storeSteps'
import { enrolFace } from '../../faces'
import { postsQueued, selectRecords } from '../../records'
import { cancelCallOut, clearTunnel, startCallOut } from '../../roll'
import { readClock } from '../../time'
import { signVisitorOut } from '../../visits'
import { noteContact } from './noteContact'

let handset

beforeEach(async () => { handset = await signedInHandset(superintendentA) })

const countOf = (route) => select(handset, selectRecords, route).length

async function goInAndOut (employee) {
  await see(handset, employee, 'in')
  await see(handset, employee, 'out')
}

async function syncNowAndAfter (ms) {
  await sync(handset)
  skipAhead(ms)
  await sync(handset)
}

function noticeRestore () {
  const now = Date.now()
  const body = { serverTime: new Date(now).toISOString(), epoch: `restored at ${now}` }
  handset.store.dispatch(noteContact({ status: 200, body, sentAt: now, answeredAt: now }))
}

describe('a finished trip underground', () => {
  beforeEach(() => goInAndOut(ana))

  it('is kept for 26 hours', async () => {
    await syncNowAndAfter(25 * HOUR)

    expect(countOf('sightings')).toBe(2)
  })

  it('then leaves nothing in storage', async () => {
    await syncNowAndAfter(27 * HOUR)
    await flush(handset)

    expect(Object.keys(handset.world.entries).filter((key) => key.includes('sightings'))).toEqual([])
  })

  it('is kept whole while the server has refused part of it', async () => {
    server.switches.refuses = ({ direction }) => direction === 'in'

    await syncNowAndAfter(3 * DAY)

    expect(countOf('sightings')).toBe(2)
  })

  it('is kept when the phone\'s clock jumps ahead during a round', async () => {
    await sync(handset)
    intercept('/changes', () => {
      handset.world.clockErrorMs = 3 * DAY
      handset.store.dispatch(readClock())
    })

    await sync(handset)

    expect(countOf('sightings')).toBe(2)
  })

  it('that was uploaded days late can be sent again for a day', async () => {
    skipAhead(5 * DAY)
    await syncNowAndAfter(DAY)
    expect(countOf('sightings')).toBe(0)

    noticeRestore()

    expect(queueOf(handset)).toHaveLength(2)
  })
})

it('never drops an In that nothing has closed', async () => {
  await clockIn(handset, ana)

  await syncNowAndAfter(365 * DAY)

  expect(listOf(handset, ana)).toBe('unaccounted')
})

it('keeps who came out for as long as their call-out runs', async () => {
  await handset.store.dispatch(startCallOut(tunnelA.id))
  await goInAndOut(ana)

  await syncNowAndAfter(3 * DAY)

  expect(countOf('sightings')).toBe(2)
})

it.each([
  ['drops a cancelled call-out', cancelCallOut, 0],
  ['keeps a clear while its tunnel is closed', (callOutId) => clearTunnel({ callOutId, shownHandsets: [] }), 1]
])('%s', async (_, end, count) => {
  const { id } = await handset.store.dispatch(startCallOut(tunnelA.id))
  await handset.store.dispatch(end(id))

  await syncNowAndAfter(3 * DAY)

  expect(countOf('call-outs')).toBe(count)
})

it('drops a visitor who has left, and keeps one who has not', async () => {
  await handTo(handset, gateOfficer)
  const [gone, staying] = [await admitVisitor(handset), await admitVisitor(handset)]
  await handset.store.dispatch(signVisitorOut(gone.id))

  await syncNowAndAfter(3 * DAY)

  expect(select(handset, selectRecords, 'visits')).toMatchObject([{ id: staying.id }])
})

it('drops the templates once nobody who clocks crews can sign in with no signal', async () => {
  await handTo(handset, gateOfficer)

  await syncNowAndAfter(7 * DAY)

  expect(countOf('face-templates')).toBe(0)
})

it('stops sending an enrolment again after a day, though the database restarts daily', async () => {
  await handset.store.dispatch(enrolFace({ employeeId: carl.id, vector: faceOf(carl) }))
  await syncNowAndAfter(DAY)
  noticeRestore()
  await syncNowAndAfter(DAY)

  noticeRestore()

  expect(queueOf(handset)).toEqual([])
})

it('keeps a finished trip that is all that shows a refused record to be wrongly dated', async () => {
  const start = Date.now() - 5 * DAY
  function publish (route, direction, hour, handsetId, sequence) {
    const at = toInstant(start + hour * HOUR)
    const person = { employeeId: ana.id, tunnelId: tunnelA.id, geoStatus: 'accepted' }
    const record = { id: `${handsetId}-${sequence}`, ...person, direction, at, receivedAt: at, handsetId, sequence }
    server.publish(route, record)
    return { route, record, sequence }
  }
  const datedTooLate = publish('sightings', 'out', 34, 'H1', 1)
  publish('punches', 'in', 6, 'H1', 2)
  publish('punches', 'out', 14, 'H1', 3)
  publish('punches', 'in', 30, 'H2', 4)
  const lastOut = publish('punches', 'out', 38, 'H2', 5)
  server.switches.refuses = () => true
  handset.store.dispatch(postsQueued([datedTooLate, lastOut]))

  await syncNowAndAfter(2 * HOUR)

  expect(listOf(handset, ana)).toBeNull()
})

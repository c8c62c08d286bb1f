import { HOUR, MINUTE, SECOND, toInstant } from '@adit/rules'

import { server, signedInHandset } from '../../../../test/acceptance/harness'
import { ana, ben, supervisor } from '../../../../test/fakeServer'
import { clockIn, flush, restart, select, skipAhead, sync } from '../../../../test/support/storeSteps'
import { selectCurrentTime } from '../timeSlice'
import { checkClock } from './checkClock'
import { readClock } from './readClock'

let handset

beforeEach(async () => {
  handset = await signedInHandset(supervisor)
})

const setClockError = (ms) => { handset.world.clockErrorMs = ms }

async function doubtsOnServer () {
  await sync(handset)
  return server.records('punches').map(({ timeInDoubt }) => timeInDoubt)
}

describe('a clock that is wrong by a known amount', () => {
  beforeEach(async () => {
    setClockError(-3 * HOUR)
    await sync(handset)
  })

  it("dates a record by the server's time, even after a restart", async () => {
    await flush(handset)
    await restart(handset)

    expect((await clockIn(handset, ana)).at).toBe(toInstant(Date.now()))
  })

  it('puts nothing in doubt', async () => {
    await clockIn(handset, ana)

    expect(await doubtsOnServer()).toEqual([false])
  })
})

describe('a clock that has moved since the last contact', () => {
  it.each([
    [30, false], [31, true], [-30, false], [-31, true]
  ])('by %d s puts a record in doubt: %s', async (seconds, isInDoubt) => {
    skipAhead(HOUR)
    setClockError(seconds * SECOND)
    await clockIn(handset, ana)

    expect(await doubtsOnServer()).toEqual([isInDoubt])
  })

  it('puts in doubt a record made before it moved, since nobody knows when that was', async () => {
    await clockIn(handset, ana)
    setClockError(10 * MINUTE)

    expect(await doubtsOnServer()).toEqual([true])
  })

  it('spares a waiting record whose date an earlier contact bore out', async () => {
    await clockIn(handset, ana)
    handset.store.dispatch(checkClock({ serverTime: toInstant(Date.now()), sentAt: Date.now(), answeredAt: Date.now() }))
    setClockError(10 * MINUTE)
    await clockIn(handset, ben)

    expect(await doubtsOnServer()).toEqual([false, true])
  })
})

describe('a clock that runs backwards', () => {
  it('puts a record in doubt though the clock is right again at the next contact', async () => {
    setClockError(10 * MINUTE)
    await clockIn(handset, ana)
    setClockError(0)
    handset.store.dispatch(readClock())
    skipAhead(HOUR)

    expect(await doubtsOnServer()).toEqual([true])
  })

  it('while the app is closed puts the next record in doubt, with no contact', async () => {
    setClockError(-10 * MINUTE)
    await restart(handset)

    expect(await clockIn(handset, ana)).toMatchObject({ timeInDoubt: true })
  })

  it('by a second, as when a phone sets its own time, does no harm', async () => {
    setClockError(-SECOND)
    await clockIn(handset, ana)

    expect(await doubtsOnServer()).toEqual([false])
  })
})

it.each([
  ['slept', HOUR], ['had its clock put back', -HOUR]
])('learns nothing from an answer if the phone %s meanwhile', (_, roundTripMs) => {
  const sentAt = Date.now() - roundTripMs
  handset.store.dispatch(checkClock({ serverTime: toInstant(sentAt), sentAt, answeredAt: Date.now() }))

  expect(select(handset, selectCurrentTime)).toBe(Date.now())
})

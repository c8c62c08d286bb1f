import { isOverdue, MINUTE } from '@adit/rules'
import { expect } from 'expect'

import { sql } from '../../server/database/index.js'
import { selectQueue, selectRecords } from '../../src/store/records'
import { OUTSIDE_BY_500_M } from '../fakeServer/cannedMine'
import { loseSignal, namesOn, regainSignal, rowsOn, scenario } from './scenario'
import { NO_FIX } from './stage'

const geoStatusesOn = async (handset) => (await handset.select(selectRecords, 'punches')).map(({ geoStatus }) => geoStatus)

scenario('an In on H1 that has synced is Inside on S', async ({ H1, S, ana, at }) => {
  await at('05:50')
  await H1.clock(ana, 'in')
  await at('14:00')
  await S.startCallOut()

  expect(await namesOn(S)).toEqual({ inside: ['Ana Ruvo'] })
})

const REFUSED_FIXES = [['500 m outside the fence', OUTSIDE_BY_500_M, 'rejected'], ['with no fix', NO_FIX, 'noFix']]

for (const [where, fix, geoStatus] of REFUSED_FIXES) {
  scenario(`an In ${where} is not accepted, and is Unaccounted`, async ({ H1, S, ana, at }) => {
    await at('05:50')
    await H1.clock(ana, 'in', fix)
    await at('14:00')
    await S.startCallOut()

    expect(await geoStatusesOn(H1)).toEqual([geoStatus])
    expect(await namesOn(S)).toEqual({ unaccounted: ['Ana Ruvo'] })
  })
}

scenario('an In that the server overturns is rejected, and is Unaccounted', async ({ H1, S, ana, at, query }) => {
  loseSignal(H1)
  await query(sql`update sites set tolerance_m = 0`)
  await at('05:50')
  await H1.clock(ana, 'in', { lat: -26.1999, lng: 27.405, accuracyM: 8 })
  expect(await geoStatusesOn(H1)).toEqual(['accepted'])

  regainSignal(H1)
  await at('14:00')
  await S.startCallOut()

  expect(await geoStatusesOn(H1)).toEqual(['rejected'])
  expect(await namesOn(S)).toEqual({ unaccounted: ['Ana Ruvo'] })
})

scenario("an In that is refused with a 4xx is still on that handset's roll", async ({ H1, ana, at }) => {
  await at('05:50')
  await H1.clock(ana, 'in', { lat: -26.205, lng: 27.405, accuracyM: -1 })
  await at('14:00')

  expect(await H1.select(selectQueue)).toMatchObject([{ state: 'failed' }])
  expect(await namesOn(H1)).toEqual({ inside: ['Ana Ruvo'] })
})

scenario('a name picked for a face that is not recognised is Unaccounted, with no punch', async ({ H1, S, ana, at, stored }) => {
  await at('05:50')
  await H1.see(ana, 'in', 'notRecognised')
  await at('14:00')
  await S.startCallOut()

  expect(await stored('punches')).toEqual([])
  expect(await namesOn(S)).toEqual({ unaccounted: ['Ana Ruvo'] })
})

scenario('In, Out and In within 2 minutes makes no third punch, and is Unaccounted', async ({ H1, S, ana, at, stored }) => {
  await at('05:50:00')
  await H1.clock(ana, 'in')
  await at('05:50:30')
  await H1.clock(ana, 'out')
  await at('05:51:40')
  const { punch } = await H1.clock(ana, 'in')
  await at('14:00')
  await S.startCallOut()

  expect(punch).toBeNull()
  expect(await stored('punches')).toHaveLength(2)
  expect(await rowsOn(S)).toMatchObject([{ list: 'unaccounted', name: 'Ana Ruvo', reason: 'alreadyClocked' }])
})

scenario('an Out with no In, if not switched to In, is flagged and Unaccounted', async ({ H1, S, ana, at, stored }) => {
  await at('05:50')
  expect(await H1.offersSwitchToIn(ana)).toBe(true)
  await H1.clock(ana, 'out')
  await at('14:00')
  await S.startCallOut()

  expect(await stored('punches')).toMatchObject([{ direction: 'out', withoutOpenIn: true }])
  expect(await namesOn(S)).toEqual({ unaccounted: ['Ana Ruvo'] })
})

scenario('going back in with the direction still on Out is Unaccounted, and one mark-out settles it', async ({ H1, S, ana, at }) => {
  await at('05:50')
  await H1.clock(ana, 'in')
  await at('10:00')
  await H1.clock(ana, 'out')
  await at('10:30')
  await H1.clock(ana, 'out')
  await at('14:00')
  const callOut = await S.startCallOut()
  expect(await namesOn(S)).toEqual({ unaccounted: ['Ana Ruvo'] })

  await S.markOut(callOut, ana)

  expect(await namesOn(S)).toEqual({ confirmedOut: ['Ana Ruvo'] })
})

scenario('an Out with no fix is Inside until the supervisor takes "Seen coming out"', async ({ H1, S, ana, at }) => {
  await at('05:50')
  await H1.clock(ana, 'in')
  await at('13:40')
  const outcome = await H1.clock(ana, 'out', NO_FIX)
  await at('13:41')
  expect(await namesOn(S)).toEqual({ inside: ['Ana Ruvo'] })
  expect(await H1.offersSeenOut(outcome)).toBe(true)

  await H1.see(ana, 'out', 'outRefused')
  await at('14:00')
  await S.startCallOut()

  expect(await namesOn(S)).toEqual({})
})

scenario("Monday's In with no Out is Inside on Wednesday, and overdue", async ({ H1, S, ana, at, timeline }) => {
  await at('05:50')
  await H1.clock(ana, 'in')
  await at('14:00', { daysLater: 2 })
  await S.startCallOut()

  const [row] = await rowsOn(S)
  expect(row).toMatchObject({ list: 'inside', name: 'Ana Ruvo' })
  expect(isOverdue(row, timeline.now())).toBe(true)
})

scenario('an Out on a clock put 10 minutes ahead does not close the In that followed it', async ({ H1, H2, S, ana, at }) => {
  await at('05:50')
  await H1.clock(ana, 'in')
  loseSignal(H1)
  H1.world.clockErrorMs = 10 * MINUTE
  await at('10:00')
  await H1.clock(ana, 'out')
  await at('10:04')
  await H2.clock(ana, 'in')
  await at('11:00')
  regainSignal(H1)
  await at('14:00')
  await S.startCallOut()

  expect(await namesOn(S)).toEqual({ unaccounted: ['Ana Ruvo'] })
})

scenario('a visitor who is taken underground is Unaccounted, by name', async ({ H1, S, startGate, at }) => {
  const gate = await startGate()
  await at('10:45')
  const visitor = await gate.signVisitorIn('Vera Lund')
  await at('11:00')
  await H1.see(visitor, 'in', 'visitor')
  await at('14:00')
  await S.startCallOut()

  expect(await namesOn(S)).toEqual({ unaccounted: ['Vera Lund'] })
})

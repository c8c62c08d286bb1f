import { randomUUID } from 'node:crypto'
import { after, beforeEach, describe, it } from 'node:test'
import { expect } from 'expect'

import { at, follow, followFromNow, recordsFor, store } from '../../test/support/apiRecords.mjs'
import { startTestServer } from '../../test/support/testServer.mjs'

const { mine, signIn, stop } = await startTestServer()
after(stop)

const supervisor = await signIn(mine.accounts.supervisor)
const otherSupervisor = await signIn(mine.accounts.otherSupervisor)
const superintendent = await signIn(mine.accounts.superintendentA)

let tunnel, make
async function moveToANewTunnel () {
  tunnel = await mine.addTunnel()
  make = recordsFor(mine, { tunnel })
}
beforeEach(moveToANewTunnel)

const clear = (particulars) =>
  store(superintendent, 'call-outs', make.callOut({ state: 'cleared', clearedAt: at('14:25'), ...particulars }))
const clockIn = (time, { id } = mine.ana) => store(supervisor, 'punches', make.punch({ at: at(time), employeeId: id }))

const isContested = async ({ id }) => (await superintendent.get(`/call-outs/${id}/roll`)).body.callOut.contested
const readAlarms = async () =>
  (await follow(otherSupervisor)()).recordsAt('alarms').filter(({ tunnelId }) => tunnelId === tunnel.id)
const alarms = async () =>
  (await readAlarms()).map(({ kind, people }) => `${kind}: ${people.map(({ name }) => name)}`).sort()

describe('a clear at 14:25', () => {
  it('is kept and contested, with an alarm, when an In of 14:12 arrives later', async () => {
    const callOut = await clear()
    await clockIn('14:12')

    expect(await store(superintendent, 'call-outs', callOut)).toMatchObject({ state: 'cleared', contested: true })
    expect(await alarms()).toEqual(['contested: Ana Ruvo'])
  })

  it('is answered as contested when the server already knew of people inside', async () => {
    await Promise.all([clockIn('05:50'), clockIn('14:12', mine.ben)])

    expect(await clear()).toMatchObject({ state: 'cleared', contested: true })
    expect(await alarms()).toEqual(['contested: Ana Ruvo,Ben Okoro'])
  })

  it('is contested by someone who was only seen going in', async () => {
    const callOut = await clear()
    await store(supervisor, 'sightings', make.sighting())

    expect(await isContested(callOut)).toBe(true)
  })

  it('is contested only once a mark-out that it relied on is undone', async () => {
    await clockIn('05:50')
    const { id } = await store(superintendent, 'call-outs', make.callOut())
    const marked = await store(supervisor, 'roll-entries', make.rollEntry({ callOutId: id }))
    expect((await clear({ id })).contested).toBe(false)

    await store(supervisor, 'roll-entries', { ...marked, undoneAt: at('14:20') })
    expect(await isContested({ id })).toBe(true)
  })

  it('is contested by someone who went back in, after their mark-out, past a handset left on Out', async () => {
    await clockIn('05:50')
    const { id } = await store(superintendent, 'call-outs', make.callOut())
    await store(supervisor, 'roll-entries', make.rollEntry({ callOutId: id }))
    await store(supervisor, 'punches', make.punch({ direction: 'out', at: at('14:15'), withoutOpenIn: true, closes: [] }))

    expect((await clear({ id })).contested).toBe(true)
  })

  it('is contested though the tunnel has been reopened since', async () => {
    const callOut = await clear({ reopenedAt: at('15:00') })
    await clockIn('14:12')

    expect(await isContested(callOut)).toBe(true)
  })

  it('is contested whichever wins a race with the In', async () => {
    for (let race = 0; race < 5; race++) {
      await moveToANewTunnel()
      await Promise.all([clear(), clockIn('14:12')])

      expect(await alarms()).toEqual(['contested: Ana Ruvo'])
    }
  })

  it('raises one alarm for each new name, and none for a copy', async () => {
    await clear()
    await store(supervisor, 'punches', await clockIn('14:12'))
    await clockIn('14:13', mine.ben)

    expect(await alarms()).toEqual(['contested: Ana Ruvo', 'contested: Ben Okoro'])
  })
})

describe('an In from a handset whose clock was reset to the year 2000 since its last report', () => {
  async function clockInAfterReset () {
    const handset = await signIn(mine.accounts.supervisor)
    await handset.get('/changes?pending=0')
    await store(handset, 'punches', make.punch({ at: '2000-01-01T00:05:00Z', timeInDoubt: true }))
  }

  it('does not contest the blasts that were over by then', async () => {
    await clear({ reopenedAt: at('15:00') })
    await clockInAfterReset()

    expect(await alarms()).toEqual([])
  })

  it('raises an alarm in a tunnel that is still closed', async () => {
    await clear()
    await clockInAfterReset()

    expect(await alarms()).toEqual(['contested: Ana Ruvo'])
  })
})

describe('a tunnel that was closed at 14:25', () => {
  it('raises an alarm for the first In', async () => {
    await clear()
    await clockIn('14:28')
    await clockIn('14:29', mine.ben)

    expect(await alarms()).toEqual(['enteredClosed: Ana Ruvo'])
  })

  it('raises one for the first In though a suspect Out has raised one already', async () => {
    await clear()
    await store(supervisor, 'punches', make.punch({ direction: 'out', at: at('14:40') }))
    await clockIn('14:50', mine.ben)

    expect(await alarms()).toEqual(['enteredClosed: Ana Ruvo', 'enteredClosed: Ben Okoro'])
  })

  it('raises it also when the In arrives before the clear', async () => {
    await clockIn('14:28')
    await clear()

    expect(await alarms()).toEqual(['enteredClosed: Ana Ruvo'])
  })

  it('raises none once it is reopened', async () => {
    await clear({ reopenedAt: at('15:00') })
    await clockIn('15:10')

    expect(await alarms()).toEqual([])
  })
})

describe('a cancellation', () => {
  it('is not a clear, and raises no alarm', async () => {
    await Promise.all([clockIn('05:50'), clockIn('14:28', mine.ben)])
    await store(superintendent, 'call-outs', make.callOut({ state: 'cancelled', cancelledAt: at('14:25') }))

    expect(await alarms()).toEqual([])
  })
})

describe('an alarm', () => {
  it('tells the other handsets who acknowledged it first', async () => {
    await Promise.all([clear(), clockIn('14:12')])
    const [{ id }] = await readAlarms()
    const readOn = await followFromNow(otherSupervisor)
    for (const session of [supervisor, superintendent]) await store(session, 'alarms', { id, acknowledgedAt: at('14:55') })

    expect((await readOn()).recordsAt('alarms')).toMatchObject([{ id, acknowledgedBy: supervisor.account.id }])
  })

  it('cannot be raised by a handset', async () => {
    const alarm = { id: randomUUID(), tunnelId: tunnel.id, kind: 'contested', acknowledgedAt: at('14:55') }

    expect((await supervisor.post('/alarms', alarm)).status).toBe(422)
  })
})

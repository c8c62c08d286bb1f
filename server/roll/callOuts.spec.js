import { after, beforeEach, describe, it } from 'node:test'
import { expect } from 'expect'

import { at, recordsFor, store } from '../../test/support/apiRecords.mjs'
import { startTestServer } from '../../test/support/testServer.mjs'

const { mine, signIn, stop } = await startTestServer()
after(stop)

const superintendent = await signIn(mine.accounts.superintendentA)
const spare = await signIn(mine.accounts.superintendentA)

let make
beforeEach(async () => { make = recordsFor(mine, { tunnel: await mine.addTunnel() }) })

const startedAt = (time) => make.callOut({ startedAt: at(time) })
const cleared = (callOut, time) => ({ ...callOut, state: 'cleared', clearedAt: at(time) })
const cancelled = (callOut, time) => ({ ...callOut, state: 'cancelled', cancelledAt: at(time) })

const send = (callOut, session = superintendent) => store(session, 'call-outs', callOut)
const meantBy = async ({ id }) => (await superintendent.get(`/call-outs/${id}/roll`)).body.callOut

describe('a call-out', () => {
  it('is cleared and then reopened by the tunnel\'s superintendent', async () => {
    const clear = await send(cleared(await send(startedAt('14:00')), '14:25'))
    const { id } = superintendent.account

    expect(await send({ ...clear, reopenedAt: at('15:00') }))
      .toMatchObject({ state: 'cleared', clearedBy: id, reopenedAt: at('15:00'), reopenedBy: id, contested: false })
  })

  for (const role of ['superintendentB', 'supervisor']) {
    it(`cannot be cleared, cancelled or reopened by ${role}`, async () => {
      const other = await signIn(mine.accounts[role])
      const statusOf = async (callOut) => (await other.post('/call-outs', callOut)).status
      const open = await send(startedAt('14:00'))

      expect(await statusOf(cleared(open, '14:25'))).toBe(403)
      expect(await statusOf(cancelled(open, '14:25'))).toBe(403)
      expect(await statusOf({ ...await send(cleared(open, '14:25')), reopenedAt: at('15:00') })).toBe(403)
    })
  }

  it('keeps the silent handsets that its confirmation showed', async () => {
    const silentHandsets = [{ name: 'H2', lastUserName: 'Lena Kruger', lastHeardAt: at('05:40'), pending: null }]
    const clear = await send({ ...cleared(await send(startedAt('14:00')), '14:25'), silentHandsets })

    expect((await meantBy(clear)).silentHandsets).toEqual(silentHandsets)
  })

  it('stays cleared when its start arrives after its clear', async () => {
    const callOut = startedAt('14:00')
    await send(cleared(callOut, '14:25'))

    expect((await send(callOut)).state).toBe('cleared')
  })

  it('cannot be cleared once it is cancelled', async () => {
    const callOut = startedAt('14:00')
    await send(cancelled(callOut, '14:10'))

    expect(await superintendent.post('/call-outs', cleared(callOut, '14:25')))
      .toMatchObject({ status: 409, body: { code: 'tooLate' } })
  })

  it('cannot be reopened before it is cleared', async () => {
    const open = await send(startedAt('14:00'))

    expect((await superintendent.post('/call-outs', { ...open, reopenedAt: at('15:00') })).status).toBe(409)
  })
})

describe('two call-outs that two handsets started offline', () => {
  let first, second
  beforeEach(async () => {
    first = startedAt('14:02')
    second = startedAt('14:00')
    await send(first)
    await send(second, spare)
  })

  it('are one under either id, with the earlier start', async () => {
    const one = { id: first.id, startedAt: at('14:00') }

    expect([await meantBy(first), await meantBy(second)]).toMatchObject([one, one])
  })

  it('may each be sent again as they were first sent', async () => {
    expect([await send(first), await send(second, spare)]).toMatchObject([{ mergedInto: null }, { mergedInto: first.id }])
  })

  it('are both cleared by a clear of either', async () => {
    await send(cleared(second, '14:25'), spare)

    expect(await send(first)).toMatchObject({ state: 'cleared', clearedAt: at('14:25') })
  })

  it('may be cleared under the id of a third, with the start that all have come to share', async () => {
    const third = startedAt('14:04')
    await send(third)
    await send(cleared({ ...third, startedAt: at('14:00') }, '14:25'))

    expect((await meantBy(first)).state).toBe('cleared')
  })

  it('keep both clears, if each handset also cleared offline', async () => {
    await send(cleared(first, '14:25'))
    await send(cleared(second, '14:27'), spare)

    expect([await meantBy(first), await meantBy(second)])
      .toMatchObject([{ clearedAt: at('14:25') }, { clearedAt: at('14:27') }])
  })

  it('close the tunnel, if one handset cancelled and the other cleared', async () => {
    await send(cancelled(first, '14:10'))

    expect(await send(cleared(second, '14:25'), spare)).toMatchObject({ state: 'cleared', reopenedAt: null })
  })

  it('need one reopening, though the second clear arrives after it', async () => {
    await send({ ...cleared(first, '14:25'), reopenedAt: at('15:00') })

    expect((await send(cleared(second, '14:27'), spare)).reopenedAt).toBe(at('15:00'))
  })
})

describe('call-outs that race', () => {
  it('all merge into the one that was stored first', async () => {
    const inABatch = async (time) =>
      (await spare.post('/batch', { items: [{ route: 'call-outs', record: startedAt(time) }] })).body.results[0].body
    const answers = await Promise.all(['14:05', '14:04', '14:03', '14:02', '14:01', '14:00'].map(inABatch))

    expect(new Set(answers.map(({ id, mergedInto }) => mergedInto ?? id)).size).toBe(1)
  })
})

describe('a call-out of 22:00 stays open, with its own start,', () => {
  const STILL_OPEN = { state: 'open', startedAt: at('22:00') }

  it('when the start and then the clear of the afternoon arrive after it', async () => {
    const night = await send(startedAt('22:00'), spare)
    await send(cleared(await send(startedAt('14:00')), '14:25'))

    expect(await meantBy(night)).toMatchObject(STILL_OPEN)
  })

  it('when it had merged into the afternoon\'s, whose clear then arrives', async () => {
    const afternoon = await send(startedAt('14:00'))
    const night = await send(startedAt('22:00'), spare)
    await send(cleared(afternoon, '14:25'))

    expect(await meantBy(night)).toMatchObject({ ...STILL_OPEN, id: night.id })
  })

  it('when the afternoon\'s arrives cancelled, and does not say when', async () => {
    const night = await send(startedAt('22:00'), spare)
    await send({ ...startedAt('14:00'), state: 'cancelled' })

    expect(await meantBy(night)).toMatchObject(STILL_OPEN)
  })
})

describe('a cancellation with no date', () => {
  it('ends the call-out that had merged with it', async () => {
    const [first, second] = [await send(startedAt('14:00')), await send(startedAt('14:01'), spare)]
    await send({ ...first, state: 'cancelled' })

    expect((await meantBy(second)).state).toBe('cancelled')
  })

  it('does not end one that arrives later', async () => {
    const [first] = [await send(startedAt('14:00')), await send(startedAt('14:01'), spare)]
    await send({ ...first, state: 'cancelled' })

    expect((await send(startedAt('22:00'), spare)).state).toBe('open')
  })
})

it('a reopening that is dated a little ahead does not lift the next clear', async () => {
  const inSeconds = (seconds) => new Date(Date.now() + seconds * 1000).toISOString()
  await send({ ...cleared(startedAt('14:00'), '14:25'), reopenedAt: inSeconds(50) })

  const next = await send(make.callOut({ startedAt: inSeconds(1), state: 'cleared', clearedAt: inSeconds(2) }))

  expect(next.reopenedAt).toBeNull()
})

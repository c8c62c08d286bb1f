import fc from 'fast-check'

import { SEEDED, shuffled, sometimes } from './__fixtures__/anyRecords.js'
import { at, callOutAt, cancelled, cleared, reopened } from './__fixtures__/shift.js'
import { findCallOut, keepsTunnelClosed, mergeCallOuts } from './callOuts.js'

const meantBy = (id, callOuts) => findCallOut(mergeCallOuts(callOuts), id)
const isClosed = (callOuts) => mergeCallOuts(callOuts).some(keepsTunnelClosed)

describe('two open call-outs of one tunnel', () => {
  const both = [callOutAt('14:02', { receivedAt: at('14:02') }), callOutAt('14:00', { receivedAt: at('14:10') })]

  it.each(['14:00', '14:02'])('are one, the first to arrive, with the earlier start (asked for by %s)', (id) => {
    expect(meantBy(id, both)).toMatchObject({ id: '14:02', ids: ['14:02', '14:00'], startedAt: at('14:00') })
  })

  it('part again if one turns out to have been cleared before the other began', () => {
    const [night, afternoon] = mergeCallOuts([callOutAt('22:00', { receivedAt: at('22:00') }), callOutAt('14:00')])

    expect(meantBy('22:00', [night, { ...afternoon, ...cleared('14:25') }]))
      .toMatchObject({ state: 'open', ids: ['22:00'], startedAt: at('22:00') })
  })
})

describe.each([['a clear', cleared, 'cleared'], ['a cancellation', cancelled, 'cancelled']])('%s', (_, ended, state) => {
  const first = callOutAt('14:00', ended('14:25'))

  it('ends a call-out that was started before it', () => {
    expect(meantBy('14:02', [first, callOutAt('14:02')])).toMatchObject({ state, ids: ['14:00', '14:02'] })
  })

  it('leaves open a call-out that was started after it', () => {
    expect(meantBy('22:00', [first, callOutAt('22:00')]).state).toBe('open')
  })

  it('leaves open a call-out whose start is in doubt', () => {
    expect(meantBy('14:02', [first, callOutAt('14:02', { timeInDoubt: true })]).state).toBe('open')
  })

  it('ends no other call-out when its own time is in doubt', () => {
    expect(meantBy('14:02', [{ ...first, timeInDoubt: true }, callOutAt('14:02')]).state).toBe('open')
  })
})

describe('a tunnel', () => {
  const reopenedAt1500 = callOutAt('14:00', { ...cleared('14:25'), ...reopened('15:00') })

  it('is closed by a clear', () => {
    expect(isClosed([callOutAt('14:00', cleared('14:25'))])).toBe(true)
  })

  it('is not closed by a cancellation', () => {
    expect(isClosed([callOutAt('14:00', cancelled('14:25'))])).toBe(false)
  })

  it('is opened by one reopening, though two handsets had each cleared it', () => {
    expect(isClosed([reopenedAt1500, callOutAt('14:02', cleared('14:27'))])).toBe(false)
  })

  it('stays closed by a clear that came after the reopening', () => {
    expect(isClosed([reopenedAt1500, callOutAt('22:00', cleared('22:20'))])).toBe(true)
  })

  it('stays closed by a clear that may have come after the reopening', () => {
    expect(isClosed([reopenedAt1500, callOutAt('14:02', { ...cleared('14:27'), timeInDoubt: true })])).toBe(true)
  })
})

describe('merging any call-outs', () => {
  const when = fc.constantFrom('14:00', '14:10', '14:20', '14:30', '14:40')
  const ending = fc.oneof(
    fc.constant({}),
    when.map(cleared),
    when.map(cancelled),
    fc.tuple(when, when).map(([clear, reopening]) => ({ ...cleared(clear), ...reopened(reopening) }))
  )
  const anyCallOuts = fc.array(fc.tuple(when, ending, fc.option(when.map(at)), sometimes), { maxLength: 6 })
    .map((all) => all.map(([start, end, receivedAt, timeInDoubt], id) =>
      callOutAt(start, { id: `call-out ${id}`, ...end, receivedAt, timeInDoubt })))

  it('changes nothing the second time', () => {
    const inIdOrder = (callOuts) => [...callOuts].sort((a, b) => a.id.localeCompare(b.id))

    fc.assert(fc.property(anyCallOuts.map(mergeCallOuts), (merged) => {
      expect(inIdOrder(mergeCallOuts(merged))).toEqual(inIdOrder(merged))
    }), SEEDED)
  })

  it('gives the same in whatever order they come', () => {
    const twoOrders = anyCallOuts.chain((callOuts) => fc.tuple(fc.constant(callOuts), shuffled(callOuts)))

    fc.assert(fc.property(twoOrders, ([callOuts, reordered]) => {
      expect(mergeCallOuts(reordered)).toEqual(mergeCallOuts(callOuts))
    }), SEEDED)
  })

  it('leaves one open at most', () => {
    fc.assert(fc.property(anyCallOuts.map(mergeCallOuts), (merged) => {
      expect(merged.filter(({ state, mergedInto }) => state === 'open' && !mergedInto).length).toBeLessThanOrEqual(1)
    }), SEEDED)
  })

  it('keeps every clear that was made', () => {
    fc.assert(fc.property(anyCallOuts, (callOuts) => {
      const clears = callOuts.filter(({ clearedAt }) => clearedAt)

      expect(clears.map(({ id }) => meantBy(id, callOuts).clearedAt)).toEqual(clears.map(({ clearedAt }) => clearedAt))
    }), SEEDED)
  })
})

import fc from 'fast-check'

import { applyPost, contradictedFields } from './acts.js'
import { at, callOutAt, cancelled, cleared, reopened } from './roll/__fixtures__/shift.js'

const callOut = callOutAt('14:00')
const visit = { name: 'Vera Lund', inAt: at('09:00'), expectedOutAt: at('10:00') }
const signedOut = (when, by) => ({ outAt: at(when), signedOutBy: by })

describe('copies of one record', () => {
  const DOUBTED = { timeInDoubt: true }
  const extended = (when) => ({ expectedOutAt: at(when), extendedBy: `officer of ${when}` })

  it.each([
    ['punches', [{ direction: 'in', at: at('05:50') }, DOUBTED]],
    ['roll-entries', [{ outAt: at('14:05') }, DOUBTED, { undoneAt: at('14:06'), undoneBy: 'Sipho' }]],
    ['call-outs', [callOut, cleared('14:25'), DOUBTED, reopened('15:00')]],
    ['call-outs', [callOut, cancelled('14:25')]],
    ['visits', [visit, extended('11:00'), extended('12:00'), signedOut('11:30', 'Gift')]],
    ['leave-requests', [{ status: 'pending' }, { status: 'withdrawn', withdrawnAt: at('08:00'), withdrawnBy: 'Eli' }]]
  ])('at %s end as its last state, in any order and however often each comes', (route, changes) => {
    const states = changes.map((_, index) => Object.assign({}, ...changes.slice(0, index + 1)))
    const anyCopies = fc.array(fc.constantFrom(...states), { maxLength: 4 })

    fc.assert(fc.property(anyCopies, anyCopies, (before, after) => {
      const stored = [...before, states.at(-1), ...after].reduce((held, posted) => {
        const { record, blocked } = applyPost(route, held, posted)
        expect([...blocked, ...contradictedFields(route, held, posted)]).toEqual([])
        return record
      })

      expect(stored).toEqual(states.at(-1))
    }), { seed: 2027 })
  })
})

describe('a later post', () => {
  const blockedActs = (...post) => applyPost(...post).blocked.map(({ name }) => name)

  it('contradicts the record in each stated field that it changes', () => {
    const punch = { employeeId: 'ana', direction: 'in', at: at('05:50') }

    const posted = { ...punch, direction: 'out', at: at('05:51') }
    expect(contradictedFields('punches', punch, posted)).toEqual(['direction', 'at'])
  })

  it('contradicts nothing by leaving a field out', () => {
    expect(contradictedFields('visits', { ...visit, vehicle: 'JK 42 GP' }, visit)).toEqual([])
  })

  it('cannot move a clear to another time', () => {
    const clearedAt = (when) => ({ ...callOut, ...cleared(when) })

    expect(contradictedFields('call-outs', clearedAt('14:25'), clearedAt('14:30'))).toEqual(['clearedAt'])
  })

  it('leaves the first sign-out of a visitor standing', () => {
    const held = { ...visit, ...signedOut('11:30', 'Gift') }

    expect(applyPost('visits', held, { ...visit, ...signedOut('11:00', 'Naledi') }).record).toEqual(held)
  })

  it('is too late to withdraw leave that was decided', () => {
    expect(blockedActs('leave-requests', { status: 'approved' }, { status: 'withdrawn' })).toEqual(['withdraw'])
  })

  it('is too late to cancel a call-out that was cleared', () => {
    expect(blockedActs('call-outs', { ...callOut, ...cleared('14:25') }, { ...callOut, ...cancelled('14:30') }))
      .toEqual(['cancel'])
  })

  it('may clear a call-out that was only cancelled along with another', () => {
    const held = { ...callOut, ...cancelled('14:10'), endedWith: 'another' }

    expect(applyPost('call-outs', held, { ...callOut, ...cleared('14:25') }).record)
      .toMatchObject({ ...cleared('14:25'), cancelledAt: null, endedWith: null })
  })
})

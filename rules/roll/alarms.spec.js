import {
  ana, at, callOutAt, cleared, having, markOut, punchIn, punchOut, reopened, seenGoingIn, visitor
} from './__fixtures__/shift.js'
import { enteredWhileClosed, insideAtClear } from './alarms.js'
import { personIdOf } from './movements.js'

const clear = callOutAt('14:00', cleared('14:25'))

describe('who was inside at a clear of 14:25', () => {
  const names = (records) => insideAtClear(clear, records).map(personIdOf)

  it('includes someone whose In of 14:12 arrived at 14:50', () => {
    expect(names([punchIn(ana, '14:12', { receivedAt: at('14:50') })])).toEqual(['Ana Ruvo'])
  })

  it('includes someone who has come out since', () => {
    expect(names([punchIn(ana, '14:12'), punchOut(ana, '14:40')])).toEqual(['Ana Ruvo'])
  })

  it('includes someone who was only unaccounted for', () => {
    expect(names([seenGoingIn(visitor, '11:00')])).toEqual(['Vera Lund'])
  })

  it('includes someone whose In had arrived by then, though a fast clock dated it later', () => {
    expect(names([punchIn(ana, '15:12', { receivedAt: at('14:12'), timeInDoubt: true })])).toEqual(['Ana Ruvo'])
  })

  it('leaves out someone who was marked out in time', () => {
    const entry = punchIn(ana, '14:24:30')

    expect(names([entry, markOut(ana, '14:25', having(entry))])).toEqual([])
  })

  it('leaves out someone who went in afterwards', () => {
    expect(names([punchIn(ana, '14:28')])).toEqual([])
  })
})

describe('who entered a tunnel that was closed at 14:25', () => {
  const names = (records, callOut = clear) => enteredWhileClosed(callOut, records).map(personIdOf)

  it('includes someone who clocked In at 14:28, even once they are out again', () => {
    expect(names([punchIn(ana, '14:28'), punchOut(ana, '14:35')])).toEqual(['Ana Ruvo'])
  })

  it('leaves out someone who was marked out and then clocked Out', () => {
    expect(names([punchIn(ana, '05:50'), markOut(ana, '14:05'), punchOut(ana, '14:30')])).toEqual([])
  })

  it('leaves out someone who went in after it was reopened', () => {
    expect(names([punchIn(ana, '15:10')], { ...clear, ...reopened('15:00') })).toEqual([])
  })
})

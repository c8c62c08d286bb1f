import fc from 'fast-check'

import {
  anyRecords, anyRecordsWithRightClocks, anyRecordsWithWrongClocksNoticed, hour, SEEDED
} from './__fixtures__/anyRecords.js'
import {
  ana, at, markOut, NOT_SYNCED, ON_H2, punchIn, punchOut, seenComingOut, seenGoingIn, signOutAtGate, timeAt, TUNNEL, visitor
} from './__fixtures__/shift.js'
import { personIdOf, timeOfRecord } from './movements.js'
import { standingsIn } from './roll.js'
import { LONGEST_SHIFT_MS } from './standing.js'
import { canLeaveOut, finishedTrips } from './trips.js'

const idsOf = (records) => records.map(({ record }) => record.id)
const finishedByTuesday = (records) => finishedTrips(TUNNEL, records, timeAt('Tue 00:00'))

describe('a trip underground', () => {
  it('is finished once its entry is closed', () => {
    const records = [punchIn(ana, 'Mon 05:50'), punchOut(ana, 'Mon 14:00')]

    expect(finishedByTuesday(records)).toEqual([{ ids: idsOf(records), endTime: timeAt('Mon 14:00') }])
  })

  it('is finished by a visitor\'s sign-out at the gate', () => {
    const records = [seenGoingIn(visitor, 'Mon 11:00'), signOutAtGate(visitor, 'Mon 13:00')]

    expect(finishedByTuesday(records)).toMatchObject([{ ids: idsOf(records) }])
  })

  it('takes in the Out that follows a mark-out, which alone would look suspect', () => {
    const records = [punchIn(ana, 'Mon 05:50'), markOut(ana, 'Mon 14:05'), punchOut(ana, 'Mon 14:30')]

    expect(finishedByTuesday(records)).toMatchObject([{ ids: idsOf(records) }])
  })

  it('is never finished by age', () => {
    expect(finishedByTuesday([punchIn(ana, 'Mon 05:50')])).toEqual([])
  })

  it('is not finished by a mark-out that was undone', () => {
    const entry = punchIn(ana, 'Mon 05:50')
    const undone = markOut(ana, 'Mon 14:05', { undoneAt: at('Mon 14:06') })

    expect(finishedByTuesday([entry, undone])).toMatchObject([{ ids: idsOf([undone]) }])
  })

  it('is not finished while part of it has not reached the server', () => {
    expect(finishedByTuesday([punchIn(ana, 'Mon 05:50'), punchOut(ana, 'Mon 14:00', NOT_SYNCED)])).toEqual([])
  })

  it('is not finished if it ended too recently', () => {
    expect(finishedByTuesday([punchIn(ana, 'Mon 21:50'), punchOut(ana, 'Tue 06:10')])).toEqual([])
  })
})

describe('dropping the finished trips of any records', () => {
  const anyLine = fc.integer({ min: 0, max: 100 }).map(hour)

  const whoIsListed = (records) => Object.fromEntries(standingsIn(TUNNEL, records)
    .filter(({ list }) => list)
    .map(({ personId, list }) => [personId, list]))

  function without (records, trips) {
    const dropped = trips.flatMap(({ ids }) => ids)
    return records.filter(({ record }) => !dropped.includes(record.id))
  }

  it('never changes the roll', () => {
    fc.assert(fc.property(anyRecords, anyLine, (records, line) => {
      expect(whoIsListed(without(records, finishedTrips(TUNNEL, records, line)))).toEqual(whoIsListed(records))
    }), SEEDED)
  })

  it('never changes the roll once newer records have come', () => {
    fc.assert(fc.property(anyRecords, fc.nat(15), (records, heldCount) => {
      const line = Math.min(...records.slice(heldCount).map(({ record }) => timeOfRecord(record))) - LONGEST_SHIFT_MS
      const trips = finishedTrips(TUNNEL, records.slice(0, heldCount), line)

      expect(whoIsListed(without(records, trips))).toEqual(whoIsListed(records))
    }), SEEDED)
  })

  describe('when others come late, and the trips from a shift before them are brought back', () => {
    const withSomeLate = (any) => any.chain((records) => fc.tuple(fc.constant(records), fc.subarray(records)))

    function heldAfter (records, late) {
      const broughtBackSince = Math.min(...late.map(({ record }) => timeOfRecord(record))) - LONGEST_SHIFT_MS
      const trips = finishedTrips(TUNNEL, records.filter((item) => !late.includes(item)), Infinity)
      return without(records, trips.filter(({ endTime }) => endTime < broughtBackSince))
    }

    it('never changes the roll while the clocks are right', () => {
      fc.assert(fc.property(withSomeLate(anyRecordsWithRightClocks), ([records, late]) => {
        expect(whoIsListed(heldAfter(records, late))).toEqual(whoIsListed(records))
      }), SEEDED)
    })

    it('never loses someone who was last recorded going in, though clocks are most of a day wrong', () => {
      fc.assert(fc.property(withSomeLate(anyRecordsWithWrongClocksNoticed), ([records, late]) => {
        const lastDirections = new Map(records.map(({ record }) => [personIdOf(record), record.direction]))
        const underground = [...lastDirections.keys()].filter((personId) => lastDirections.get(personId) === 'in')

        expect(Object.keys(whoIsListed(heldAfter(records, late)))).toEqual(expect.arrayContaining(underground))
      }), SEEDED)
    })
  })
})

describe('a finished trip between two others', () => {
  function canLeaveOutSecondAfter (first) {
    const records = [
      first,
      punchIn(ana, 'Mon 06:00'), punchOut(ana, 'Mon 14:00'),
      punchIn(ana, 'Tue 06:00', ON_H2), punchOut(ana, 'Tue 14:00', ON_H2)
    ]
    return canLeaveOut(TUNNEL, records, [finishedTrips(TUNNEL, records, Infinity)[1]])
  }

  it('can be left out', () => {
    expect(canLeaveOutSecondAfter(seenComingOut(ana, 'Mon 02:00'))).toBe(true)
  })

  it('cannot be left out when it is all that shows an earlier record to be wrongly dated', () => {
    expect(canLeaveOutSecondAfter(seenComingOut(ana, 'Tue 10:00'))).toBe(false)
  })
})

import fc from 'fast-check'

import { anyRecords, SEEDED, shuffled } from './__fixtures__/anyRecords.js'
import {
  ana, at, ben, callOutAt, having, markOut, namesOn, NOT_SYNCED, ON_H2, punchIn, punchOut, rollFrom, scanOf,
  seenGoingIn, signOutAtGate, timeAt, visitor
} from './__fixtures__/shift.js'
import { personIdOf } from './movements.js'
import { isOverdue } from './roll.js'

describe('a row', () => {
  it('says why it is there, since when, and who recorded it', () => {
    const punch = punchIn(ana, '05:50', { geoStatus: 'noFix' })

    expect(rollFrom([punch]).unaccounted).toEqual([
      { employeeId: 'Ana Ruvo', reason: 'noFix', since: at('05:50'), recordedBy: 'Sipho', recordId: punch.record.id }
    ])
  })

  it('is overdue on Wednesday for someone who went in on Monday', () => {
    const [row] = rollFrom([punchIn(ana, 'Mon 05:50')]).inside

    expect(isOverdue(row, timeAt('14:00'))).toBe(true)
  })

  it('is not overdue during the shift', () => {
    const [row] = rollFrom([punchIn(ana, '05:50')]).inside

    expect(isOverdue(row, timeAt('14:00'))).toBe(false)
  })
})

describe('during a call-out', () => {
  it('confirms out someone who is marked out, and nobody else', () => {
    const records = [punchIn(ana, '05:50'), punchIn(ben, '05:51'), markOut(ana, '14:05')]

    expect(namesOn(records)).toEqual({ inside: ['Ben Okoro'], confirmedOut: ['Ana Ruvo'] })
  })

  it('confirms out someone who clocks Out', () => {
    expect(namesOn([punchIn(ana, '05:50'), punchOut(ana, '14:03')])).toEqual({ confirmedOut: ['Ana Ruvo'] })
  })

  it('confirms out someone whose mark-out a slow clock dated before the call-out', () => {
    const entry = punchIn(ana, '05:50')

    expect(namesOn([entry, markOut(ana, '13:55', having(entry))])).toEqual({ confirmedOut: ['Ana Ruvo'] })
  })

  it('adds someone whose In had waited on another handset', () => {
    const records = [punchIn(ana, '13:50', { ...ON_H2, receivedAt: at('14:07') })]

    expect(namesOn(records)).toEqual({ inside: ['Ana Ruvo'] })
  })

  it('puts someone back inside who clocks In after being marked out', () => {
    const records = [punchIn(ana, '05:50'), markOut(ana, '14:05'), punchIn(ana, '14:09')]

    expect(namesOn(records)).toEqual({ inside: ['Ana Ruvo'] })
  })

  it('puts someone back inside whose mark-out is undone, though its Out punch was accepted', () => {
    const entry = punchIn(ana, '05:50')
    const undone = markOut(ana, '14:05', { undoneAt: at('14:06') })
    const itsPunch = punchOut(ana, '14:05', { rollEntryId: undone.record.id })

    expect(namesOn([entry, undone, itsPunch])).toEqual({ inside: ['Ana Ruvo'] })
  })

  it('takes nobody off for a roll entry that has no time out', () => {
    expect(namesOn([punchIn(ana, '05:50'), markOut(ana, '14:05', { outAt: null })])).toEqual({ inside: ['Ana Ruvo'] })
  })
})

describe('a mark-out with no GPS fix and no signal', () => {
  const entry = punchIn(ana, '05:50')
  const marked = markOut(ana, '14:05', { ...having(entry), ...NOT_SYNCED })
  const records = [entry, marked, punchOut(ana, '14:05', { geoStatus: 'noFix', rollEntryId: marked.record.id })]

  it('counts at once', () => {
    expect(namesOn(records)).toEqual({ confirmedOut: ['Ana Ruvo'] })
  })

  it('leaves the person off a later roll', () => {
    expect(namesOn(records, callOutAt('22:00'))).toEqual({})
  })
})

describe('a visitor who is taken underground', () => {
  it('is unaccounted for', () => {
    expect(namesOn([seenGoingIn(visitor, '11:00')])).toEqual({ unaccounted: ['Vera Lund'] })
  })

  it('comes off the roll by signing out at the gate', () => {
    expect(namesOn([seenGoingIn(visitor, '11:00'), signOutAtGate(visitor, '13:00')])).toEqual({})
  })

  it('stays on the roll if the gate had signed them out before they went in', () => {
    const records = [seenGoingIn(visitor, '11:00'), signOutAtGate(visitor, '10:00')]

    expect(namesOn(records)).toEqual({ unaccounted: ['Vera Lund'] })
  })
})

describe('a scan of another handset', () => {
  it('shows someone inside once, however often it is made', () => {
    const entry = punchIn(ana, '13:50', ON_H2)

    expect(namesOn([scanOf(entry), scanOf(entry)])).toEqual({ inside: ['Ana Ruvo'] })
  })

  it('brings an entry that a mark-out closes, also once the record itself has arrived', () => {
    const entry = punchIn(ana, '13:50', { ...ON_H2, timeInDoubt: true })

    expect(namesOn([scanOf(entry), markOut(ana, '14:05', having(entry)), entry])).toEqual({ confirmedOut: ['Ana Ruvo'] })
  })

  it('gives way to the record itself, so that every handset ends with the same roll', () => {
    const entry = punchIn(ana, '05:50', ON_H2)

    expect(namesOn([scanOf(entry), entry, punchOut(ana, '13:00')])).toEqual({})
  })

  it('brings back someone whose mark-out was undone there', () => {
    const entry = punchIn(ana, '05:50')
    const marked = markOut(ana, '14:05', having(entry))
    const undone = { record: { ...marked.record, undoneAt: at('14:06') } }

    expect(namesOn([entry, marked, scanOf(undone, 'markOutUndone')])).toEqual({ unaccounted: ['Ana Ruvo'] })
  })
})

describe('for any records', () => {
  const inNameOrder = (roll) =>
    Object.values(roll).map((rows) => [...rows].sort((a, b) => personIdOf(a).localeCompare(personIdOf(b))))

  const namesNotOut = (items) => {
    const { inside = [], unaccounted = [] } = namesOn(items)
    return [...inside, ...unaccounted]
  }

  it('gives the same roll in whatever order they come', () => {
    const twoOrders = anyRecords.chain((records) => fc.tuple(fc.constant(records), shuffled(records)))
    const callOut = callOutAt('Mon 12:00')

    fc.assert(fc.property(twoOrders, ([records, reordered]) => {
      expect(inNameOrder(rollFrom(reordered, callOut))).toEqual(inNameOrder(rollFrom(records, callOut)))
    }), SEEDED)
  })

  it('never takes a name off because of a scan', () => {
    const heldAndScanned = anyRecords.chain((records) =>
      fc.tuple(fc.subarray(records), fc.subarray(records.filter(({ record }) => record.at ?? record.undoneAt))))

    fc.assert(fc.property(heldAndScanned, fc.constantFrom('clockedIn', 'suspectOut'), ([held, scanned], reason) => {
      const afterScan = [...held, ...scanned.map((item) => scanOf(item, reason))]

      expect(namesNotOut(afterScan)).toEqual(expect.arrayContaining(namesNotOut(held)))
    }), SEEDED)
  })

  it('lists whoever has just been recorded going in on this handset, whatever its clock says', () => {
    const anyEntry = fc.constantFrom(punchIn, seenGoingIn)

    const anyTime = fc.constantFrom('Mon 00:00', 'Tue 09:00', '23:00')
    fc.assert(fc.property(anyRecords, anyEntry, anyTime, (records, enter, when) => {
      const latest = enter(ana, when, { id: 'latest', sequence: records.length, ...NOT_SYNCED })

      expect(namesNotOut([...records, latest])).toContain('Ana Ruvo')
    }), SEEDED)
  })
})

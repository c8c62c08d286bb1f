import {
  ana, callOutAt, having, markOut, namesOn, NOT_SYNCED, ON_H2, punchIn, punchOut, rollFrom, seenComingOut, seenGoingIn
} from './__fixtures__/shift.js'

const INSIDE = { inside: ['Ana Ruvo'] }
const UNACCOUNTED = { unaccounted: ['Ana Ruvo'] }
const NOBODY = {}

describe('an entry', () => {
  it('puts someone inside when it is an accepted In', () => {
    expect(namesOn([punchIn(ana, '05:50')])).toEqual(INSIDE)
  })

  it.each(['rejected', 'noFix'])('leaves someone unaccounted for when it is an In that GPS judged %s', (geoStatus) => {
    expect(namesOn([punchIn(ana, '05:50', { geoStatus })])).toEqual(UNACCOUNTED)
  })

  it('counts though the server refused to store it', () => {
    expect(namesOn([punchIn(ana, '05:50', { ...NOT_SYNCED, syncState: 'failed' })])).toEqual(INSIDE)
  })

  it('leaves someone unaccounted for whose face was not recognised', () => {
    const { unaccounted } = rollFrom([seenGoingIn(ana, '05:50', { reason: 'notRecognised' })])

    expect(unaccounted).toMatchObject([{ employeeId: 'Ana Ruvo', reason: 'notRecognised' }])
  })

  it('leaves someone unaccounted for who went straight back in and was "Already clocked"', () => {
    const records = [punchIn(ana, '05:50:00'), punchOut(ana, '05:50:30'), seenGoingIn(ana, '05:51:40')]

    expect(namesOn(records)).toEqual(UNACCOUNTED)
  })

  it('counts only in its own tunnel', () => {
    expect(namesOn([punchIn(ana, '05:50', { tunnelId: 'Tunnel B' })])).toEqual(NOBODY)
  })
})

describe('an Out punch', () => {
  it('ends a shift', () => {
    expect(namesOn([punchIn(ana, '05:50'), punchOut(ana, '13:40')])).toEqual(NOBODY)
  })

  it('keeps someone inside when it had no GPS fix', () => {
    expect(namesOn([punchIn(ana, '05:50'), punchOut(ana, '13:40', { geoStatus: 'noFix' })])).toEqual(INSIDE)
  })

  it('with no fix is made good by "Seen coming out"', () => {
    const records = [punchIn(ana, '05:50'), punchOut(ana, '13:40', { geoStatus: 'noFix' }), seenComingOut(ana, '13:40')]

    expect(namesOn(records)).toEqual(NOBODY)
  })

  it('with no fix is made good by another that is accepted', () => {
    const records = [punchIn(ana, '05:50'), punchOut(ana, '13:40', { geoStatus: 'noFix' }), punchOut(ana, '13:45')]

    expect(namesOn(records)).toEqual(NOBODY)
  })

  it('is not suspect when it repeats the last within 2 minutes', () => {
    expect(namesOn([punchIn(ana, '05:50'), punchOut(ana, '13:40'), punchOut(ana, '13:42', ON_H2)])).toEqual(NOBODY)
  })

  it('is suspect when no In came before it', () => {
    expect(rollFrom([punchOut(ana, '05:50')]).unaccounted).toMatchObject([{ employeeId: 'Ana Ruvo', reason: 'suspectOut' }])
  })

  it('is suspect when it repeats a suspect one', () => {
    expect(namesOn([punchOut(ana, '05:50'), punchOut(ana, '05:51')])).toEqual(UNACCOUNTED)
  })

  it('is suspect when the In was 16 hours before it', () => {
    expect(namesOn([punchIn(ana, 'Tue 13:50'), punchOut(ana, '05:50')])).toEqual(UNACCOUNTED)
  })

  it('is suspect when someone goes back in with the direction still on Out', () => {
    expect(namesOn([punchIn(ana, '05:50'), punchOut(ana, '10:00'), punchOut(ana, '10:30')])).toEqual(UNACCOUNTED)
  })

  it('that is suspect is settled by one mark-out', () => {
    const records = [punchIn(ana, '05:50'), punchOut(ana, '10:00'), punchOut(ana, '10:30'), markOut(ana, '14:05')]

    expect(namesOn(records)).toEqual({ confirmedOut: ['Ana Ruvo'] })
  })

  it('that is suspect is settled by the Out at the end of the shift', () => {
    expect(namesOn([punchOut(ana, '05:50'), punchOut(ana, '13:40')])).toEqual(NOBODY)
  })

  it('is no longer suspect once the In arrives from another handset', () => {
    expect(namesOn([punchOut(ana, '13:40', { withoutOpenIn: true }), punchIn(ana, '05:50', ON_H2)])).toEqual(NOBODY)
  })
})

describe.each([['a mark-out', markOut], ['a sighting', seenComingOut]])('an Out punch after %s at 10:00', (_, exit) => {
  const withOutAt = (time, particulars) =>
    namesOn([punchIn(ana, '05:50'), exit(ana, '10:00'), punchOut(ana, time, particulars)], callOutAt('22:00'))

  it('is the same way out for 30 minutes', () => {
    expect(withOutAt('10:30')).toEqual(NOBODY)
  })

  it('is suspect after that', () => {
    expect(withOutAt('10:31')).toEqual(UNACCOUNTED)
  })

  it('is suspect after 2 minutes if it was confirmed over the offer to switch to In', () => {
    expect(withOutAt('10:03', { withoutOpenIn: true, closes: [] })).toEqual(UNACCOUNTED)
  })

  it('is the same way out only once', () => {
    const records = [punchIn(ana, '05:50'), exit(ana, '10:00'), punchOut(ana, '10:05'), punchOut(ana, '10:10')]

    expect(namesOn(records)).toEqual(UNACCOUNTED)
  })
})

describe('going back in with the direction on Out is not hidden by', () => {
  const IN_DOUBT = { ...ON_H2, timeInDoubt: true }

  it('a slow clock that makes it look like a repeat', () => {
    expect(namesOn([punchIn(ana, '05:50'), punchOut(ana, '10:00'), punchOut(ana, '10:01', IN_DOUBT)])).toEqual(UNACCOUNTED)
  })

  it('a slow clock that dates it before the mark-out', () => {
    const entry = punchIn(ana, '05:50')

    expect(namesOn([entry, markOut(ana, '14:05', having(entry)), punchOut(ana, '13:00', IN_DOUBT)])).toEqual(UNACCOUNTED)
  })

  it('a misdated In that makes the real Out before it look suspect', () => {
    const firstTrip = [punchIn(ana, '05:50'), punchOut(ana, '11:00')]
    const misdated = punchIn(ana, '07:20', IN_DOUBT)
    const realOut = punchOut(ana, '13:20', having(misdated))
    const records = [...firstTrip, misdated, realOut, punchOut(ana, '13:30', having(misdated, realOut))]

    expect(namesOn(records)).toEqual(UNACCOUNTED)
  })
})

describe('an exit closes an entry', () => {
  it('that its own handset made earlier, though the clock was put back in between', () => {
    expect(namesOn([punchIn(ana, '05:50', NOT_SYNCED), punchOut(ana, '04:00', NOT_SYNCED)])).toEqual(NOBODY)
  })

  it('that its handset had seen, though its clock is slow', () => {
    const entry = punchIn(ana, '05:50', ON_H2)

    expect(namesOn([entry, punchOut(ana, '04:00', { ...having(entry), ...NOT_SYNCED })])).toEqual(NOBODY)
  })

  it('that is over 60 seconds older, when the server has both and doubts neither', () => {
    expect(namesOn([punchIn(ana, '05:50:00', ON_H2), punchOut(ana, '05:51:01')])).toEqual(NOBODY)
  })
})

describe('an exit does not close an entry', () => {
  it('of another handset that is only 60 seconds older', () => {
    expect(namesOn([punchIn(ana, '05:50:00', ON_H2), punchOut(ana, '05:51:00')])).toEqual(UNACCOUNTED)
  })

  it('by its date, before the server has checked that date', () => {
    expect(namesOn([punchIn(ana, '05:50', ON_H2), punchOut(ana, '13:40', NOT_SYNCED)])).toEqual(UNACCOUNTED)
  })

  it('made at 10:04, when a clock 10 minutes fast dated the exit 10:10', () => {
    const records = [punchIn(ana, '05:50'), punchOut(ana, '10:10', { timeInDoubt: true }), punchIn(ana, '10:04', ON_H2)]

    expect(namesOn(records)).toEqual(UNACCOUNTED)
  })

  it('whose own date is in doubt', () => {
    expect(namesOn([punchIn(ana, '05:50', { ...ON_H2, timeInDoubt: true }), punchOut(ana, '13:40')])).toEqual(UNACCOUNTED)
  })

  it('that its own handset made later, whatever the dates say', () => {
    expect(namesOn([punchIn(ana, '05:50'), punchOut(ana, '10:00'), punchIn(ana, '09:00')])).toEqual(INSIDE)
  })

  it('when its maker had already lost the right to make it', () => {
    const entry = punchIn(ana, '05:50')
    const exit = markOut(ana, '14:05', { ...having(entry), flags: ['rightsLost', 'madeWithoutRights'] })

    expect(namesOn([entry, exit])).toEqual(INSIDE)
  })
})

describe('nothing else closes an entry', () => {
  it('not midnight or age', () => {
    expect(namesOn([punchIn(ana, 'Mon 05:50')])).toEqual(INSIDE)
  })

  it('not a shift in another tunnel', () => {
    const elsewhere = { tunnelId: 'Tunnel B' }
    const records = [punchIn(ana, '05:50'), punchIn(ana, '08:00', elsewhere), punchOut(ana, '12:00', elsewhere)]

    expect(namesOn(records)).toEqual(INSIDE)
  })
})

import { HOUR } from '@adit/rules'

import { server, signedInHandset, timeToday } from '../../../../test/acceptance/harness'
import {
  gateOfficer, ines, north, otherGateOfficer, PASSWORD, south, supervisor, tunnelA
} from '../../../../test/fakeServer'
import { selectQueue } from '../../records'
import { recordSighting, selectUndergroundCount } from '../../roll'
import { signIn } from '../../session'
import { syncOnce } from '../../sync'
import { SIGNATURE } from '../__fixtures__/signatures'
import { selectVisit } from '../selectors'
import { extendStay, signVisitorIn, signVisitorOut } from './keepGate'

const FORM = {
  siteId: north.id,
  kind: 'external',
  name: 'Priya Govender',
  company: 'Strata',
  signatureSvg: SIGNATURE,
  departure: { hours: 2 }
}

const takeOver = ({ employee }) => signIn({ employeeNumber: employee.number, password: PASSWORD })

async function gateWithVisitor (particulars) {
  const { store: { dispatch, getState } } = await signedInHandset(gateOfficer)
  const { id: visitId } = await dispatch(signVisitorIn({ ...FORM, ...particulars }))
  return { dispatch, getState, visitId, visit: () => selectVisit(getState(), visitId) }
}

describe('signing in', () => {
  it('names the officer', async () => {
    const { visit } = await gateWithVisitor()

    expect(visit().signedInBy).toBe(gateOfficer.account.id)
  })

  it('keeps nothing that was typed or drawn before the switch to Company employee', async () => {
    const { visit } = await gateWithVisitor({ kind: 'employee', employeeId: ines.id })

    expect(visit()).toMatchObject({ name: 'Inés Muñoz', company: 'South Decline', signatureSvg: null })
  })

  it.each([
    [{ name: '  ' }, { name: 'nameMissing' }],
    [{ signatureSvg: null }, { signatureSvg: 'signatureMissing' }],
    [{ departure: { hours: 25 } }, { expectedOutAt: 'stayTooLong' }],
    [{ departure: { time: timeToday('05:49').getTime() } }, { expectedOutAt: 'departureTooEarly' }]
  ])('refuses %j', async (particulars, problems) => {
    await expect(gateWithVisitor(particulars)).rejects.toMatchObject({ details: { problems } })
  })

  it('refuses a site that is not the officer\'s', async () => {
    await expect(gateWithVisitor({ siteId: south.id })).rejects.toMatchObject({ kind: 'notYourGate' })
  })
})

describe('extending', () => {
  it('names the officer who did it', async () => {
    const { dispatch, visitId, visit } = await gateWithVisitor()
    await dispatch(takeOver(otherGateOfficer))

    await dispatch(extendStay({ visitId, departure: { hours: 1 } }))

    expect(visit()).toMatchObject({ signedInBy: gateOfficer.account.id, extendedBy: otherGateOfficer.account.id })
  })

  it('allows a stay of exactly 24 h', async () => {
    const { dispatch, visitId, visit } = await gateWithVisitor()

    await dispatch(extendStay({ visitId, departure: { hours: 22 } }))

    expect(Date.parse(visit().expectedOutAt) - Date.parse(visit().inAt)).toBe(24 * HOUR)
  })

  it.each([
    ['past 24 h', { hours: 23 }, 'stayTooLong'],
    ['to an earlier time, which the server would ignore', { time: timeToday('07:00').getTime() }, 'departureNotLater']
  ])('is refused %s', async (_, departure, expectedOutAt) => {
    const { dispatch, visitId } = await gateWithVisitor()

    await expect(dispatch(extendStay({ visitId, departure })))
      .rejects.toMatchObject({ details: { problems: { expectedOutAt } } })
  })

  it('is refused once the visitor has left', async () => {
    const { dispatch, visitId } = await gateWithVisitor()
    await dispatch(signVisitorOut(visitId))

    await expect(dispatch(extendStay({ visitId, departure: { hours: 1 } })))
      .rejects.toMatchObject({ kind: 'visitorHasLeft' })
  })
})

describe('signing out', () => {
  it('is saved once, however often it is asked for', async () => {
    const { dispatch, getState, visitId } = await gateWithVisitor()

    await Promise.all([dispatch(signVisitorOut(visitId)), dispatch(signVisitorOut(visitId))])

    expect(selectQueue(getState()).filter(({ record }) => record.outAt)).toHaveLength(1)
  })

  it('closes the tunnel entry that a shared handset holds for the visitor', async () => {
    const { dispatch, getState, visitId, visit } = await gateWithVisitor()
    await dispatch(takeOver(supervisor))
    const sighting = { tunnelId: tunnelA.id, person: { visitId }, direction: 'in', reason: 'visitor' }
    const entry = await dispatch(recordSighting(sighting))
    await dispatch(takeOver(gateOfficer))

    await dispatch(signVisitorOut(visitId))

    expect(visit().closes).toEqual([entry.id])
    expect(selectUndergroundCount(getState(), tunnelA.id)).toBe(0)
  })
})

it('uploads a whole visit that was made with no signal as one record', async () => {
  const { dispatch, visitId } = await gateWithVisitor()
  await dispatch(extendStay({ visitId, departure: { hours: 1 } }))
  await dispatch(signVisitorOut(visitId))

  await dispatch(syncOnce())

  expect(server.records('visits')).toMatchObject([
    { signatureSvg: SIGNATURE, expectedOutAt: timeToday('08:50').toISOString(), signedOutBy: gateOfficer.account.id }
  ])
})

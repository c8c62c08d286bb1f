// A deed is one save: who does it, the action that their screen dispatches, and the facts that the server must then hold.
// Facts name people and not ids, so the same deed stored under two ids counts as doubled.

import { FACE_VECTOR_LENGTH } from '@adit/rules'

import { enrolFace } from '../../../src/store/faces'
import { fileLeave, withdrawLeave } from '../../../src/store/leave'
import { clockPerson } from '../../../src/store/punches'
import { selectRecords } from '../../../src/store/records'
import { clearTunnel, markOut, recordSighting, reopenTunnel, startCallOut, undoMarkOut } from '../../../src/store/roll'
import { extendStay, signVisitorIn, signVisitorOut } from '../../../src/store/visits'
import { SIGNATURE } from '../../../src/store/visits/__fixtures__/signatures'

const FACE = Array.from({ length: FACE_VECTOR_LENGTH }, (_, index) => index === 0 ? 1 : 0)
const LEAVE = { type: 'Annual', startDate: '2099-03-03', endDate: '2099-03-05' }
const VISIT = { kind: 'external', company: 'Drillco', signatureSvg: SIGNATURE, departure: { hours: 2 } }

/** Acts on the record that has this `field`, as the user finds it on the screen. */
const onRecord = (route, [field, value], actionFor) => (dispatch, getState) =>
  dispatch(actionFor(selectRecords(getState(), route).find((record) => record[field] === value).id, getState()))

const deed = (by, action, ...facts) => ({ by, action, facts })

export function deedsOf ({ site, tunnel, supervisor, superintendent, gateOfficer }) {
  const tunnelId = tunnel.id
  const onCallOut = (actionFor) => onRecord('call-outs', ['tunnelId', tunnelId], actionFor)
  const onGuestOf = (name, actionFor) => onRecord('visits', ['name', `Guest of ${name}`], actionFor)

  const clock = (direction) => ({ id, name }) =>
    deed(supervisor, clockPerson({ employeeId: id, tunnelId, direction, matchScore: 0.9 }), `${name} clocked ${direction}`)

  return {
    clockIn: clock('in'),
    clockOut: clock('out'),
    enrol: ({ id, name }) => deed(supervisor, enrolFace({ employeeId: id, vector: FACE }), `${name} enrolled`),
    seeGoingIn: ({ id, name }) => deed(supervisor,
      recordSighting({ tunnelId, person: { employeeId: id }, direction: 'in', reason: 'notRecognised' }), `${name} seen`),

    fileLeave: ({ id, name }) => deed(supervisor, fileLeave({ ...LEAVE, employeeId: id }), `${name} asked for leave`),
    withdrawLeave: ({ id, name }) =>
      deed(supervisor, onRecord('leave-requests', ['employeeId', id], withdrawLeave), `${name} withdrew leave`),

    admitGuest: ({ name }) =>
      deed(gateOfficer, signVisitorIn({ ...VISIT, siteId: site.id, name: `Guest of ${name}` }), `Guest of ${name} came`),
    keepGuest: ({ name }) => deed(gateOfficer,
      onGuestOf(name, (visitId) => extendStay({ visitId, departure: { hours: 1 } })), `Guest of ${name} stayed on`),
    seeGuestOff: ({ name }) => deed(gateOfficer, onGuestOf(name, signVisitorOut), `Guest of ${name} left`),

    startCallOut: () => deed(superintendent, startCallOut(tunnelId), `${tunnel.name} called out`),
    markOut: ({ id, name }) => deed(superintendent,
      onCallOut((callOutId) => markOut({ callOutId, person: { employeeId: id }, method: 'manual' })),
      `${name} marked out`, `${name} punched by a mark-out`),
    undoMarkOut: ({ id, name }) => deed(superintendent,
      onRecord('roll-entries', ['employeeId', id], (rollEntryId) =>
        undoMarkOut({ person: { employeeId: id }, rollEntryId })),
      `${name} put back`),
    clear: () => deed(superintendent,
      onCallOut((callOutId, state) => clearTunnel({ callOutId, shownHandsets: selectRecords(state, 'handsets') })),
      `${tunnel.name} cleared`),
    reopen: () => deed(superintendent, reopenTunnel(tunnelId), `${tunnel.name} reopened`)
  }
}

/** A crew's whole shift on one handset, which passes from the gate officer to the supervisor to the superintendent. */
export function shiftOf (crew) {
  const does = deedsOf(crew)
  const { miners } = crew
  const oneIn = (count) => miners.filter((_, index) => index % count === 0)
  const allButOneIn = (count) => miners.filter((_, index) => index % count !== 0)

  return [
    ...[does.admitGuest, does.keepGuest, does.seeGuestOff].flatMap((act) => oneIn(20).map(act)),
    ...oneIn(20).map(does.enrol),
    ...oneIn(10).map(does.seeGoingIn),
    ...allButOneIn(10).map(does.clockIn),
    ...oneIn(20).map(does.fileLeave),
    ...oneIn(40).map(does.withdrawLeave),
    ...allButOneIn(2).map(does.clockOut),
    does.startCallOut(),
    ...oneIn(2).map(does.markOut),
    does.undoMarkOut(miners[0]),
    does.markOut(miners[0]),
    does.clear(),
    does.reopen()
  ]
}

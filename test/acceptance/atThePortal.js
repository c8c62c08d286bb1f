// What a supervisor does at Clock, for the tests of that screen.

import { screen, within } from '@testing-library/react-native'
import { BackHandler } from 'react-native'

import { NOBODY } from '../../src/face/__fixtures__/readings'
import { openStore } from '../../src/store'
import { selectRecords } from '../../src/store/records'
import { selectStanding } from '../../src/store/roll'
import { AT_THE_PORTAL, supervisor, tunnelA } from '../fakeServer'
import { happen, launchAs, press, showCamera, showFace } from './harness'

/** Opens Clock at Tunnel A. The GPS gives one fix at `position`, unless that is null. */
export async function openClock ({ user = supervisor, position = AT_THE_PORTAL } = {}) {
  const phone = await launchAs(user)
  await press(/^Clock/)
  await press(/^Tunnel A/)
  if (position) await giveFix(phone, position)
  return phone
}

export const giveFix = ({ world }, position = AT_THE_PORTAL) => happen(() => world.sendFix(position))

export async function stepUp (employee) {
  await showCamera(NOBODY)
  await showFace(employee)
}

export async function clock (employee, direction = 'In') {
  await press(direction, 'radio')
  await stepUp(employee)
  await press(`Confirm ${direction}`)
}

export const lastResultCard = () => screen.getByTestId('last-result')
export const lastResult = () => within(lastResultCard())
export const camera = () => screen.getByTestId('face-camera', { includeHiddenElements: true })

// Read from the phone's storage, so that they show what would survive a restart.
const storedState = async ({ device }) => (await openStore(device)).getState()
export const stored = async (phone, route) =>
  selectRecords(await storedState(phone), route).toSorted((a, b) => a.sequence - b.sequence)
export const listOf = async (phone, { id }) => selectStanding(await storedState(phone), tunnelA.id, id).list

let backHandlers

beforeEach(() => {
  backHandlers = new Set()
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((event, handler) => {
    backHandlers.add(handler)
    return { remove: () => backHandlers.delete(handler) }
  })
})

export const pressAndroidBack = () => happen(() => [...backHandlers].findLast((handle) => handle()))

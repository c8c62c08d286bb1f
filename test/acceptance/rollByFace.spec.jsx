import { screen } from '@testing-library/react-native'

import { ana, ben, carl, dineo } from '../fakeServer'
import { clockedIn, counts, startRoll } from './duringABlast'
import { button, fillStorage, press, pressInTurn, server, showFace } from './harness'

describe('a face', () => {
  let phone

  beforeEach(async () => {
    await clockedIn(ana, ben)
    phone = await startRoll()
    await press('Mark out by face')
  })

  it('takes nobody off the roll until it is confirmed', async () => {
    await showFace(ana)

    expect(screen.getByText('Ana Ruvo')).toBeOnTheScreen()
    expect(counts()).toBe('Inside 2, Unaccounted 0, Confirmed out 0')
  })

  it('marks its owner out once confirmed', async () => {
    await showFace(ana)

    await press('Confirm out')

    expect(counts()).toBe('Inside 1, Unaccounted 0, Confirmed out 1')
    expect(server.records('roll-entries')).toMatchObject([{ employeeId: ana.id, method: 'face' }])
  })

  it('does not pass a double tap on to the next person in view', async () => {
    await showFace(ana)

    await press('Confirm out')
    await showFace(ben, { frames: 2 })
    await press('Confirm out')

    expect(server.records('roll-entries')).toMatchObject([{ employeeId: ana.id }])
  })

  it('can be undone without leaving the camera', async () => {
    await showFace(ana)

    await pressInTurn('Confirm out', 'Undo mark-out: Ana Ruvo')

    expect(counts()).toBe('Inside 2, Unaccounted 0, Confirmed out 0')
  })

  it('that is not enrolled cannot be confirmed', async () => {
    await showFace(carl)

    expect(screen.getByText('Not recognised – retry')).toBeOnTheScreen()
    expect(button('Confirm out')).toBeDisabled()
  })

  it('that is not on the roll is said to be so', async () => {
    await showFace(dineo)

    expect(screen.getByText(/^Not on this roll/)).toBeOnTheScreen()
    expect(button('Confirm out')).toBeNull()
  })

  it('that is not on the roll gives way to the next', async () => {
    await showFace(dineo)

    await press('Next person')
    await showFace(ben)

    expect(button('Skip Ben Okoro')).toBeOnTheScreen()
  })

  it('stays to be confirmed again when the save fails', async () => {
    await showFace(ana)
    fillStorage(phone)

    await press('Confirm out')

    expect(screen.getByText('Not saved')).toBeOnTheScreen()
    expect(button('Confirm out')).toBeEnabled()
  })
})

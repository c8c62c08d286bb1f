import { MINUTE, SECOND } from '@adit/rules'
import { fireEvent, screen } from '@testing-library/react-native'

import { FACE_IN_THE_DARK, readingOf, TWO_FACES } from '../../src/face/__fixtures__/readings'
import { vectorScoring } from '../../src/face/__fixtures__/vectors'
import { ana, AT_THE_PORTAL, ben, carl, faceOf, supervisor, tunnelA } from '../fakeServer'
import { clock, lastResult, openClock, pressAndroidBack, stepUp, stored } from './atThePortal'
import { fillStorage, happen, press, server, settle, showCamera, showFace, wait } from './harness'

const NOT_RECOGNISED = 'Not recognised – retry'

const confirmButton = () => screen.getByRole('button', { name: 'Confirm In' })

/** Gives the server these templates, as [employee, vector], and no others. */
function enrolOnly (...enrolled) {
  for (const template of server.records('face-templates')) {
    const [, vector = null] = enrolled.find(([{ id }]) => id === template.employeeId) ?? []
    server.publish('face-templates', { ...template, vector })
  }
}

async function clockInWithNoSignal () {
  const phone = await openClock()
  await happen(() => phone.world.setFlightMode(true))
  await clock(ana)
  return phone
}

it('check 3: saves a punch made in flight mode as pending, and the banner shows 1 pending', async () => {
  const phone = await clockInWithNoSignal()

  await press('Back')

  expect(await stored(phone, 'punches')).toMatchObject([{ employeeId: ana.id, direction: 'in', syncState: 'pending' }])
  expect(screen.getByText('Offline · 1 pending')).toBeOnTheScreen()
})

it('check 4: syncs the punch within a minute of signal returning, and the counter is back to 0', async () => {
  const phone = await clockInWithNoSignal()
  await press('Back')

  await happen(() => phone.world.setFlightMode(false))
  await wait(MINUTE)

  expect(await stored(phone, 'punches')).toMatchObject([{ id: server.records('punches')[0].id, syncState: 'synced' }])
  expect(screen.getByText('Online · 0 pending')).toBeOnTheScreen()
})

it('check 6: answers a face that is not enrolled with "Not recognised – retry" and no punch', async () => {
  const phone = await openClock()

  await clock(carl)

  expect(screen.getByText(NOT_RECOGNISED)).toBeOnTheScreen()
  expect(await stored(phone, 'punches')).toEqual([])
})

describe('recognising', () => {
  it('shows the name, the initials and the geofence result, and saves nothing yet', async () => {
    const phone = await openClock()

    await stepUp(ana)

    expect(screen.getByText('Ana Ruvo')).toBeOnTheScreen()
    expect(screen.getByText('AR', { includeHiddenElements: true })).toBeOnTheScreen()
    expect(screen.getByText('Inside the geofence')).toBeOnTheScreen()
    expect(await stored(phone, 'punches')).toEqual([])
  })

  it('refuses a face when the only template scores 0.79', async () => {
    enrolOnly([ana, faceOf(ana)])
    await openClock()

    await showCamera(readingOf(vectorScoring(0.79, faceOf(ana))))

    expect(screen.getByText(NOT_RECOGNISED)).toBeOnTheScreen()
  })

  it('refuses a face when two templates score 0.86 and 0.83', async () => {
    enrolOnly([ana, vectorScoring(0.86, faceOf(carl), 0)], [ben, vectorScoring(0.83, faceOf(carl), 1)])
    await openClock()

    await stepUp(carl)

    expect(screen.getByText(NOT_RECOGNISED)).toBeOnTheScreen()
  })

  it('does not refuse a face on its first frame', async () => {
    await openClock()

    await showFace(carl, { frames: 1 })

    expect(screen.getByText('Hold still')).toBeOnTheScreen()
  })

  it.each([
    ['Too dark – add light', FACE_IN_THE_DARK],
    ['One person at a time', TWO_FACES]
  ])('hints "%s" and offers nobody', async (hint, reading) => {
    await openClock()

    await showCamera(reading)

    expect(screen.getByText(hint)).toBeOnTheScreen()
    expect(confirmButton()).toBeDisabled()
  })

  it('clocks the name that is shown, whoever has stepped in front since', async () => {
    await openClock()
    await stepUp(ana)
    await stepUp(ben)

    await press('Confirm In')

    expect(server.records('punches')).toMatchObject([{ employeeId: ana.id }])
  })

  it('lets a wrong name be dismissed with no punch', async () => {
    await openClock()
    await stepUp(ana)

    await press('This is not Ana Ruvo')
    await clock(ben)

    expect(server.records('punches')).toMatchObject([{ employeeId: ben.id }])
  })

  it('drops a name that was left unconfirmed when the phone was put away', async () => {
    const { world } = await openClock()
    await stepUp(ana)

    await happen(() => world.setInForeground(false))
    await happen(() => world.setInForeground(true))

    expect(confirmButton()).toBeDisabled()
  })

  it('learns a face that another handset enrols while Clock is open', async () => {
    enrolOnly([ana, faceOf(ana)])
    await openClock()

    enrolOnly([ana, faceOf(ana)], [ben, faceOf(ben)])
    await wait(31 * SECOND)
    await stepUp(ben)

    expect(screen.getByText('Ben Okoro')).toBeOnTheScreen()
  })

  it('leads to Enrolment when no face is enrolled', async () => {
    enrolOnly()
    await openClock()

    await press('Enrol faces')

    expect(screen.getByRole('heading', { name: 'Enrolment' })).toBeOnTheScreen()
  })
})

describe('confirming', () => {
  it('records who, where, when and by whom', async () => {
    await openClock()

    await clock(ana)

    expect(server.records('punches')).toMatchObject([{
      employeeId: ana.id,
      tunnelId: tunnelA.id,
      direction: 'in',
      at: new Date().toISOString(),
      ...AT_THE_PORTAL,
      matchScore: 1,
      geoStatus: 'accepted',
      capturedBy: supervisor.account.id
    }])
  })

  it('saves one punch when Confirm is tapped three times', async () => {
    const phone = await openClock()
    await stepUp(ana)

    const button = confirmButton()
    for (let tap = 0; tap < 3; tap++) fireEvent.press(button)
    await settle()

    expect(await stored(phone, 'punches')).toHaveLength(1)
    expect(phone.world.vibrations).toEqual(['saved'])
  })

  it('does not let a double tap confirm the next person unread', async () => {
    await openClock()
    await clock(ana)

    await showFace(ben, { frames: 2 })
    await press('Confirm In')

    expect(server.records('punches')).toHaveLength(1)
  })

  it('keeps the last result in view while the next person is offered', async () => {
    await openClock()
    await clock(ana)

    await showFace(ben)

    expect(lastResult().getByText('Ana Ruvo · In 05:50')).toBeOnTheScreen()
    expect(screen.getByText('Ben Okoro')).toBeOnTheScreen()
  })

  it('shows the punch waiting, and then uploaded', async () => {
    const { world } = await clockInWithNoSignal()
    expect(lastResult().getByText('Waiting to upload')).toBeOnTheScreen()

    await happen(() => world.setFlightMode(false))

    expect(lastResult().getByText('Uploaded')).toBeOnTheScreen()
  })

  it('answers a second In with "Already clocked", no punch and another vibration', async () => {
    const phone = await openClock()
    await clock(ana)

    await clock(ana)

    expect(lastResult().getByText('Already clocked')).toBeOnTheScreen()
    expect(await stored(phone, 'punches')).toHaveLength(1)
    expect(phone.world.vibrations).toEqual(['saved', 'refused'])
  })
})

describe('a save that fails', () => {
  let phone, freeStorage

  beforeEach(async () => {
    phone = await openClock()
    freeStorage = fillStorage(phone)
    await clock(ana)
  })

  it('is shown and felt', () => {
    expect(screen.getByText('Not saved: Ana Ruvo')).toBeOnTheScreen()
    expect(phone.world.vibrations).toEqual(['refused'])
  })

  it('can be tried again without the face', async () => {
    freeStorage()

    await press('Confirm In')

    expect(server.records('punches')).toMatchObject([{ employeeId: ana.id }])
    expect(screen.queryByText(/^Not saved/)).toBeNull()
  })

  it('is not left behind without a question', async () => {
    await pressAndroidBack()

    expect(screen.getByText('Leave without saving?')).toBeOnTheScreen()
  })
})

import { FACE_MODEL_ID, MINUTE } from '@adit/rules'
import { screen } from '@testing-library/react-native'

import { readingOf } from '../../src/face/__fixtures__/readings'
import { distinctVector } from '../../src/face/__fixtures__/vectors'
import { ana, ben, carl, faceOf, supervisor } from '../fakeServer'
import { camera, pressAndroidBack } from './atThePortal'
import {
  button, fillStorage, happen, launchAs, press, server, showCamera, showFace, timeToday, type, wait
} from './harness'

const UNTIL_THREE_CAPTURES = { frames: 20 }

const newTemplates = () => server.records('face-templates').filter(({ enrolledBy }) => enrolledBy)

async function openEnrolment () {
  const phone = await launchAs(supervisor)
  await press(/^Enrolment/)
  return phone
}

async function startCameraFor ({ fullName }) {
  await type('Name or number', fullName)
  await press(new RegExp(fullName))
  await press('This person agrees', 'checkbox')
  await press('Start the camera')
}

async function capture (employee, face = faceOf(employee)) {
  await startCameraFor(employee)
  await showCamera(readingOf(face), UNTIL_THREE_CAPTURES)
}

async function goToClock () {
  await press('Back')
  await press(/^Clock/)
  await press(/^Tunnel A/)
}

it('check 2: captures nothing off-centre, captures by itself when centred, and saves the template', async () => {
  await openEnrolment()
  await startCameraFor(carl)

  await showFace(carl, { pose: { right: 0.3 }, ...UNTIL_THREE_CAPTURES })
  expect(screen.getByText('Centre your face')).toBeOnTheScreen()
  expect(screen.getByText('0 of 3 captured')).toBeOnTheScreen()

  await showFace(carl, UNTIL_THREE_CAPTURES)
  await press('Save')
  expect(newTemplates()).toMatchObject([
    { employeeId: carl.id, vector: faceOf(carl), version: 1, modelId: FACE_MODEL_ID, enrolledBy: supervisor.account.id }
  ])
})

describe('the roster', () => {
  it('shows who has a face', async () => {
    await openEnrolment()
    expect(button(/Carl Joubert/)).toHaveTextContent(/No face yet/)

    await type('Name or number', 'ruvo')

    expect(button(/Ana Ruvo/)).toHaveTextContent(/Face enrolled/)
  })

  it('starts with the supervisor\'s own crew who have none', async () => {
    await openEnrolment()

    expect(screen.getAllByRole('button', { name: /face/i })[0]).toHaveTextContent(/Carl Joubert/)
  })

  it('leaves out the people of another site, whose enrolment the server would refuse', async () => {
    await openEnrolment()

    await type('Name or number', 'munoz')

    expect(screen.getByText('Nobody found')).toBeOnTheScreen()
  })

  it('leaves out people who are inactive', async () => {
    server.publish('employees', { ...carl, active: false })

    await openEnrolment()

    expect(screen.queryByText('Carl Joubert')).toBeNull()
  })
})

describe('before the camera', () => {
  beforeEach(openEnrolment)

  it('asks for hat and mask off, and waits for consent', async () => {
    await press(/Carl Joubert/)

    expect(screen.getByText('Hard hat off')).toBeOnTheScreen()
    expect(screen.getByText('Mask and goggles off')).toBeOnTheScreen()
    expect(button('Start the camera')).toBeDisabled()
  })

  it('records when consent was given', async () => {
    await capture(carl)
    await wait(MINUTE)

    await press('Save')

    expect(newTemplates()).toMatchObject([{ consentAt: timeToday('05:50').toISOString() }])
  })

  it('does not carry one person\'s consent over to the next', async () => {
    await capture(carl)
    await press('Save')

    await press(/Eli Moyo/)

    expect(screen.getByRole('checkbox')).not.toBeChecked()
  })
})

describe('capturing', () => {
  let phone

  beforeEach(async () => {
    phone = await openEnrolment()
    await startCameraFor(carl)
  })

  it.each([
    ['Move closer', { fill: 0.5 }],
    ['Move back', { fill: 0.9 }],
    ['Look at the camera', { yaw: 11 }],
    ['Keep your head level', { roll: -11 }],
    ['Open both eyes', { eyesOpen: [1, 0] }]
  ])('hints "%s" and captures nothing', async (hint, pose) => {
    await showFace(carl, { pose })

    expect(screen.getByText(hint)).toBeOnTheScreen()
    expect(screen.getByText('0 of 3 captured')).toBeOnTheScreen()
  })

  it('says "Hold still", and cannot save, between the captures', async () => {
    await showFace(carl)

    expect(screen.getByText('Hold still')).toBeOnTheScreen()
    expect(screen.getByText('1 of 3 captured')).toBeOnTheScreen()
    expect(button('Save')).toBeDisabled()
  })

  it('refuses captures of two people, and keeps none of them', async () => {
    await showFace(carl)
    await showFace(ben, UNTIL_THREE_CAPTURES)
    expect(screen.getByText('The captures are not one person')).toBeOnTheScreen()

    await press('Start again')

    expect(screen.getByText('0 of 3 captured')).toBeOnTheScreen()
  })

  it('stops the camera in the background', async () => {
    await happen(() => phone.world.setInForeground(false))

    expect(camera()).toHaveProp('isActive', false)
  })

  it('goes back one step at a time on Android\'s back button', async () => {
    await pressAndroidBack()
    expect(screen.getByText('Hard hat off')).toBeOnTheScreen()

    await pressAndroidBack()
    expect(screen.getByRole('heading', { name: 'Enrolment' })).toBeOnTheScreen()

    await pressAndroidBack()
    expect(button(/^Clock/)).toBeOnTheScreen()
  })

  it('asks before the back button throws finished captures away', async () => {
    await showFace(carl, UNTIL_THREE_CAPTURES)

    await pressAndroidBack()
    await press('Stay here')

    expect(button('Save')).toBeEnabled()
  })
})

describe('saving', () => {
  let phone

  beforeEach(async () => { phone = await openEnrolment() })

  it('warns when the face already belongs to someone else, and leaves the choice', async () => {
    await capture(carl, faceOf(ben))
    expect(screen.getByText(`This face already belongs to Ben Okoro (${ben.number})`)).toBeOnTheScreen()

    await press('Save anyway')

    expect(newTemplates()).toMatchObject([{ employeeId: carl.id }])
  })

  it('does not warn about the person\'s own earlier face', async () => {
    await capture(ana)

    expect(screen.getByText('This replaces the face that was enrolled before.')).toBeOnTheScreen()
  })

  it('replaces the earlier template at once, with no signal', async () => {
    const newFace = distinctVector(100)
    await happen(() => phone.world.setFlightMode(true))
    await capture(ana, newFace)
    await press('Save')
    await goToClock()

    await showFace(ana)
    expect(screen.getByText('Not recognised – retry')).toBeOnTheScreen()

    await showCamera(readingOf(newFace))
    expect(screen.getByText('Ana Ruvo')).toBeOnTheScreen()
  })

  it('says "saved" only once the write has finished', async () => {
    await capture(carl)
    let finishWrite
    const writing = new Promise((resolve) => { finishWrite = resolve })
    phone.device.storage.write = () => writing

    await press('Save')
    expect(screen.queryByText(/saved/)).toBeNull()

    await happen(finishWrite)
    expect(screen.getByText('Face saved for Carl Joubert')).toBeOnTheScreen()
  })

  it('keeps the captures when the write fails, for another try', async () => {
    await capture(carl)
    const freeStorage = fillStorage(phone)
    await press('Save')
    expect(screen.getByText('Not saved')).toBeOnTheScreen()

    freeStorage()
    await press('Save')

    expect(newTemplates()).toHaveLength(1)
    expect(phone.world.vibrations).toEqual(['refused', 'saved'])
  })

  it('goes straight on to the next person', async () => {
    await capture(carl)
    await press('Save')

    await capture(ana)
    await press('Save')

    expect(newTemplates()).toMatchObject([{ employeeId: carl.id, version: 1 }, { employeeId: ana.id, version: 2 }])
  })
})

it('is blocked without the camera permission', async () => {
  const { world } = await launchAs(supervisor)
  world.permissions.camera = 'blocked'

  await press(/^Enrolment/)

  expect(screen.getByText('Adit needs the camera')).toBeOnTheScreen()
})

// Importing this gives each test a fake server and a clock that moves only when the test says so.

import { SECOND } from '@adit/rules'
import { act, fireEvent, render, screen } from '@testing-library/react-native'

import { App } from '../../src/App'
import { readingOf } from '../../src/face/__fixtures__/readings'
import { faceOf, PASSWORD, startFakeServer } from '../fakeServer'
import { createTestDevice } from '../standIns/testDevice'
import { signedInStore } from '../support/signedInStore'

/** Monday 1 March 2027, by the phone's own time zone. */
export const timeToday = (time) => new Date(`2027-03-01T${time}`)

export let server

beforeEach(() => {
  jest.useFakeTimers({ now: timeToday('05:50'), doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] })
  server = startFakeServer()
})

afterEach(() => {
  server.stop()
  jest.clearAllTimers()
})

// Encryption runs on real threads, which no fake clock can hurry. So the harness counts what is under way.
let cryptoJobs = 0

function newPhone () {
  const { device, world } = createTestDevice()
  const { crypto } = device
  const counted = (method) => async (...args) => {
    cryptoJobs++
    return crypto.subtle[method](...args).finally(() => cryptoJobs--)
  }

  const subtle = Object.fromEntries(['importKey', 'encrypt', 'decrypt', 'deriveBits']
    .map((method) => [method, counted(method)]))
  return { device: { ...device, crypto: { subtle, getRandomValues: (bytes) => crypto.getRandomValues(bytes) } }, world }
}

/** Lets saves, requests and renders that are under way finish, without moving the clock. */
export async function settle () {
  for (let quietTurns = 0; quietTurns < 5; quietTurns = cryptoJobs > 0 ? 0 : quietTurns + 1) {
    await act(() => jest.advanceTimersByTimeAsync(0))
  }
}

export async function wait (ms) {
  await act(() => jest.advanceTimersByTimeAsync(ms))
  await settle()
}

/** For what happens outside the app, such as flight mode or a GPS fix. */
export async function happen (event) {
  await act(async () => { event() })
  await settle()
}

/** A handset that is signed in and synced but not rendered. A test acts on it through `store`. */
export async function signedInHandset (user) {
  const phone = newPhone()
  const store = await signedInStore(phone.device, { employeeNumber: user.employee.number, password: PASSWORD })
  return { ...phone, store }
}

/** Starts the app on a phone, a new one by default. Answers with its { device, world }. */
export async function launch ({ device, world } = newPhone()) {
  render(<App device={{ ...device }} />)
  await settle()
  return { device, world }
}

export const launchAs = async (user) => launch(await signedInHandset(user))

export function relaunch (phone) {
  screen.unmount()
  return launch(phone)
}

export async function press (name, role = 'button') {
  fireEvent.press(screen.getByRole(role, { name }))
  await settle()
}

/** As long as it takes to read what has just appeared. Screens take no tap sooner. */
export const look = () => wait(SECOND)

/** Presses each button, reading what it brings up before the next. */
export async function pressInTurn (...names) {
  for (const name of names) {
    await press(name)
    await look()
  }
}

export const button = (name) => screen.queryByRole('button', { name })

export async function type (label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text)
  await settle()
}

export async function signInAs (user, password = PASSWORD) {
  await type('Employee number', user.employee.number)
  await type('Password', password)
  await press('Sign in')
}

/** Shows the camera one reading, five times a second, for as long as it is open. */
export async function showCamera (reading, { frames = 6 } = {}) {
  for (let frame = 0; frame < frames; frame++) {
    const camera = screen.queryAllByTestId('face-camera').find(({ props }) => props.isActive)
    if (camera) await act(async () => { camera.props.onReading(reading) })
    await wait(200)
  }
}

export const showFace = (employee, { pose, frames } = {}) => showCamera(readingOf(faceOf(employee), pose), { frames })

/** Answers with a function that frees the storage again. */
export function fillStorage ({ device }) {
  const write = jest.spyOn(device.storage, 'write').mockRejectedValue(new Error('The disk is full'))
  return () => write.mockRestore()
}

import { DAY, HOUR, SECOND } from '@adit/rules'
import { screen } from '@testing-library/react-native'

import { recordSighting } from '../../src/store/roll'
import { ana, otherSupervisor, SERVER_URL, supervisor, tunnelA } from '../fakeServer'
import { skipAhead } from '../support/storeSteps'
import { happen, launch, launchAs, press, relaunch, server, signedInHandset, signInAs, type, wait } from './harness'

const seenGoingIn = recordSighting({
  tunnelId: tunnelA.id, person: { employeeId: ana.id }, direction: 'in', reason: 'notRecognised'
})

const homeOf = (user) => screen.queryByRole('heading', { name: user.employee.fullName })

async function openSignIn () {
  await launch()
  await type('Server address', SERVER_URL)
  await press('Connect')
}

async function signOut () {
  await press('Account')
  await press('Sign out')
}

async function offlineHandsetWithQueueOf (count) {
  const handset = await signedInHandset(supervisor)
  handset.world.setFlightMode(true)
  for (let saved = 0; saved < count; saved++) await handset.store.dispatch(seenGoingIn)
  return handset
}

describe('at the server', () => {
  beforeEach(openSignIn)

  it('leads to Home', async () => {
    await signInAs(supervisor)

    expect(homeOf(supervisor)).toBeVisible()
  })

  it('shows "Wrong credentials" for a wrong password', async () => {
    await signInAs(supervisor, 'a wrong guess')

    expect(screen.getByText('Wrong credentials')).toBeVisible()
  })

  it('shows "Account disabled" for a disabled account', async () => {
    server.publish('accounts', { ...supervisor.account, disabled: true })

    await signInAs(supervisor)

    expect(screen.getByText('Account disabled')).toBeVisible()
  })

  it('asks to try again when the server fails', async () => {
    server.switches.serverFault = true

    await signInAs(supervisor)

    expect(screen.getByText('The server did not answer – try again')).toBeVisible()
  })

  it('names an empty field and sends nothing', async () => {
    await signInAs(supervisor, '')

    expect(screen.getByText('Enter your password.')).toBeVisible()
    expect(server.requests).not.toContain('/auth/login')
  })

  it('returns to Sign-in, not Server setup, at the first sign-out', async () => {
    await signInAs(supervisor)

    await signOut()

    expect(screen.getByLabelText('Employee number')).toBeVisible()
  })
})

describe('a session with no signal', () => {
  it('opens at Home on the seventh day', async () => {
    const handset = await offlineHandsetWithQueueOf(0)
    skipAhead(7 * DAY - HOUR)

    await launch(handset)

    expect(homeOf(supervisor)).toBeVisible()
  })

  it('warns on Home a day before it ends', async () => {
    const handset = await offlineHandsetWithQueueOf(0)
    skipAhead(6 * DAY + HOUR)

    await launch(handset)

    expect(screen.getByText('This session ends tomorrow 05:50')).toBeVisible()
  })

  it('ends after 7 days, and keeps the queue', async () => {
    await launch(await offlineHandsetWithQueueOf(2))

    skipAhead(7 * DAY)
    await wait(SECOND)

    expect(screen.getByText('The session has run out. Sign in again with signal.')).toBeVisible()
    expect(screen.getByText('2 items are waiting on this handset')).toBeVisible()
  })
})

it('returns to Sign-in and keeps the queue when the server revokes the session', async () => {
  const { world } = await launch(await offlineHandsetWithQueueOf(1))
  server.revokeSessions()

  await happen(() => world.setFlightMode(false))

  expect(screen.getByText('The server ended the session. Sign in again.')).toBeVisible()
  expect(screen.getByText('1 item is waiting on this handset')).toBeVisible()
})

it('shows Sign-in and keeps 12 pending items when the keychain throws at start', async () => {
  const handset = await offlineHandsetWithQueueOf(12)
  jest.spyOn(handset.device.keychain, 'read').mockRejectedValue(new Error('Keystore is locked'))

  await launch(handset)

  expect(screen.getByText('12 items are waiting on this handset')).toBeVisible()
})

it('offers Retry when storage cannot be read, and then opens with the whole queue', async () => {
  const handset = await offlineHandsetWithQueueOf(3)
  jest.spyOn(handset.device.storage, 'readAll').mockRejectedValueOnce(new Error('Database is locked'))
  await launch(handset)

  await press('Retry')

  expect(screen.getByText('Offline · 3 pending')).toBeVisible()
})

it('refuses another server while items are waiting', async () => {
  await launch(await offlineHandsetWithQueueOf(1))
  await signOut()
  await press(/^Change server/)

  await type('Server address', 'https://other.test')
  await press('Connect')

  expect(screen.getByText('1 item has not been uploaded')).toBeVisible()
})

it('stays signed out after a restart', async () => {
  const phone = await launchAs(supervisor)
  await signOut()

  await relaunch(phone)

  expect(screen.getByLabelText('Employee number')).toBeVisible()
})

describe('a shift change with no signal', () => {
  /** The day supervisor has used the handset, and the night one hands it back after `meanwhile` has happened. */
  async function handBack (meanwhile = () => {}) {
    const { world } = await launchAs(supervisor)
    await signOut()
    await signInAs(otherSupervisor)
    meanwhile()
    await wait(30 * SECOND)
    await happen(() => world.setFlightMode(true))
    await signOut()
  }

  it('lets in someone who signed in here before', async () => {
    await handBack()

    await signInAs(supervisor)

    expect(homeOf(supervisor)).toBeVisible()
  })

  it('still needs their password', async () => {
    await handBack()

    await signInAs(supervisor, 'a wrong guess')

    expect(screen.getByText('Wrong credentials')).toBeVisible()
  })

  it('keeps them out once their sign-in is 7 days old', async () => {
    await handBack()
    skipAhead(7 * DAY)

    await signInAs(supervisor)

    expect(screen.getByText('The server did not answer – try again')).toBeVisible()
  })

  it.each([
    [
      'their account was disabled',
      () => server.publish('accounts', { ...supervisor.account, disabled: true }),
      'Account disabled'
    ],
    [
      'their password was reset',
      () => server.publish('accounts', { ...supervisor.account, credentialVersion: 2 }),
      /did not answer/
    ]
  ])('keeps them out once %s', async (_, meanwhile, message) => {
    await handBack(meanwhile)

    await signInAs(supervisor)

    expect(screen.getByText(message)).toBeVisible()
  })
})

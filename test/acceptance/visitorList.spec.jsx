import { MINUTE, SECOND } from '@adit/rules'
import { screen } from '@testing-library/react-native'
import { http, HttpResponse } from 'msw'

import { recordSighting } from '../../src/store/roll'
import { signIn } from '../../src/store/session'
import { syncOnce } from '../../src/store/sync'
import { selectOverstayedCount } from '../../src/store/visits'
import { gateOfficer, PASSWORD, SERVER_URL, supervisor, tunnelA } from '../fakeServer'
import { MARIUS, openList, PRIYA, signInAtOtherGate, signPriyaOut } from './atTheGate'
import { happen, launch, launchAs, press, server, settle, signedInHandset, timeToday, type, wait } from './harness'

it('says so when there are no visitors', async () => {
  await openList()

  expect(screen.getByText('No visitors on site')).toBeOnTheScreen()
})

it('moves a visitor to Overstayed within a second of their time, and still counts them on site', async () => {
  await signInAtOtherGate({ ...PRIYA, departure: { time: timeToday('05:51').getTime() } }, MARIUS)
  await openList()
  await wait(MINUTE)
  expect(screen.getByRole('tab', { name: 'Overstayed 0' })).toBeOnTheScreen()

  await wait(SECOND)

  expect(screen.getByRole('tab', { name: 'Overstayed 1' })).toBeOnTheScreen()
  expect(screen.getByRole('tab', { name: 'On site 2' })).toBeOnTheScreen()
})

it('shows the night officer the day\'s overstays on Home', async () => {
  await signInAtOtherGate(PRIYA)
  jest.setSystemTime(timeToday('18:00'))

  await launchAs(gateOfficer)

  expect(screen.getByText('1 overstayed')).toBeOnTheScreen()
})

it('finds a visitor by a registration typed with no spaces', async () => {
  await signInAtOtherGate(PRIYA, MARIUS)
  await openList()

  await press('Search the visitors')
  await type('Name, company or vehicle', 'lb26')

  expect(screen.getByText('Priya Govender')).toBeOnTheScreen()
  expect(screen.queryByText('Marius Steyn')).toBeNull()
})

describe('signing out', () => {
  it('stamps the exit time', async () => {
    await signInAtOtherGate(PRIYA)
    jest.setSystemTime(timeToday('06:20'))
    await openList()

    await signPriyaOut()

    expect(server.records('visits')).toMatchObject([
      { outAt: timeToday('06:20:01').toISOString(), signedOutBy: gateOfficer.account.id }
    ])
  })

  it('does not happen on a double tap', async () => {
    await signInAtOtherGate(PRIYA)
    await openList()

    await press('Sign out Priya Govender')
    await press('Yes, sign out')
    await press('Cancel')

    expect(screen.getByRole('tab', { name: 'On site 1' })).toBeOnTheScreen()
  })

  it('warns when a shared handset has the visitor underground', async () => {
    await signInAtOtherGate(PRIYA)
    const shared = await signedInHandset(supervisor)
    const person = { visitId: server.records('visits')[0].id }
    await shared.store.dispatch(recordSighting({ tunnelId: tunnelA.id, person, direction: 'in', reason: 'visitor' }))
    await shared.store.dispatch(signIn({ employeeNumber: gateOfficer.employee.number, password: PASSWORD }))
    await settle()
    await launch(shared)
    await press(/^Visitors/)

    await press('Sign out Priya Govender')

    expect(screen.getByText('Recorded underground in Tunnel A')).toBeOnTheScreen()
  })

  it('at another gate leaves the visitor overstayed nowhere', async () => {
    const otherGate = await signInAtOtherGate(PRIYA)
    await openList()
    await signPriyaOut()

    jest.setSystemTime(timeToday('07:00'))
    await wait(SECOND)
    await otherGate.dispatch(syncOnce())

    expect(screen.getByRole('tab', { name: 'Overstayed 0' })).toBeOnTheScreen()
    expect(selectOverstayedCount(otherGate.getState())).toBe(0)
  })

  it('offline holds, although the feed still shows the visit open', async () => {
    await signInAtOtherGate(PRIYA)
    const { world } = await openList()
    await happen(() => world.setFlightMode(true))
    await signPriyaOut()

    server.use(http.post(`${SERVER_URL}/visits`, () => HttpResponse.error()))
    const [open] = server.records('visits')
    server.publish('visits', { ...open, expectedOutAt: timeToday('09:00').toISOString() })
    server.publish('visits', { ...open, ...MARIUS, id: 'came-by-the-same-feed' })
    await happen(() => world.setFlightMode(false))

    expect(server.records('visits')[0].outAt).toBeNull()
    expect(screen.getByText('Marius Steyn')).toBeOnTheScreen()
    expect(screen.queryByText('Priya Govender')).toBeNull()
  })

  it('that the server refuses puts the visitor back, with the reason', async () => {
    await signInAtOtherGate(PRIYA)
    await openList()
    server.switches.refuses = () => true

    await signPriyaOut()
    await press(/^Priya Govender/)

    expect(screen.getByText(/^The server will not take this/)).toBeOnTheScreen()
  })
})

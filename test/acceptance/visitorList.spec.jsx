import { MINUTE, SECOND } from '@adit/rules'
import { screen } from '@testing-library/react-native'
import { http, HttpResponse } from 'msw'

import { recordSighting } from '../../src/store/roll'
import { signIn } from '../../src/store/session'
import { syncOnce } from '../../src/store/sync'
import { selectOverstayedCount, signVisitorIn, signVisitorOut } from '../../src/store/visits'
import { SIGNATURE } from '../../src/store/visits/__fixtures__/signatures'
import { ana, gateOfficer, north, otherGateOfficer, PASSWORD, SERVER_URL, supervisor, tunnelA } from '../fakeServer'
import { pickMoment } from './formSteps'
import { happen, launch, launchAs, press, server, settle, signedInHandset, timeToday, type, wait } from './harness'

const PRIYA = { name: 'Priya Govender', company: 'Strata', vehicle: 'LB 26 TF GP', hostId: ana.id }
const MARIUS = { name: 'Marius Steyn', company: 'Steyn Pumps' }

/** Each is due out at 06:50, unless they say otherwise. Answers with that gate's store. */
async function signInAtOtherGate (...visitors) {
  const { store } = await signedInHandset(otherGateOfficer)
  const form = { siteId: north.id, kind: 'external', signatureSvg: SIGNATURE, departure: { hours: 1 } }
  for (const visitor of visitors) await store.dispatch(signVisitorIn({ ...form, ...visitor }))
  await store.dispatch(syncOnce())
  return store
}

async function openList () {
  const phone = await launchAs(gateOfficer)
  await press(/^Visitors/)
  return phone
}

async function openVisit () {
  await openList()
  await press(/^Priya Govender/)
}

async function signPriyaOut () {
  await press('Sign out Priya Govender')
  await wait(SECOND)
  await press('Yes, sign out')
}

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

    expect(server.records('visits')).toMatchObject([{ outAt: timeToday('06:20:01').toISOString(), signedOutBy: gateOfficer.account.id }])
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

describe('a visit\'s details', () => {
  it('name the host and the officer', async () => {
    await signInAtOtherGate(PRIYA)

    await openVisit()

    expect(screen.getByText('Ana Ruvo')).toBeOnTheScreen()
    expect(screen.getByText('05:50 · by Naledi Sithole')).toBeOnTheScreen()
  })

  it('draw the signature as an image, and none of the markup around it', async () => {
    await signInAtOtherGate({ ...PRIYA, signatureSvg: SIGNATURE.replace('</svg>', '<image href="tracker.png"/></svg>') })

    await openVisit()

    const image = screen.getByRole('img', { name: 'Signature of Priya Govender' })
    const drawn = image.findAll(({ type }) => typeof type === 'string').map(({ type }) => type)
    expect(drawn).toEqual(['View', 'RNSVGSvgView', 'RNSVGGroup', 'RNSVGPath'])
  })

  it('lead back to the list after a sign-out', async () => {
    await signInAtOtherGate(PRIYA)
    await openVisit()

    await signPriyaOut()

    expect(screen.getByText('No visitors on site')).toBeOnTheScreen()
  })

  it('offer nothing more once another gate has signed the visitor out', async () => {
    const otherGate = await signInAtOtherGate(PRIYA)
    await openVisit()

    await otherGate.dispatch(signVisitorOut(server.records('visits')[0].id))
    await otherGate.dispatch(syncOnce())
    await wait(30 * SECOND)

    expect(screen.getByText('Signed out 05:50')).toBeOnTheScreen()
    expect(screen.queryByRole('button', { name: 'Extend the stay' })).toBeNull()
  })
})

describe('extending a stay', () => {
  it.each([
    ['the expected departure', '06:00', 'Due out 08:50'],
    ['now, for someone who has overstayed', '10:15', 'Due out 12:15']
  ])('adds the hours to %s', async (_, now, dueOut) => {
    await signInAtOtherGate(PRIYA)
    jest.setSystemTime(timeToday(now))
    await openVisit()

    await press('Extend the stay')
    await press('+2 h', 'radio')
    await press('Extend')

    expect(screen.getByText(dueOut)).toBeOnTheScreen()
  })

  it('stops at 24 h from the sign-in, and names the latest time', async () => {
    await signInAtOtherGate(PRIYA)
    jest.setSystemTime(timeToday('22:00'))
    await openVisit()

    await press('Extend the stay')
    await pickMoment('Pick a time', timeToday('06:00'))

    expect(screen.getByText('A stay lasts 24 h at most. This one must end by tomorrow 05:50.')).toBeOnTheScreen()
    expect(screen.getByRole('button', { name: 'Extend' })).toBeDisabled()
  })

  it('says what to do once the 24 h are used up', async () => {
    await signInAtOtherGate({ ...PRIYA, departure: { hours: 24 } })

    await openVisit()

    expect(screen.getByText('To stay on, they must come to the gate to be signed out and in again.')).toBeOnTheScreen()
  })
})

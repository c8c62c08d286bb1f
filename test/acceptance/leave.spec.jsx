import { randomUUID } from 'node:crypto'
import { SECOND } from '@adit/rules'
import { screen } from '@testing-library/react-native'

import { ana, dineo, superintendentA, supervisor, worker } from '../fakeServer'
import { pickFromRoster, pickMoment, searchRoster } from './formSteps'
import { happen, launchAs, look, press, relaunch, server, type, wait } from './harness'

function publishLeave (start, end, status, { id: employeeId } = worker.employee) {
  const dates = { startDate: `2027-${start}`, endDate: `2027-${end}`, receivedAt: '2027-02-01T08:00:00.000Z' }
  server.publish('leave-requests', { id: randomUUID(), employeeId, type: 'Annual', status, ...dates })
}

const decide = (decision) => server.publish('leave-requests', { ...server.records('leave-requests')[0], ...decision })

async function openLeave (user = worker) {
  const phone = await launchAs(user)
  await press(/^Leave/)
  return phone
}

async function file (start, end) {
  await press(/^Leave type/)
  await press('Sick', 'radio')
  await pickMoment(/^Start date/, new Date(`2027-${start}T12:00`))
  await pickMoment(/^End date/, new Date(`2027-${end}T12:00`))
  await press('File the request')
}

async function withdraw () {
  await press(/^Withdraw:/)
  await look()
  await press('Yes, withdraw')
}

it('check 12: leave for 4–6 March is refused when 3–5 March is approved', async () => {
  publishLeave('03-03', '03-05', 'approved')
  await openLeave()

  await file('03-04', '03-06')

  expect(screen.getByText('These dates overlap approved leave: Annual, 3–5 Mar 2027.')).toBeOnTheScreen()
  expect(server.records('leave-requests')).toHaveLength(1)
})

describe('filing', () => {
  it('saves the user\'s own request and lists it as Pending', async () => {
    await openLeave()
    await type('Reason (optional)', 'Dentist')

    await file('03-03', '03-05')

    expect(screen.getByText('Pending')).toBeOnTheScreen()
    expect(server.records('leave-requests')).toMatchObject([
      { employeeId: worker.employee.id, type: 'Sick', startDate: '2027-03-03', endDate: '2027-03-05', reason: 'Dentist' }
    ])
  })

  it.each([
    ['06-04', '06-05', 'refused'],
    ['06-10', '06-12', 'refused'],
    ['06-11', '06-12', 'accepted']
  ])('%s to %s, with 1–10 June approved, is %s', async (start, end, outcome) => {
    publishLeave('06-01', '06-10', 'approved')
    await openLeave()

    await file(start, end)

    expect(screen.getByText({ refused: /^These dates overlap/, accepted: 'Request saved' }[outcome])).toBeOnTheScreen()
  })

  it('takes 7–8 July again once it has been withdrawn', async () => {
    await openLeave()
    await file('07-07', '07-08')
    await withdraw()

    await file('07-07', '07-08')

    expect(server.records('leave-requests')).toMatchObject([{ status: 'withdrawn' }, { status: 'pending' }])
  })

  it('sees an overlap with a request that has not been uploaded', async () => {
    const { world } = await openLeave()
    await happen(() => world.setFlightMode(true))
    await file('03-03', '03-05')

    await file('03-05', '03-05')

    expect(screen.getByText('These dates overlap pending leave: Sick, 3–5 Mar 2027.')).toBeOnTheScreen()
    expect(screen.queryByText('Request saved')).toBeNull()
  })

  it('refuses an end before the start', async () => {
    await openLeave()

    await file('03-05', '03-04')

    expect(screen.getByText('The end date must not be before the start date.')).toBeOnTheScreen()
  })

  it('does not offer a retired type', async () => {
    server.publish('leave-types', { ...server.records('leave-types').find(({ name }) => name === 'Sick'), active: false })
    await openLeave()

    await press(/^Leave type/)

    expect(screen.getByRole('radio')).toHaveAccessibleName(/^Annual/)
  })
})

describe('a supervisor', () => {
  it('files for a member of the crew', async () => {
    await openLeave(supervisor)
    await pickFromRoster(/^Leave for/, ana)

    await file('03-03', '03-03')

    expect(server.records('leave-requests')).toMatchObject([{ employeeId: ana.id, filedBy: supervisor.account.id }])
  })

  it('cannot pick someone from another crew', async () => {
    await openLeave(supervisor)
    await press(/^Leave for/)

    await searchRoster(dineo.fullName)

    expect(screen.getByText('Nobody found')).toBeOnTheScreen()
  })

  it('sees the crew\'s requests and no others that the handset holds', async () => {
    publishLeave('03-03', '03-05', 'approved', ana)
    publishLeave('03-03', '03-05', 'approved', dineo)

    await openLeave(supervisor)

    expect(screen.getByText('Ana Ruvo')).toBeOnTheScreen()
    expect(screen.queryByText('Dineo Phiri')).toBeNull()
  })

  it('with no crew is told so', async () => {
    await openLeave(superintendentA)

    expect(screen.getByText('No crew assigned')).toBeOnTheScreen()
  })
})

describe('the list', () => {
  it('says so when it is empty', async () => {
    await openLeave()

    expect(screen.getByText('No leave requests yet')).toBeOnTheScreen()
  })

  it('shows a rejection and its reason as they arrive', async () => {
    publishLeave('03-03', '03-05', 'pending')
    await openLeave()

    decide({ status: 'rejected', decisionReason: 'The crew is short that week.' })
    await wait(30 * SECOND)

    expect(screen.getByText('Rejected')).toBeOnTheScreen()
    expect(screen.getByText('The crew is short that week.')).toBeOnTheScreen()
    expect(screen.queryByRole('button', { name: /^Withdraw/ })).toBeNull()
  })

  it('shows the earliest of many requests when asked', async () => {
    for (let day = 10; day <= 30; day++) publishLeave(`01-${day}`, `01-${day}`, 'approved')
    await openLeave()

    await press('Show earlier requests')

    expect(screen.getByText('10 Jan 2027')).toBeOnTheScreen()
  })
})

it('does not take a double tap on Withdraw for its confirmation', async () => {
  publishLeave('03-03', '03-05', 'pending')
  await openLeave()

  await press(/^Withdraw:/)
  await press('Yes, withdraw')

  expect(server.records('leave-requests')).toMatchObject([{ status: 'pending' }])
})

describe('a withdrawal with no signal', () => {
  let phone
  beforeEach(async () => {
    publishLeave('03-03', '03-05', 'pending')
    phone = await openLeave()
    await happen(() => phone.world.setFlightMode(true))
    await withdraw()
  })
  const regainSignal = () => happen(() => phone.world.setFlightMode(false))

  it('shows at once, outlasts a restart and is uploaded later', async () => {
    expect(screen.getByText('Withdrawn')).toBeOnTheScreen()

    await relaunch(phone)
    await regainSignal()

    expect(server.records('leave-requests')).toMatchObject([{ status: 'withdrawn', withdrawnBy: worker.account.id }])
  })

  it('gives way to a decision that came first, and says so', async () => {
    decide({ status: 'approved' })

    await regainSignal()

    expect(screen.getByText('Approved')).toBeOnTheScreen()
    expect(screen.getByText('Too late to withdraw')).toBeOnTheScreen()
  })

  it('that came too late leaves the queue when it is dismissed', async () => {
    decide({ status: 'approved' })
    await regainSignal()

    await press(/^Dismiss:/)

    expect(screen.getByText('Approved')).toBeOnTheScreen()
    await press('Back')
    expect(screen.getByText('All uploaded')).toBeOnTheScreen()
  })
})

describe('a request that the server refused', () => {
  beforeEach(async () => {
    await openLeave()
    server.switches.refuses = () => true
    await file('03-03', '03-05')
    server.switches.refuses = () => false
  })

  it('says why, and is not called saved or pending', () => {
    expect(screen.getByText('The server will not take this.')).toBeOnTheScreen()
    expect(screen.queryByText(/^(Request saved|Pending)$/)).toBeNull()
  })

  it('blocks no dates', async () => {
    await file('03-04', '03-06')

    expect(server.records('leave-requests')).toMatchObject([{ startDate: '2027-03-04' }])
  })

  it('can be removed', async () => {
    await press(/^Remove:/)

    expect(screen.getByText('No leave requests yet')).toBeOnTheScreen()
  })
})

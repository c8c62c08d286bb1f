import { screen } from '@testing-library/react-native'

import { clockPerson } from '../../src/store/punches'
import { recordSighting } from '../../src/store/roll'
import { ana, ben, supervisor, tunnelA } from '../fakeServer'
import { launch, launchAs, press, pressInTurn, server, signedInHandset } from './harness'

const punchIn = (employee) => clockPerson({
  employeeId: employee.id, tunnelId: tunnelA.id, direction: 'in', matchScore: 0.9
})

async function openQueueAfter (...saves) {
  const handset = await signedInHandset(supervisor)
  for (const save of saves) await handset.store.dispatch(save)
  await launch(handset)
  await press(/^Sync queue/)
}

const goUnreachable = () => { server.switches.unreachable = true }

it('says so when nothing is waiting', async () => {
  await launchAs(supervisor)

  await press(/^Sync queue/)

  expect(screen.getByText('Everything is uploaded')).toBeVisible()
})

it('lists what is waiting, and why', async () => {
  await openQueueAfter(goUnreachable, punchIn(ana))

  expect(screen.getByText('Ana Ruvo')).toBeOnTheScreen()
  expect(screen.getByText('In punch · Tunnel A · 05:50')).toBeOnTheScreen()
  expect(screen.getByText('No answer from the server')).toBeOnTheScreen()
})

it('shows the server\'s reason beside a refused item', async () => {
  server.switches.refuses = (record) => record.employeeId === ben.id

  await openQueueAfter(punchIn(ana), punchIn(ben))

  expect(screen.getByText('The server will not take this.')).toBeOnTheScreen()
  expect(screen.queryByText('Ana Ruvo')).toBeNull()
})

it('sends a refused item again on "Retry now"', async () => {
  server.switches.refuses = () => true
  await openQueueAfter(punchIn(ana))
  server.switches.refuses = () => false

  await press('Retry now')

  expect(server.records('punches')).toHaveLength(1)
})

it('does not offer to discard the refused In of someone who is still underground', async () => {
  server.switches.refuses = () => true

  await openQueueAfter(punchIn(ana))

  expect(screen.getByText('Failed')).toBeOnTheScreen()
  expect(screen.queryByRole('button', { name: /^Discard/ })).toBeNull()
})

it('discards a refused item, after asking, once the person is out', async () => {
  server.switches.refuses = (record) => record.direction === 'in'
  const seenOut = recordSighting({
    tunnelId: tunnelA.id, person: { employeeId: ana.id }, direction: 'out', reason: 'outRefused'
  })
  await openQueueAfter(punchIn(ana), seenOut)

  await pressInTurn('Discard: In punch, Ana Ruvo', 'Discard for good')

  expect(screen.getByText('Everything is uploaded')).toBeOnTheScreen()
})

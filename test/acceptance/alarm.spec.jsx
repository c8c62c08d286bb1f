import { randomUUID } from 'node:crypto'
import { SECOND, toInstant } from '@adit/rules'
import { fireEvent, screen, within } from '@testing-library/react-native'
import { Keyboard, Modal } from 'react-native'

import { ana, ben, gateOfficer, superintendentA, supervisor, tunnelA } from '../fakeServer'
import { nextSync, startRoll } from './duringABlast'
import { button, fillStorage, happen, launchAs, look, press, pressInTurn, relaunch, server, wait } from './harness'

function raiseAlarm (employee, kind = 'enteredClosed') {
  const now = toInstant(Date.now())
  const person = {
    employeeId: employee.id, name: employee.fullName, reason: 'clockedIn', since: now, recordedBy: supervisor.account.id
  }
  const alarm = { id: randomUUID(), callOutId: randomUUID(), tunnelId: tunnelA.id, kind, people: [person], raisedAt: now }
  server.publish('alarms', alarm)
  return alarm
}

const alarmTitle = () => screen.queryByText('Stop the blast')

it.each([
  ['enteredClosed', 'Went into Tunnel A after it was cleared'],
  ['contested', 'Inside Tunnel A when it was cleared']
])('names the tunnel and the person, and says what to do (%s)', async (kind, heading) => {
  raiseAlarm(ana, kind)

  await launchAs(supervisor)

  expect(screen.getByText(heading)).toBeOnTheScreen()
  expect(screen.getByText('Ana Ruvo')).toBeOnTheScreen()
  expect(screen.getByText('Tell the blaster and the superintendent now.')).toBeOnTheScreen()
})

it('does not ring at the gate', async () => {
  raiseAlarm(ana)

  await launchAs(gateOfficer)

  expect(alarmTitle()).toBeNull()
})

it('comes over an open dialog in a window of its own, and puts the keyboard away', async () => {
  await startRoll()
  await pressInTurn('Clear tunnel')
  const dismiss = jest.spyOn(Keyboard, 'dismiss')

  raiseAlarm(ana)
  await nextSync()

  expect(within(screen.UNSAFE_getByType(Modal)).getByText('Stop the blast')).toBeOnTheScreen()
  expect(dismiss).toHaveBeenCalled()
})

it('is not acknowledged by a tap that was meant for the screen under it', async () => {
  raiseAlarm(ana)
  await launchAs(supervisor)

  await press('Acknowledge')

  expect(alarmTitle()).toBeOnTheScreen()
})

describe('once it rings', () => {
  let phone, alarm

  const rounds = () => phone.world.vibrations.filter((pattern) => pattern === 'alarm').length

  beforeEach(async () => {
    phone = await startRoll()
    alarm = raiseAlarm(ana)
    await nextSync()
    await look()
  })

  it('vibrates until it is acknowledged', async () => {
    await wait(12 * SECOND)
    expect(rounds()).toBe(3)

    await press('Acknowledge')
    await wait(12 * SECOND)

    expect(rounds()).toBe(3)
  })

  it('records who acknowledged it', async () => {
    await press('Acknowledge')

    expect(server.records('alarms')).toMatchObject([{ acknowledgedBy: superintendentA.account.id }])
  })

  it('stays when Android\'s back button is pressed', () => {
    fireEvent(alarmTitle(), 'requestClose')

    expect(alarmTitle()).toBeOnTheScreen()
  })

  it('stays after a restart with no signal', async () => {
    await happen(() => phone.world.setFlightMode(true))

    await relaunch(phone)

    expect(alarmTitle()).toBeOnTheScreen()
  })

  it('stops when it is acknowledged elsewhere', async () => {
    server.publish('alarms', { ...alarm, acknowledgedAt: toInstant(Date.now()) })
    await nextSync()

    expect(alarmTitle()).toBeNull()
  })

  it('does not let a second name be acknowledged unseen', async () => {
    raiseAlarm(ben)
    await nextSync()

    expect(screen.getByText('Ben Okoro')).toBeOnTheScreen()
    expect(button('Acknowledge')).toBeDisabled()
  })

  it('can be silenced when the acknowledgement cannot be saved', async () => {
    fillStorage(phone)
    await pressInTurn('Acknowledge')
    expect(screen.getByText('Not saved')).toBeOnTheScreen()

    await pressInTurn('Silence this handset')

    expect(alarmTitle()).toBeNull()
  })

  it('rings for a new name after being silenced', async () => {
    fillStorage(phone)
    await pressInTurn('Acknowledge', 'Silence this handset')

    raiseAlarm(ben)
    await nextSync()

    expect(screen.getByText('Ben Okoro')).toBeOnTheScreen()
  })

  it('does not come back when the server refuses the acknowledgement', async () => {
    server.switches.refuses = () => true

    await press('Acknowledge')
    await nextSync()

    expect(alarmTitle()).toBeNull()
  })
})

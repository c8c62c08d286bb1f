import { SECOND } from '@adit/rules'
import { screen } from '@testing-library/react-native'

import { colors } from '../../src/styles'
import { ana, ben, south, superintendentA, supervisor, tunnelB } from '../fakeServer'
import { clock, lastResult, openClock, pressAndroidBack } from './atThePortal'
import { launchAs, press, relaunch, server, wait } from './harness'

const tunnelC = { id: 'tunnel-c', siteId: south.id, name: 'Tunnel C' }

const heading = (name) => screen.getByRole('heading', { name })
const assignSites = (siteIds) => server.publish('accounts', { ...supervisor.account, siteIds })

async function changeTunnel (name) {
  await press('Change the site or tunnel')
  await press(name)
}

describe('the site and tunnel', () => {
  it('go on the punch', async () => {
    await openClock()
    await changeTunnel('Tunnel B, North Reef')

    await clock(ana)

    expect(server.records('punches')).toMatchObject([{ tunnelId: tunnelB.id }])
  })

  it('are remembered after a restart', async () => {
    server.publish('tunnels', tunnelC)
    assignSites([...supervisor.account.siteIds, south.id])
    const phone = await openClock()
    await changeTunnel('Tunnel C, South Decline')

    await relaunch(phone)
    await press(/^Clock/)

    expect(heading('Tunnel C')).toBeOnTheScreen()
    expect(screen.getByText('South Decline')).toBeOnTheScreen()
  })

  it('need no picking where there is one tunnel', async () => {
    server.publish('tunnels', tunnelC)
    assignSites([south.id])
    await launchAs(supervisor)

    await press(/^Clock/)

    expect(heading('Tunnel C')).toBeOnTheScreen()
  })

  it('give way to advice when the account is moved to a site with no tunnel', async () => {
    await openClock()

    assignSites([south.id])
    await wait(31 * SECOND)

    expect(screen.getByText('No tunnel to clock at')).toBeOnTheScreen()
  })
})

describe('the direction', () => {
  it.each([
    ['In', colors.amber],
    ['Out', colors.text]
  ])('lights the %s sign in its own colour', async (name, backgroundColor) => {
    await openClock()

    await press(name, 'radio')

    expect(screen.getByRole('radio', { name, checked: true })).toHaveStyle({ backgroundColor })
  })

  it('is In again each time that Clock is opened', async () => {
    await openClock()
    await press('Out', 'radio')

    await press('Back')
    await press(/^Clock/)

    expect(screen.getByRole('radio', { name: 'In' })).toBeChecked()
  })
})

describe('the crew\'s progress', () => {
  const tally = () => screen.getByRole('button', { name: /^Crew/ })
  const leave = { id: 'leave-1', employeeId: ben.id, startDate: '2027-02-26', endDate: '2027-03-01', status: 'approved' }
  const giveBenLeave = (particulars) => server.publish('leave-requests', { ...leave, ...particulars })

  it('counts who is in, not yet in and on leave', async () => {
    giveBenLeave()
    await openClock()

    await clock(ana)

    expect(tally()).toHaveAccessibleName('Crew: 1 in, 1 not yet in, 1 on leave')
  })

  it.each([
    ['is not yet approved', { status: 'pending' }],
    ['ended yesterday', { endDate: '2027-02-28' }]
  ])('expects someone whose leave %s', async (_, particulars) => {
    giveBenLeave(particulars)

    await openClock()

    expect(tally()).toHaveAccessibleName('Crew: 0 in, 3 not yet in, 0 on leave')
  })

  it('counts as in someone who goes underground on their day of leave', async () => {
    giveBenLeave()
    await openClock()

    await clock(ben)

    expect(tally()).toHaveAccessibleName('Crew: 1 in, 2 not yet in, 0 on leave')
  })

  it('lists the names, with those still awaited first', async () => {
    giveBenLeave()
    await openClock()
    await clock(ana)

    await press(/^Crew/)

    expect(screen.getAllByText(/^(\d|Ana|Ben|Carl) /).map(({ children }) => children.join('')))
      .toEqual(['1 not yet in', 'Carl Joubert', '1 in', 'Ana Ruvo', '1 on leave', 'Ben Okoro'])
  })

  it('says when someone is in another tunnel', async () => {
    await openClock()
    await clock(ana)
    await changeTunnel(/^Tunnel B/)

    await press(/^Crew/)

    expect(screen.getByText('Tunnel A since 05:50')).toBeOnTheScreen()
  })

  it('closes on Android\'s back button, leaving Clock as it was', async () => {
    await openClock()
    await clock(ana)
    await press(/^Crew/)

    await pressAndroidBack()

    expect(lastResult().getByText('Ana Ruvo · In 05:50')).toBeOnTheScreen()
  })

  it('says "No crew assigned" to an account with none, which can still clock', async () => {
    await openClock({ user: superintendentA })

    await clock(ana)

    expect(screen.getByText('No crew assigned')).toBeOnTheScreen()
    expect(server.records('punches')).toHaveLength(1)
  })
})

import { MINUTE } from '@adit/rules'
import { fireEvent, screen } from '@testing-library/react-native'
import { ScrollView } from 'react-native'

import { HUGE_SIGNATURE, padMarkup, SIGNATURE } from '../../src/store/visits/__fixtures__/signatures'
import { colors } from '../../src/styles'
import { ana, gateOfficer, ines, north, south } from '../fakeServer'
import { pickFromRoster, pickMoment } from './formSteps'
import { fillStorage, happen, launchAs, press, relaunch, server, timeToday, type, wait } from './harness'

const onPad = (event, value) => happen(() => fireEvent(screen.getByTestId('signature-pad'), event, value))
const sign = (markup) => onPad('change', markup)
const assignSites = (...sites) => server.publish('accounts', {
  ...gateOfficer.account, siteIds: sites.map(({ id }) => id)
})

async function openForm () {
  const phone = await launchAs(gateOfficer)
  await press(/^Visitor sign-in/)
  return phone
}

async function openFilledForm () {
  const phone = await openForm()
  await type('Name', ' Priya Govender ')
  await type('Company', 'Strata')
  await press('2 h', 'radio')
  await sign(SIGNATURE)
  return phone
}

async function fillInForInes () {
  await press('Company employee', 'radio')
  await pickFromRoster(/^Name/, ines, 'munoz')
  await press('4 h', 'radio')
}

it('check 10: a visitor who is due out in 1 minute is under Overstayed, in red, after 2', async () => {
  await openFilledForm()
  await pickMoment(/^Due out/, timeToday('05:51'))
  await press('Sign in')
  await press('Overstayed 0', 'tab')
  expect(screen.queryByText('Priya Govender')).toBeNull()

  await wait(2 * MINUTE)

  expect(screen.getByRole('tab', { name: 'Overstayed 1' })).toBeSelected()
  expect(screen.getByText('Priya Govender')).toHaveStyle({ color: colors.red })
})

it('check 11: a company employee is filled in from the roster, and needs no signature', async () => {
  await openForm()

  await fillInForInes()

  expect(screen.getByRole('button', { name: 'Name: Inés Muñoz' })).toBeOnTheScreen()
  expect(screen.getByText('South Decline')).toBeOnTheScreen()
  expect(screen.queryByTestId('signature-pad')).toBeNull()
  await press('Sign in')
  expect(server.records('visits')).toMatchObject([
    { kind: 'employee', employeeId: ines.id, company: 'South Decline', signatureSvg: null }
  ])
})

it('saves an external visitor with vehicle, host and signature', async () => {
  await openFilledForm()
  await type('Vehicle registration (optional)', 'LB 26 TF GP')
  await pickFromRoster(/^Host/, ana)

  await press('Sign in')

  expect(server.records('visits')).toMatchObject([
    {
      siteId: north.id,
      name: 'Priya Govender',
      company: 'Strata',
      vehicle: 'LB 26 TF GP',
      hostId: ana.id,
      signatureSvg: SIGNATURE
    }
  ])
})

it('saves no host who was removed again', async () => {
  await openFilledForm()
  await pickFromRoster(/^Host/, ana)
  await press('Remove the host')

  await press('Sign in')

  expect(server.records('visits')).toMatchObject([{ hostId: null }])
})

it('says what an empty form lacks', async () => {
  await openForm()

  await press('Sign in')

  const errors = [/visitor's name/, /visitor's company/, /when the visitor will leave/, /^Ask the visitor to sign/]
  for (const error of errors) {
    expect(screen.getByText(error)).toBeOnTheScreen()
  }
})

it('warns of an employee who is already on site', async () => {
  await openForm()
  await fillInForInes()
  await press('Sign in')
  await press('Sign in a visitor')

  await fillInForInes()

  expect(screen.getByText('Already on site since 05:50')).toBeOnTheScreen()
})

describe('the signature', () => {
  it('is drawn without scrolling the form', async () => {
    await openForm()
    const formScrolls = () => screen.UNSAFE_getAllByType(ScrollView).at(-1).props.scrollEnabled

    await onPad('drawingChange', true)
    expect(formScrolls()).toBe(false)
    await onPad('drawingChange', false)
    expect(formScrolls()).toBe(true)
  })

  it.each([
    ['a dot', padMarkup([[100, 80]]), /is not a signature/],
    ['a speck', padMarkup([[100, 80], [108, 83]]), /is not a signature/],
    ['too large', HUGE_SIGNATURE, /^The signature is over 200 KB/]
  ])('is refused when it is %s', async (_, markup, error) => {
    await openFilledForm()
    await sign(markup)

    await press('Sign in')

    expect(screen.getByText(error)).toBeOnTheScreen()
    expect(server.records('visits')).toEqual([])
  })

  it('is asked for again once it is cleared', async () => {
    await openFilledForm()
    await press('Clear the signature')

    await press('Sign in')

    expect(screen.getByText(/^Ask the visitor to sign/)).toBeOnTheScreen()
  })
})

describe('the departure', () => {
  it('is tomorrow when 02:00 is picked at 22:00', async () => {
    jest.setSystemTime(timeToday('22:00'))
    await openFilledForm()

    await pickMoment(/^Due out/, timeToday('02:00'))
    await press('Sign in')

    expect(screen.getByText('Due out tomorrow 02:00')).toBeOnTheScreen()
    expect(server.records('visits')).toMatchObject([{ expectedOutAt: new Date('2027-03-02T02:00').toISOString() }])
  })

  it('counts its hours from the sign-in, not from the tap', async () => {
    await openFilledForm()
    await wait(3 * MINUTE)

    await press('Sign in')

    expect(screen.getByText('Due out 07:53')).toBeOnTheScreen()
  })

  it('is refused if it passes while the form is open', async () => {
    await openFilledForm()
    await pickMoment(/^Due out/, timeToday('05:51'))
    await wait(MINUTE)

    await press('Sign in')

    expect(screen.getByText(/^That time has passed/)).toBeOnTheScreen()
  })
})

describe('the site', () => {
  it('must be chosen by an officer who has several', async () => {
    assignSites(north, south)
    await openFilledForm()

    await press('Sign in')

    expect(screen.getByText('Choose the site.')).toBeOnTheScreen()
  })

  it('is remembered for the next visitor', async () => {
    assignSites(north, south)
    await openFilledForm()
    await press('South Decline', 'radio')
    await press('Sign in')

    await press('Sign in a visitor')
    await fillInForInes()
    await press('Sign in')

    expect(server.records('visits')).toMatchObject([{ siteId: south.id }, { siteId: south.id }])
  })

  it('is explained to an officer who has none', async () => {
    assignSites()

    await openForm()

    expect(screen.getByText('No site assigned')).toBeOnTheScreen()
  })
})

describe('leaving the form', () => {
  it('leads from Home to the visitor list, and from there back to Home', async () => {
    await openFilledForm()

    await press('Sign in')
    expect(screen.getByRole('tab', { name: 'On site 1' })).toBeSelected()
    await press('Back')
    expect(screen.getByText('1 on site')).toBeOnTheScreen()
  })

  it('returns to On site, where the new visitor is, when it was opened from Overstayed', async () => {
    await launchAs(gateOfficer)
    await press(/^Visitors/)
    await press('Overstayed 0', 'tab')
    await press('Sign in a visitor')
    await fillInForInes()

    await press('Sign in')

    expect(screen.getByRole('tab', { name: 'On site 1' })).toBeSelected()
  })

  it('asks before losing what was entered', async () => {
    await openFilledForm()

    await press('Back')

    expect(screen.getByText('Leave without saving?')).toBeOnTheScreen()
  })

  it('does not happen when the save fails', async () => {
    fillStorage(await openFilledForm())

    await press('Sign in')

    expect(screen.getByText('Not saved')).toBeOnTheScreen()
    expect(screen.getByLabelText('Company')).toHaveDisplayValue('Strata')
  })
})

it('keeps a visitor who was signed in with no signal through a restart, and uploads them later', async () => {
  const phone = await openFilledForm()
  await happen(() => phone.world.setFlightMode(true))
  await press('Sign in')
  expect(screen.getByText('Waiting to upload')).toBeOnTheScreen()

  await relaunch(phone)
  await happen(() => phone.world.setFlightMode(false))

  expect(server.records('visits')).toMatchObject([{ name: 'Priya Govender', signatureSvg: SIGNATURE }])
})

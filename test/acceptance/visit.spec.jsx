import { SECOND } from '@adit/rules'
import { screen } from '@testing-library/react-native'

import { syncOnce } from '../../src/store/sync'
import { signVisitorOut } from '../../src/store/visits'
import { SIGNATURE } from '../../src/store/visits/__fixtures__/signatures'
import { openVisit, PRIYA, signInAtOtherGate, signPriyaOut } from './atTheGate'
import { pickMoment } from './formSteps'
import { press, pressInTurn, server, timeToday, wait } from './harness'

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

    await pressInTurn('Extend the stay')
    await press('+2 h', 'radio')
    await press('Extend')

    expect(screen.getByText(dueOut)).toBeOnTheScreen()
  })

  it('stops at 24 h from the sign-in, and names the latest time', async () => {
    await signInAtOtherGate(PRIYA)
    jest.setSystemTime(timeToday('22:00'))
    await openVisit()

    await pressInTurn('Extend the stay')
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

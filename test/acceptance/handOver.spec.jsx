import { MINUTE } from '@adit/rules'
import { fireEvent, screen } from '@testing-library/react-native'
import QRCode from 'react-native-qrcode-svg'

import { readCode } from '../../src/handOver'
import { ana, ben, superintendentA, supervisor, tunnelB } from '../fakeServer'
import {
  clock, clockedIn, counts, crowdUnderground, nextSync, offlineHandset, on, openCallOuts, regainSignal, rowOf, setTime,
  startRoll
} from './duringABlast'
import { fillStorage, happen, look, press, pressInTurn, server, settle, signedInHandset, wait } from './harness'

const codeOnScreen = () => screen.UNSAFE_getByType(QRCode).props.value

/** The codes that a handset shows by itself, once round. It knows of no call-out. */
async function codesShownBy (handset, tunnelName = 'Tunnel A') {
  await openCallOuts(handset)
  await press(`Hand-over: ${tunnelName}`)

  const codes = []
  do {
    codes.push(codeOnScreen())
    await wait(500)
  } while (!screen.queryByText(/^Code 1 of/))

  screen.unmount()
  return codes
}

async function openScanner (handset) {
  await startRoll(handset)
  await pressInTurn('More actions', /^Hand-over/)
}

async function scan (...codes) {
  for (const code of codes) {
    fireEvent(screen.getByTestId('code-scanner'), 'code', code)
    await settle()
  }
}

const isHeard = () => Boolean(screen.queryByText(/ is heard$/)) && !screen.queryByText(/not been heard/)

describe('with no signal, and an In that only the portal\'s handset holds', () => {
  let portal, own

  beforeEach(async () => {
    portal = await offlineHandset(supervisor)
    own = await offlineHandset(superintendentA)
    await on(portal, clock(ana, 'in'))
    setTime('14:00')
  })

  async function scanPortal (tunnelName) {
    const codes = await codesShownBy(portal, tunnelName)
    await openScanner(own)
    await scan(...codes)
  }

  it('scanning twice puts her Inside once', async () => {
    const codes = [...await codesShownBy(portal), ...await codesShownBy(portal)]
    await openScanner(own)

    await scan(...codes)
    await press('Back')

    expect(counts()).toBe('Inside 1, Unaccounted 0, Confirmed out 0')
    expect(rowOf(ana)).toHaveTextContent(/Clocked In 05:50 by Sipho Dube/)
  })

  it('a scanned handset is not named in the confirmation', async () => {
    await scanPortal()

    await pressInTurn('Back', 'Mark out: Ana Ruvo', 'Clear tunnel')

    expect(screen.getByTestId('modal')).not.toHaveTextContent(/not been heard/)
  })

  it('the server later holds her In once, closed by the mark-out', async () => {
    await scanPortal()
    await pressInTurn('Back', 'Mark out: Ana Ruvo')

    await happen(() => own.world.setFlightMode(false))
    await regainSignal(portal)
    await nextSync()

    expect(server.records('punches').filter(({ direction }) => direction === 'in')).toHaveLength(1)
    expect(counts()).toBe('Inside 0, Unaccounted 0, Confirmed out 1')
  })

  it('a stale code gives its names, but the handset is not heard', async () => {
    portal.world.clockErrorMs = -3 * MINUTE

    await scanPortal()

    expect(screen.getByText('This code is out of date')).toBeOnTheScreen()
    expect(screen.getByText('Ana Ruvo')).toBeOnTheScreen()
    expect(screen.getByText('1 handset has not been heard')).toBeOnTheScreen()
  })

  it('another tunnel\'s code gives nothing', async () => {
    await on(portal, clock(ben, 'in', { tunnel: tunnelB }))

    await scanPortal('Tunnel B')

    expect(screen.getByText('That code is for Tunnel B')).toBeOnTheScreen()
    expect(screen.queryByText('Ben Okoro')).toBeNull()
    expect(screen.getByText('1 handset has not been heard')).toBeOnTheScreen()
  })

  it.each([
    ['foreign', () => 'WIFI:S:Canteen;;', 'That is not an Adit code'],
    ['damaged', (code) => code.slice(0, -12), 'That code is damaged'],
    ['oversized', (code) => code.padEnd(2900, 'A'), 'That code is too large to be a hand-over']
  ])('a code that is %s is refused, and the scan goes on', async (_, spoil, message) => {
    const [code] = await codesShownBy(portal)
    await openScanner(own)

    await scan(spoil(code))
    expect(screen.getByText(message)).toBeOnTheScreen()
    expect(screen.queryByText('Ana Ruvo')).toBeNull()

    await scan(code)
    expect(isHeard()).toBe(true)
  })

  it('a code that cannot be saved does not count as heard', async () => {
    const [code] = await codesShownBy(portal)
    await openScanner(own)
    fillStorage(own)

    await scan(code, code)

    expect(screen.getByText('Not saved')).toBeOnTheScreen()
    expect(screen.getByText('1 handset has not been heard')).toBeOnTheScreen()
  })

  it('the same code is taken once there is room to save it', async () => {
    const [code] = await codesShownBy(portal)
    await openScanner(own)
    const freeStorage = fillStorage(own)
    await scan(code)

    freeStorage()
    await scan(code)

    expect(isHeard()).toBe(true)
  })
})

describe('forty names in several codes', () => {
  let codes

  beforeEach(async () => {
    const [portal, own] = [await signedInHandset(supervisor), await offlineHandset(superintendentA)]
    crowdUnderground(40)
    setTime('14:00')
    codes = await codesShownBy(portal)
    await openScanner(own)
  })

  it('all arrive, scanned backwards', async () => {
    await scan(...codes.toReversed())

    expect(screen.getByText('40 new names on the roll')).toBeOnTheScreen()
    expect(isHeard()).toBe(true)
  })

  it('arrive in part from a partial scan, which does not count as heard', async () => {
    await scan(codes[0])

    expect(screen.getByText(`1 of ${codes.length} codes read`)).toBeOnTheScreen()
    expect(screen.getByText(`${readCode(codes[0]).entries.length} new names on the roll`)).toBeOnTheScreen()
    expect(screen.getByText('1 handset has not been heard')).toBeOnTheScreen()
  })
})

describe('the codes on show', () => {
  it('are still fresh after ten minutes', async () => {
    await openCallOuts(await clockedIn(ana))
    await press('Hand-over: Tunnel A')

    setTime('06:00')
    await look()

    expect(Date.now() - Date.parse(readCode(codeOnScreen()).madeAt)).toBeLessThan(MINUTE)
  })

  it('take in an entry that arrives meanwhile', async () => {
    await openCallOuts(await clockedIn(ana))
    await press('Hand-over: Tunnel A')

    await clockedIn(ben)
    await wait(MINUTE / 2)
    await look()

    expect(screen.getByText('2 names')).toBeOnTheScreen()
  })

  it('need no camera', async () => {
    const handset = await clockedIn(ana)
    handset.world.permissions.camera = 'blocked'

    expect(await codesShownBy(handset)).toHaveLength(1)
  })
})

it('stops the scanner in the background', async () => {
  const handset = await signedInHandset(superintendentA)
  await openScanner(handset)

  await happen(() => handset.world.setInForeground(false))

  expect(screen.getByTestId('code-scanner')).toHaveProp('isActive', false)
})

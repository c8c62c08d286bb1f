import { SECOND } from '@adit/rules'
import { screen } from '@testing-library/react-native'

import { ana, supervisor } from '../fakeServer'
import { camera, openClock } from './atThePortal'
import { happen, launchAs, press, relaunch, server, showFace, wait } from './harness'

describe('the camera', () => {
  it('gives the same hint and the same match from the back and the front', async () => {
    await openClock()

    for (const [facing, other] of [['back', 'front'], ['front', 'back']]) {
      expect(camera()).toHaveProp('facing', facing)
      await showFace(ana, { pose: { down: 0.6 }, frames: 20 })
      expect(screen.getByText('Centre your face')).toBeOnTheScreen()
      await showFace(ana)
      expect(screen.getByText('Ana Ruvo')).toBeOnTheScreen()

      await press('This is not Ana Ruvo')
      await press(`Use the ${other} camera`)
    }
  })

  it('faces the same way after a restart', async () => {
    const phone = await openClock()
    await press('Use the front camera')

    await relaunch(phone)
    await press(/^Clock/)

    expect(camera()).toHaveProp('facing', 'front')
  })

  it('keeps its torch lit across a look at the crew', async () => {
    await openClock()
    await press('Torch', 'switch')

    await press(/^Crew/)
    await press('Back')

    expect(camera()).toHaveProp('torch', true)
  })

  it('says when it has failed, and starts again on Retry', async () => {
    await openClock()
    await happen(() => camera().props.onError(new Error('In use')))
    expect(screen.getByText('The camera stopped')).toBeOnTheScreen()

    await press('Retry')

    expect(camera()).toHaveProp('isActive', true)
  })

  it('can be swapped for the other one when it has failed', async () => {
    await openClock()
    await happen(() => camera().props.onError(new Error('Broken')))

    await press('Use the front camera')

    expect(camera().props).toMatchObject({ isActive: true, facing: 'front' })
  })
})

describe('camera and GPS', () => {
  const running = (world) => ({ camera: camera().props.isActive, gps: world.isGpsOn() })

  it('stop in the background, and start again on return', async () => {
    const { world } = await openClock()

    await happen(() => world.setInForeground(false))
    expect(running(world)).toEqual({ camera: false, gps: false })

    await happen(() => world.setInForeground(true))
    expect(running(world)).toEqual({ camera: true, gps: true })
  })

  it('stay off while another screen covers Clock', async () => {
    const templates = server.records('face-templates')
    templates.forEach((template) => server.publish('face-templates', { ...template, vector: null }))
    const { world } = await openClock()
    await press('Enrol faces')

    templates.forEach((template) => server.publish('face-templates', template))
    await wait(31 * SECOND)

    expect(running(world)).toEqual({ camera: false, gps: false })
  })
})

it('keeps the GPS warm while a name is picked', async () => {
  const { world } = await openClock()

  await press('Pick name')

  expect(world.isGpsOn()).toBe(true)
})

it('turns the GPS off on leaving Clock', async () => {
  const { world } = await openClock()

  await press('Back')

  expect(world.isGpsOn()).toBe(false)
})

describe('permissions', () => {
  async function openClockWith (permissions, { userAllows = false } = {}) {
    const { device, world } = await launchAs(supervisor)
    Object.assign(world.permissions, permissions)
    const requests = []
    device.permissions.request = async (name) => {
      requests.push(name)
      if (userAllows) world.permissions[name] = 'granted'
      return world.permissions[name]
    }

    await press(/^Clock/)
    await press(/^Tunnel A/)
    return { world, requests }
  }

  async function visitSettings (world, changes) {
    await happen(() => world.setInForeground(false))
    Object.assign(world.permissions, changes)
    await happen(() => world.setInForeground(true))
  }

  it('are asked for in turn on the first visit', async () => {
    const { world, requests } = await openClockWith({ camera: 'denied', location: 'denied' }, { userAllows: true })

    expect(requests).toEqual(['camera', 'location'])
    expect(world.isGpsOn()).toBe(true)
  })

  it.each([
    [{ camera: 'denied' }, 'Adit needs the camera'],
    [{ location: 'blocked' }, 'Adit needs your location'],
    [{ location: 'approximate' }, 'Adit needs precise location']
  ])('block Clock when they are %j, with a link to Settings', async (permissions, message) => {
    const { world } = await openClockWith(permissions)

    await press('Open Settings')

    expect(screen.getByText(message)).toBeOnTheScreen()
    expect(screen.queryByTestId('face-camera')).toBeNull()
    expect(world.settingsOpened).toBe(1)
  })

  it('are read again on return from Settings', async () => {
    const { world } = await openClockWith({ camera: 'blocked' })

    await visitSettings(world, { camera: 'granted' })

    expect(camera()).toHaveProp('isActive', true)
  })

  it('block Clock and stop the GPS when one is taken away', async () => {
    const { world } = await openClockWith({})

    await visitSettings(world, { location: 'approximate' })

    expect(screen.getByText('Adit needs precise location')).toBeOnTheScreen()
    expect(world.isGpsOn()).toBe(false)
  })

  it('are not asked for again at each return, which on Android would never end', async () => {
    const { world, requests } = await openClockWith({ camera: 'denied' })

    await visitSettings(world, {})

    expect(requests).toEqual(['camera'])
  })
})

import { DAY } from '@adit/rules'
import { HttpResponse } from 'msw'

import { server, signedInHandset } from '../../../test/acceptance/harness'
import { ana, ben, gateOfficer, north, otherSupervisor, south, supervisor, tunnelA, worker } from '../../../test/fakeServer'
import {
  clockIn, flush, handTo, intercept, queueOf, restart, select, skipAhead, sync
} from '../../../test/support/storeSteps'
import { selectTemplates } from '../faces'
import { selectSite, selectTunnel } from '../roster'
import { selectAccount, selectWhySessionEnded } from '.'

let handset

beforeEach(async () => { handset = await signedInHandset(supervisor) })

const refusing = (status, code) => () => HttpResponse.json({ code, message: 'No.' }, { status })

async function expectNoOfflineSignIn (user) {
  handset.world.setFlightMode(true)
  await expect(handTo(handset, user)).rejects.toMatchObject({ kind: 'signInNeedsServer' })
}

it('outlasts a restart straight after sign-in', async () => {
  await handTo(handset, otherSupervisor)

  await restart(handset)

  expect(select(handset, selectAccount)).toEqual(otherSupervisor.account)
})

it('counts its 7 days from the last sync', async () => {
  skipAhead(6 * DAY)
  await sync(handset)
  await flush(handset)
  skipAhead(6 * DAY)

  await restart(handset)

  expect(select(handset, selectAccount)).toEqual(supervisor.account)
})

it('cannot be taken up again with no signal once the server has ended it', async () => {
  server.revokeSessions()
  await sync(handset)

  await expectNoOfflineSignIn(supervisor)
})

it('cannot be had with no signal for a password that the server has since refused', async () => {
  intercept('/auth/login', refusing(401, 'wrongCredentials'))
  await expect(handTo(handset, supervisor)).rejects.toMatchObject({ kind: 'wrongCredentials' })

  await expectNoOfflineSignIn(supervisor)
})

it('can still be had with no signal after someone has mistyped the password', async () => {
  await expect(handTo(handset, supervisor, 'a wrong guess')).rejects.toMatchObject({ kind: 'wrongCredentials' })
  handset.world.setFlightMode(true)

  await handTo(handset, supervisor)

  expect(select(handset, selectAccount)).toEqual(supervisor.account)
})

describe('a shared handset', () => {
  it('gives the same id and secret at every sign-in', async () => {
    const fetch = jest.spyOn(handset.device.network, 'fetch')
    const handsetInLastRequest = () => JSON.parse(fetch.mock.lastCall[1].body).handset
    await handTo(handset, otherSupervisor)
    const first = handsetInLastRequest()

    await restart(handset)
    await handTo(handset, worker)

    expect(first)
      .toMatchObject({ id: expect.stringMatching(/^[\da-f-]{36}$/), secret: expect.stringMatching(/^.{32,128}$/) })
    expect(handsetInLastRequest()).toEqual(first)
  })

  it('uploads the whole queue for whoever is signed in, each record in its maker\'s name', async () => {
    await clockIn(handset, ana)
    await handTo(handset, otherSupervisor)
    await clockIn(handset, ben)

    await handTo(handset, worker)
    await sync(handset)

    const makers = server.records('punches').map(({ capturedBy }) => capturedBy)
    expect(makers).toEqual([supervisor.account.id, otherSupervisor.account.id])
  })

  it('tries a refused record again when someone signs in', async () => {
    await clockIn(handset, ana)
    intercept('/punches', refusing(403, 'forbidden'), { once: true })
    await sync(handset)

    await handTo(handset, supervisor)
    await sync(handset)

    expect(server.records('punches')).toHaveLength(1)
  })

  it('keeps the templates for a supervisor who takes it back from the gate with no signal', async () => {
    await handTo(handset, gateOfficer)
    handset.world.setFlightMode(true)

    await handTo(handset, supervisor)

    expect(select(handset, selectTemplates).has(ana.id)).toBe(true)
  })

  it('keeps the tunnels, fence and templates for a supervisor who has lent it to someone from another site', async () => {
    intercept('/auth/login', async ({ request }) => {
      const { body } = server.answer({ url: request.url, body: await request.json() })
      const pack = { ...body.pack, sites: [{ ...north, geofence: [] }, south], tunnels: [], faceTemplates: [] }
      return HttpResponse.json({ ...body, pack, account: { ...body.account, siteIds: [south.id] } })
    })
    await handTo(handset, otherSupervisor)
    handset.world.setFlightMode(true)

    await handTo(handset, supervisor)

    expect([select(handset, selectTunnel, tunnelA.id), select(handset, selectSite, north.id)]).toEqual([tunnelA, north])
    expect(select(handset, selectTemplates).has(ana.id)).toBe(true)
  })
})

describe.each([
  ['while it syncs', () => {
    intercept('/punches', refusing(401, 'handsetRevoked'), { once: true })
    return sync(handset)
  }],
  ['at sign-in', () => {
    intercept('/auth/login', refusing(403, 'handsetRevoked'), { once: true })
    return expect(handTo(handset, worker)).rejects.toMatchObject({ kind: 'handsetRevoked' })
  }]
])('a handset that learns %s that it is revoked', (_, learn) => {
  let waiting

  beforeEach(async () => {
    await handTo(handset, otherSupervisor)
    await clockIn(handset, ben)
    await sync(handset)
    waiting = await clockIn(handset, ana)
    await learn()
  })

  it('ends the session and says why', () => {
    expect([select(handset, selectAccount), select(handset, selectWhySessionEnded)]).toEqual([undefined, 'handsetRevoked'])
  })

  it('erases at once every record but those that the server has not had', () => {
    const keys = Object.keys(handset.world.entries).filter((key) => key.startsWith('record/'))

    expect(keys).toEqual([`record/punches/${waiting.id}`])
  })

  it('lets none of its users in with no signal', () => expectNoOfflineSignIn(supervisor))

  it('uploads what it kept once it is restored', async () => {
    await handTo(handset, supervisor)
    await sync(handset)

    expect([server.records('punches').length, queueOf(handset)]).toEqual([2, []])
  })
})

import { HttpResponse } from 'msw'

import { server, signedInHandset } from '../../../test/acceptance/harness'
import { ana, carl, faceOf, PASSWORD, supervisor } from '../../../test/fakeServer'
import { clockIn, handTo, intercept, queueOf, restart, sync } from '../../../test/support/storeSteps'
import { matchFace } from '../../face'
import { enrolFace, loadGallery } from '../faces'
import { changePassword, signOut } from '../session'

let handset

beforeEach(async () => { handset = await signedInHandset(supervisor) })

const knows = async (employee) =>
  matchFace(await handset.store.dispatch(loadGallery()), faceOf(employee))?.employeeId === employee.id
const enrol = (employee) => handset.store.dispatch(enrolFace({ employeeId: employee.id, vector: faceOf(employee) }))

async function withKeychainLocked (work) {
  const spies = ['read', 'write'].map((call) =>
    jest.spyOn(handset.device.keychain, call).mockRejectedValue(new Error('Locked')))
  await work()
  spies.forEach((spy) => spy.mockRestore())
}

it('keeps the token out of storage, and the password out of both', () => {
  const { entries, keychainText } = handset.world
  const { accessToken } = JSON.parse(keychainText).users[supervisor.account.id]

  expect(JSON.stringify(entries)).not.toContain(accessToken)
  expect(JSON.stringify(entries) + keychainText).not.toContain(PASSWORD)
})

describe('when the key to the templates is lost', () => {
  beforeEach(async () => {
    await enrol(carl)
    await clockIn(handset, ana)
    handset.world.keychainText = null
    await restart(handset)
  })

  it('what is in storage matches no face', async () => {
    expect(await knows(ana)).toBe(false)
  })

  it('the next sign-in downloads them again', async () => {
    await handTo(handset, supervisor)

    expect(await knows(ana)).toBe(true)
  })

  it('an enrolment that was waiting fails with that reason, and the rest go on', async () => {
    await handTo(handset, supervisor)
    await sync(handset)

    expect(queueOf(handset)).toMatchObject([{ route: 'face-templates', state: 'failed', error: { code: 'keyLost' } }])
  })
})

describe('a keychain that is locked for a while', () => {
  it('loses no waiting enrolment', async () => {
    await enrol(carl)
    await withKeychainLocked(() => restart(handset))

    await handTo(handset, supervisor)
    await sync(handset)

    expect(server.records('face-templates').at(-1)).toMatchObject({ employeeId: carl.id, vector: faceOf(carl) })
  })

  it('does not stop faces being recognised meanwhile', () => withKeychainLocked(async () => {
    await restart(handset)
    await handTo(handset, supervisor)

    expect(await knows(ana)).toBe(true)
  }))

  it('leaves no templates behind that were sealed with a key which it never kept', async () => {
    await withKeychainLocked(async () => {
      await restart(handset)
      await handTo(handset, supervisor)
      await sync(handset)
      await clockIn(handset, ana)
    })

    await restart(handset)
    await sync(handset)

    expect(await knows(ana)).toBe(true)
  })

  it('does not let a replaced password in afterwards', async () => {
    intercept('/auth/password', () => HttpResponse.json({ credentialVersion: 2 }))
    await withKeychainLocked(async () => {
      await handset.store.dispatch(changePassword({ currentPassword: PASSWORD, newPassword: 'another password' }))
      await handset.store.dispatch(signOut())
    })
    await restart(handset)
    handset.world.setFlightMode(true)

    await expect(handTo(handset, supervisor)).rejects.toMatchObject({ kind: 'signInNeedsServer' })
  })
})

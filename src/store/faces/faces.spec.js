import { SECOND } from '@adit/rules'
import { fromByteArray } from 'base64-js'

import { server, signedInHandset } from '../../../test/acceptance/harness'
import { ana, ben, carl, faceOf, supervisor } from '../../../test/fakeServer'
import { matchFace } from '../../face'
import { distinctVector, vectorScoring } from '../../face/__fixtures__/vectors'
import { openStore } from '../openStore'
import { syncOnce } from '../sync'
import { enrolFace, loadGallery } from '.'

const NEW_FACE = vectorScoring(0.71875, distinctVector(100))
const NEWER_FACE = distinctVector(101)

let handset

beforeEach(async () => { handset = await signedInHandset(supervisor) })

const sync = () => handset.store.dispatch(syncOnce())
const enrol = (employee, vector) =>
  handset.store.dispatch(enrolFace({ employeeId: employee.id, vector, consentAt: new Date().toISOString() }))
const ownerOf = async (vector, { dispatch } = handset.store) => matchFace(await dispatch(loadGallery()), vector)?.employeeId
const templateOf = (employee) => server.records('face-templates').find(({ employeeId }) => employeeId === employee.id)

async function expectNoVectorInStorage () {
  await handset.store.dispatch((dispatch, getState, { disk }) => disk.flush())
  const stored = Object.values(handset.world.entries).join()

  expect(stored).toContain('sealedVector')
  expect(stored).not.toMatch(/"vector":\[|0\.71875/)
  expect(stored).not.toContain(fromByteArray(new Uint8Array(new Float32Array(NEW_FACE).buffer, 0, 510)))
}

describe('storage holds no vector in the clear', () => {
  it('while an enrolment waits to upload', async () => {
    await enrol(carl, NEW_FACE)

    await expectNoVectorInStorage()
  })

  it('once the server has answered with it', async () => {
    await enrol(carl, NEW_FACE)
    await sync()

    await expectNoVectorInStorage()
  })

  it('when it comes from another handset', async () => {
    server.publish('face-templates', { ...templateOf(ana), vector: NEW_FACE })
    await sync()

    await expectNoVectorInStorage()
  })
})

it('keeps the key to the templates out of storage', () => {
  const { templateKey } = JSON.parse(handset.world.keychainText)

  expect(Object.values(handset.world.entries).join()).not.toContain(templateKey)
})

it('knows an enrolled face after a restart', async () => {
  await enrol(carl, NEW_FACE)

  expect(await ownerOf(NEW_FACE, await openStore(handset.device))).toBe(carl.id)
})

it('never compares a face with a template of another model', async () => {
  server.publish('face-templates', { ...templateOf(ana), modelId: 'another-model' })
  await sync()

  expect(await ownerOf(faceOf(ana))).toBeUndefined()
})

it('forgets a face that the administrator deleted', async () => {
  await enrol(carl, NEW_FACE)
  await sync()

  server.publish('face-templates', { ...templateOf(carl), vector: null, retiredAt: new Date().toISOString() })
  await sync()

  expect(await ownerOf(NEW_FACE)).toBeUndefined()
})

it('knows the other faces when one template cannot be opened', async () => {
  const { entries } = handset.world
  const key = Object.keys(entries).find((each) => each.includes(templateOf(ana).id))
  entries[key] = entries[key].replace(/"iv":"[^"]+"/, '"iv":"AAAAAAAAAAAAAAAA"')

  const store = await openStore(handset.device)

  expect([await ownerOf(faceOf(ana), store), await ownerOf(faceOf(ben), store)]).toEqual([undefined, ben.id])
})

describe('enrolling someone again', () => {
  it('replaces the earlier face before the server has heard', async () => {
    await enrol(ana, NEW_FACE)

    expect([await ownerOf(faceOf(ana)), await ownerOf(NEW_FACE)]).toEqual([undefined, ana.id])
  })

  it('keeps the later of two that were uploaded together', async () => {
    await enrol(ana, NEW_FACE)
    jest.advanceTimersByTime(30 * SECOND)
    await enrol(ana, NEWER_FACE)
    await sync()

    expect([await ownerOf(NEW_FACE), await ownerOf(NEWER_FACE)]).toEqual([undefined, ana.id])
  })

  it('goes back to the earlier face if the server refuses the new one', async () => {
    server.switches.refuses = () => true
    await enrol(ana, NEW_FACE)
    await sync()

    expect([await ownerOf(faceOf(ana)), await ownerOf(NEW_FACE)]).toEqual([ana.id, undefined])
  })
})

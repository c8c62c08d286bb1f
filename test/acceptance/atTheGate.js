// What a gate officer does, for the tests of the visitor list and of a visit.

import { SECOND } from '@adit/rules'

import { syncOnce } from '../../src/store/sync'
import { signVisitorIn } from '../../src/store/visits'
import { SIGNATURE } from '../../src/store/visits/__fixtures__/signatures'
import { ana, gateOfficer, north, otherGateOfficer } from '../fakeServer'
import { launchAs, press, signedInHandset, wait } from './harness'

export const PRIYA = { name: 'Priya Govender', company: 'Strata', vehicle: 'LB 26 TF GP', hostId: ana.id }
export const MARIUS = { name: 'Marius Steyn', company: 'Steyn Pumps' }

/** Each is due out at 06:50, unless they say otherwise. Answers with that gate's store. */
export async function signInAtOtherGate (...visitors) {
  const { store } = await signedInHandset(otherGateOfficer)
  const form = { siteId: north.id, kind: 'external', signatureSvg: SIGNATURE, departure: { hours: 1 } }
  for (const visitor of visitors) await store.dispatch(signVisitorIn({ ...form, ...visitor }))
  await store.dispatch(syncOnce())
  return store
}

export async function openList () {
  const phone = await launchAs(gateOfficer)
  await press(/^Visitors/)
  return phone
}

export async function openVisit () {
  await openList()
  await press(/^Priya Govender/)
}

export async function signPriyaOut () {
  await press('Sign out Priya Govender')
  await wait(SECOND)
  await press('Yes, sign out')
}

import { clockedIn, on, tapOut } from '../../../../test/acceptance/duringABlast'
import { server, signedInHandset } from '../../../../test/acceptance/harness'
import { ana, ben, superintendentA, tunnelA } from '../../../../test/fakeServer'
import { listOf, queueOf, sync } from '../../../../test/support/storeSteps'
import { undoMarkOut } from './markOut'
import { startCallOut } from './runCallOut'

let H1, S

beforeEach(async () => {
  H1 = await clockedIn(ana)
  S = await signedInHandset(superintendentA)
  await on(S, startCallOut(tunnelA.id))
  await sync(H1)
})

const undo = (rollEntry) => undoMarkOut({ person: rollEntry, rollEntryId: rollEntry.id })

it('makes one mark-out, after its punch, when two taps race', async () => {
  await Promise.all([S.store.dispatch(tapOut(ana)), S.store.dispatch(tapOut(ana))])

  expect(queueOf(S).map(({ route }) => route)).toEqual(['punches', 'roll-entries'])
})

it('records nothing for someone who is not on the roll, since it could close an entry that nobody has seen', async () => {
  expect(await S.store.dispatch(tapOut(ben))).toBeNull()
  expect(queueOf(S)).toEqual([])
})

it('puts back with one undo someone whom two handsets marked out', async () => {
  await H1.store.dispatch(tapOut(ana))
  const own = await S.store.dispatch(tapOut(ana))
  await sync(H1)

  await on(S, undo(own))

  expect(listOf(S, ana)).toBe('inside')
})

it('takes the same undo from two handsets, and refuses neither', async () => {
  const mistake = await on(S, tapOut(ana))
  await sync(H1)
  await H1.store.dispatch(undo(mistake))

  await on(S, undo(mistake))
  await sync(H1)

  expect(queueOf(H1)).toEqual([])
  expect(server.records('roll-entries')).toMatchObject([{ undoneBy: superintendentA.account.id }])
})

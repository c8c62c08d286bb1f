import { server, signedInHandset } from '../../../../test/acceptance/harness'
import { ana, ben, dineo, supervisor } from '../../../../test/fakeServer'
import { selectQueue } from '../../records'
import { syncOnce } from '../../sync'
import { selectLeaveRequests } from '../selectors'
import { dismissRefusal } from './dismissRefusal'
import { fileLeave, withdrawLeave } from './fileLeave'

const leaveFor = ({ id }) => fileLeave({ employeeId: id, type: 'Annual', startDate: '2027-06-01', endDate: '2027-06-10' })

let store
beforeEach(async () => { ({ store } = await signedInHandset(supervisor)) })

const requests = () => selectLeaveRequests(store.getState())

it('names who filed and who withdrew', async () => {
  const { id } = await store.dispatch(leaveFor(ana))

  await store.dispatch(withdrawLeave(id))

  expect(requests())
    .toMatchObject([{ employeeId: ana.id, filedBy: supervisor.account.id, withdrawnBy: supervisor.account.id }])
})

it('refuses leave for someone in another crew', async () => {
  await expect(store.dispatch(leaveFor(dineo))).rejects.toMatchObject({ kind: 'notYourCrew' })
})

it('files one of two requests that race for the same days', async () => {
  await Promise.allSettled([store.dispatch(leaveFor(ana)), store.dispatch(leaveFor(ana))])

  expect(requests()).toHaveLength(1)
})

it('lets two of a crew ask for the same days', async () => {
  await store.dispatch(leaveFor(ana))
  await store.dispatch(leaveFor(ben))

  expect(requests()).toHaveLength(2)
})

it('refuses to withdraw a request whose decision has arrived', async () => {
  const { id } = await store.dispatch(leaveFor(ana))
  await store.dispatch(syncOnce())
  server.publish('leave-requests', { ...server.records('leave-requests')[0], status: 'approved' })
  await store.dispatch(syncOnce())

  await expect(store.dispatch(withdrawLeave(id))).rejects.toMatchObject({ kind: 'leaveDecided' })
})

it('dismisses one refusal and keeps the others in the queue', async () => {
  server.switches.refuses = () => true
  const { id } = await store.dispatch(leaveFor(ana))
  await store.dispatch(leaveFor(ben))
  await store.dispatch(syncOnce())

  await store.dispatch(dismissRefusal(id))

  expect(selectQueue(store.getState())).toMatchObject([{ record: { employeeId: ben.id } }])
})

import { LIMITS, MINUTE } from '@adit/rules'

import { server, settle, signedInHandset, wait } from '../../../../test/acceptance/harness'
import { ana, ben, gateOfficer, newEmployee, superintendentA, tunnelA } from '../../../../test/fakeServer'
import { admitVisitor, clockIn, flush, listOf, queueOf, restart, sync } from '../../../../test/support/storeSteps'
import { preferencesChanged } from '../../preferences'
import { markOut, startCallOut } from '../../roll'
import { extendStay, signVisitorOut } from '../../visits'
import { HUGE_SIGNATURE } from '../../visits/__fixtures__/signatures'
import { saveRecords } from '..'

const DISK_FULL = new Error('The disk is full')

let handset, write

beforeEach(async () => {
  handset = await signedInHandset(superintendentA)
  write = jest.spyOn(handset.device.storage, 'write')
})

function holdNextWrite () {
  const held = {}
  write.mockImplementationOnce(() => new Promise((resolve, reject) => Object.assign(held, { resolve, reject })))
  return held
}

const largestEntryOf = ({ world }) => Math.max(...Object.values(world.entries).map((text) => Buffer.byteLength(text)))

it('answers only once the write has finished', async () => {
  const held = holdNextWrite()
  const onSaved = jest.fn()

  clockIn(handset, ana).then(onSaved)
  await wait(MINUTE)
  expect(onSaved).not.toHaveBeenCalled()

  held.resolve()
  await settle()
  expect(onSaved).toHaveBeenCalled()
})

it('writes a mark-out and its punch in one write', async () => {
  await clockIn(handset, ana)
  const { id: callOutId } = await handset.store.dispatch(startCallOut(tunnelA.id))
  write.mockClear()

  await handset.store.dispatch(markOut({ callOutId, person: { employeeId: ana.id }, method: 'manual' }))

  const [[firstWrite]] = write.mock.calls
  expect(Object.keys(firstWrite).join()).toMatch(/record\/punches.*record\/roll-entries/)
})

describe('when the write fails', () => {
  const failToClockIn = (employee) => expect(clockIn(handset, employee)).rejects.toMatchObject({ kind: 'notSaved' })

  it('says so, and takes the record back', async () => {
    write.mockRejectedValue(DISK_FULL)

    await failToClockIn(ana)

    expect([queueOf(handset), listOf(handset, ana)]).toEqual([[], null])
  })

  it('has not uploaded the record meanwhile', async () => {
    const held = holdNextWrite()
    const failing = failToClockIn(ana)
    await settle()
    const syncing = sync(handset)
    await settle()

    held.reject(DISK_FULL)
    await Promise.all([failing, syncing])

    expect(server.records('punches')).toEqual([])
  })

  it('leaves nothing of a write that went through and then reported an error', async () => {
    write.mockImplementationOnce(async (entries) => {
      Object.assign(handset.world.entries, entries)
      throw new Error('Disk I/O error')
    })

    await failToClockIn(ana)
    await restart(handset)

    expect(queueOf(handset)).toEqual([])
  })

  it('lets no other write carry the record to disk', async () => {
    const held = holdNextWrite()
    const failing = failToClockIn(ana)
    await settle()
    handset.store.dispatch(preferencesChanged({ isTorchOn: true }))
    await settle()
    write.mockClear()

    held.reject(DISK_FULL)
    await failing
    await settle()

    expect(JSON.stringify(write.mock.calls)).not.toContain(ana.id)
  })

  it('saves the next record once there is room', async () => {
    write.mockRejectedValue(DISK_FULL)
    await failToClockIn(ana)
    write.mockRestore()

    await clockIn(handset, ben)
    await restart(handset)

    expect(queueOf(handset).map(({ record }) => record.employeeId)).toEqual([ben.id])
  })

  it('writes again at the next flush, though nothing has changed since', async () => {
    write.mockRejectedValueOnce(DISK_FULL)
    handset.store.dispatch(preferencesChanged({ isTorchOn: true }))
    await expect(flush(handset)).rejects.toMatchObject({ kind: 'notSaved' })

    await flush(handset)

    expect(handset.world.entries['slice/preferences']).toContain('"isTorchOn":true')
  })

  it('still uploads what was saved before', async () => {
    await clockIn(handset, ana)
    write.mockRejectedValue(DISK_FULL)

    await sync(handset)

    expect(server.records('punches')).toHaveLength(1)
  })
})

describe('a save writes only what changed', () => {
  const queueCopies = ({ id, ...punch }, count) => handset.store.dispatch(saveRecords(({ make }) => {
    for (let made = 0; made < count; made++) make('punches', punch)
  }))

  async function bytesToClockIn (employee) {
    write.mockClear()
    await clockIn(handset, employee)
    return JSON.stringify(write.mock.calls).length
  }

  it('which is the record and the sequence number', async () => {
    await clockIn(handset, ana)
    write.mockClear()

    const { id } = await clockIn(handset, ben)

    const keys = write.mock.calls.flatMap(([entries]) => Object.keys(entries))
    expect(keys.sort())
      .toEqual([`record/punches/${id}`, 'slice/handset', `spare/record/punches/${id}`, 'spare/slice/handset'])
  })

  it('which is as many bytes with 5,000 queued as with 1,000', async () => {
    const punch = await clockIn(handset, ana)
    await queueCopies(punch, 1000)
    const withFew = await bytesToClockIn(ben)

    await queueCopies(punch, 4000)

    expect(await bytesToClockIn(ben)).toBe(withFew)
  })
})

describe('no entry grows past 1 MB', () => {
  it('with a roster of 20,000', async () => {
    for (let count = 0; count < 20_000; count++) server.publish('employees', newEmployee(`Miner ${count}`))

    await sync(handset)
    await flush(handset)

    expect(Object.keys(handset.world.entries).length).toBeGreaterThan(20_000)
    expect(largestEntryOf(handset)).toBeLessThan(1e6)
  })

  it('with the largest signature on a visit that is extended 20 times', async () => {
    const gate = await signedInHandset(gateOfficer)
    const { id: visitId } = await admitVisitor(gate, HUGE_SIGNATURE.slice(0, LIMITS.signatureBytes))
    await sync(gate)

    for (let count = 0; count < 20; count++) await gate.store.dispatch(extendStay({ visitId, departure: { hours: 1 } }))
    await gate.store.dispatch(signVisitorOut(visitId))

    expect(largestEntryOf(gate)).toBeLessThan(1e6)
  })
})

import { after, describe, it } from 'node:test'
import { expect } from 'expect'

import { at, followFromNow, recordsFor, store } from '../../test/support/apiRecords.mjs'
import { startTestServer } from '../../test/support/testServer.mjs'

const { mine, signIn, stop } = await startTestServer()
after(stop)

const supervisor = await signIn(mine.accounts.supervisor)
const superintendent = await signIn(mine.accounts.superintendentA)
const gate = await signIn(mine.accounts.gate)
const { id: callOutId } = await store(superintendent, 'call-outs', recordsFor(mine).callOut())

// The route, who may post there, a record, and a change to what that record states.
const KINDS = [
  ['punches', supervisor, (make) => make.punch(), { direction: 'out' }],
  ['sightings', supervisor, (make) => make.sighting(), { at: at('05:51') }],
  ['roll-entries', supervisor, (make) => make.rollEntry({ callOutId }), { method: 'face' }],
  ['call-outs', superintendent, (make) => make.callOut(), { startedAt: at('13:00') }],
  ['visits', gate, (make) => make.visit(), { vehicle: 'JK 42 GP' }],
  ['leave-requests', supervisor, (make) => make.leaveRequest(), { endDate: '2027-06-11' }],
  ['face-templates', supervisor, (make) => make.faceTemplate(), { vector: Array(128).fill(0.5) }]
]

for (const [route, session, recordFrom, change] of KINDS) {
  const post = (record) => session.post(`/${route}`, record)
  const newRecord = async () => recordFrom(recordsFor(mine, {
    tunnel: await mine.addTunnel(),
    employee: await mine.addEmployee('Noor New', { crew: mine.drillers })
  }))

  describe(`a record posted to /${route}`, () => {
    it('needs no optional field, and is stored with its uploader and arrival', async () => {
      const record = await newRecord()

      expect(await post(record))
        .toMatchObject({ status: 201, body: { ...record, uploadedBy: session.account.id, receivedAt: expect.any(String) } })
    })

    it('is answered the same when it is sent again', async () => {
      const record = await newRecord()
      const { body } = await post(record)

      expect(await post(record)).toEqual({ status: 200, body })
    })

    it('may be sent back as the server answered it, with fields that the server does not know', async () => {
      const { body } = await post(await newRecord())

      expect(await post({ ...body, syncState: 'pending' })).toEqual({ status: 200, body })
    })

    it('is no news to the feed when it is sent again', async () => {
      const record = await store(session, route, await newRecord())
      const readOn = await followFromNow(session)
      await post(record)

      expect((await readOn()).idsAt(route)).toEqual([])
    })

    it('is stored once however many copies race', async () => {
      const record = await newRecord()
      const inABatch = async () => (await session.post('/batch', { items: [{ route, record }] })).body.results[0]
      const answers = await Promise.all(Array.from({ length: 12 }, (_, index) => index % 2 ? post(record) : inABatch()))

      expect(answers.map(({ status }) => status).sort()).toEqual([...Array(11).fill(200), 201])
    })

    it('cannot be changed in what it stated', async () => {
      const record = await newRecord()
      const { body } = await post(record)

      expect(await post({ ...record, ...change })).toMatchObject({ status: 409, body: { code: 'conflict' } })
      expect((await post(record)).body).toEqual(body)
    })

    it('may have its time put in doubt, which an old copy does not undo', async () => {
      const record = await store(session, route, await newRecord())
      await post({ ...record, timeInDoubt: true })

      expect((await post(record)).body.timeInDoubt).toBe(true)
    })

    it('cannot set what the server works out', async () => {
      const claims = { flags: ['mocked'], uploadedBy: mine.accounts.employee.id, receivedAt: at('00:00') }
      const { body } = await post({ ...await newRecord(), ...claims })

      for (const field in claims) expect(body[field]).not.toEqual(claims[field])
    })
  })
}

describe('a copy that is only spelt differently', () => {
  for (const spelling of ['2020-03-05T06:00+02:00', '2020-03-05T06:00:00+02', '2020-03-04T23:00:00.000000-0500']) {
    it(`is the same record with the time ${spelling}`, async () => {
      const punch = await store(supervisor, 'punches', recordsFor(mine).punch({ at: '2020-03-05T04:00:00Z' }))

      expect(await supervisor.post('/punches', { ...punch, at: spelling })).toEqual({ status: 200, body: punch })
    })
  }

  it('is the same record with its ids in capitals', async () => {
    const punch = await store(supervisor, 'punches', recordsFor(mine).punch())
    const copy = { ...punch, id: punch.id.toUpperCase(), capturedBy: punch.capturedBy.toUpperCase() }

    expect(await supervisor.post('/punches', copy)).toEqual({ status: 200, body: punch })
  })
})

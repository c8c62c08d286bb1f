import { randomUUID } from 'node:crypto'
import { after, describe, it } from 'node:test'
import { expect } from 'expect'

import { at, recordsFor, signatureOf, store } from '../../test/support/apiRecords.mjs'
import { startTestServer } from '../../test/support/testServer.mjs'
import { sql } from '../database/index.js'

const { db, mine, signIn, stop } = await startTestServer()
after(stop)

const supervisor = await signIn(mine.accounts.supervisor)
const superintendent = await signIn(mine.accounts.superintendentA)
const gate = await signIn(mine.accounts.gate)
const make = recordsFor(mine)

const item = (route, record) => ({ route, record })
const send = async (session, items) => (await session.post('/batch', { items })).body.results
const statusesOf = (answers) => answers.map(({ status }) => status)

describe('a batch', () => {
  it('answers for each item as its own route would, and goes on past a bad one', async () => {
    const results = await send(supervisor, [
      item('punches', make.punch()),
      item('punches', make.punch({ direction: 'sideways' })),
      item('visits', make.visit()),
      item('sightings', make.sighting({ employeeId: randomUUID() })),
      item('payslips', {}),
      null,
      item('sightings', make.sighting())
    ])

    expect(statusesOf(results)).toEqual([201, 400, 403, 422, 404, 404, 201])
  })

  it('may be empty', async () => {
    expect(await send(supervisor, [])).toEqual([])
  })

  it('answers 500 items in their order', async () => {
    const items = Array.from({ length: 500 }, (_, index) => item(index % 3 ? 'punches' : 'sightings', make.punch()))

    expect(await send(supervisor, items))
      .toMatchObject(items.map(({ record }) => ({ status: 201, body: { id: record.id } })))
  })

  it('may carry a record, its later change, an old copy and a false one', async () => {
    const visit = make.visit()
    const copies = [visit, { ...visit, outAt: at('10:00') }, visit, { ...visit, name: 'Someone Else' }]
    const signedOut = { status: 200, body: { outAt: at('10:00') } }

    expect(await send(gate, copies.map((copy) => item('visits', copy))))
      .toMatchObject([{ status: 201 }, signedOut, signedOut, { status: 409 }])
  })

  it('may withdraw leave and then file the same days again', async () => {
    const first = make.leaveRequest()
    const requests = [first, make.leaveRequest(), { ...first, status: 'withdrawn' }, make.leaveRequest()]

    expect(statusesOf(await send(supervisor, requests.map((each) => item('leave-requests', each)))))
      .toEqual([201, 422, 200, 201])
  })

  it('may carry a whole blast in any order without contesting its clear', async () => {
    const { punch, callOut, rollEntry } = recordsFor(mine, { tunnel: await mine.addTunnel() })
    const clear = callOut({ state: 'cleared', clearedAt: at('14:25') })
    const items = [
      item('roll-entries', rollEntry({ callOutId: clear.id })), item('call-outs', clear), item('punches', punch())
    ]

    expect(await send(superintendent, items))
      .toMatchObject([{ status: 201 }, { body: { contested: false } }, { status: 201 }])
  })

  it('stores each item once when copies of it race in opposite orders', async () => {
    const items = Array.from({ length: 100 }, () => item('punches', make.punch()))
    const copies = [items, items.toReversed(), items, items.toReversed()]
    const statuses = statusesOf((await Promise.all(copies.map((copy) => send(supervisor, copy)))).flat())

    expect(statuses.sort()).toEqual([...Array(300).fill(200), ...Array(100).fill(201)])
  })

  it('puts off the items whose answers would be far larger than the request', async () => {
    const visit = await store(gate, 'visits', make.visit({ signatureSvg: signatureOf(200_000) }))
    const results = await send(gate, Array(500).fill(item('visits', { ...visit, signatureSvg: null })))

    expect([...new Set(statusesOf(results))]).toEqual([200, 503])
  })
})

await db.row(sql`alter table punches add constraint stands_in_for_a_bug check (match_score <> 0.13)`)

describe('a record that makes the server fail', () => {
  const punches = () => [0.9, 0.13, 0.9].map((matchScore) => make.punch({ matchScore }))

  it('fails alone among the requests that were stored with it', async () => {
    const answers = await Promise.all(punches().map((punch) => supervisor.post('/punches', punch)))

    expect(statusesOf(answers)).toEqual([201, 500, 201])
  })

  it('fails alone in its batch', async () => {
    expect(statusesOf(await send(supervisor, punches().map((punch) => item('punches', punch))))).toEqual([201, 500, 201])
  })
})

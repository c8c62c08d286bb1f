import { randomUUID } from 'node:crypto'
import { after, describe, it } from 'node:test'
import { LIMITS } from '@adit/rules'
import { expect } from 'expect'

import { at, follow, recordsFor, signatureOf, store } from '../../test/support/apiRecords.mjs'
import { startTestServer } from '../../test/support/testServer.mjs'

const { mine, signIn, stop } = await startTestServer()
after(stop)

const gate = await signIn(mine.accounts.gate)
const otherGate = await signIn(mine.accounts.otherGate)

const make = recordsFor(mine)
const signInVisitor = (particulars) => store(gate, 'visits', make.visit(particulars))
const NEXT_DAY = { daysAgo: -1 }

describe('signing a visitor in', () => {
  it('needs no signature from an employee of another mine', async () => {
    const { employeeId } = mine.accounts.southSupervisor

    expect(await signInVisitor({ kind: 'employee', employeeId, signatureSvg: null })).toMatchObject({ employeeId })
  })

  it('takes a signature of exactly 200 KB', async () => {
    expect((await signInVisitor({ signatureSvg: signatureOf(LIMITS.signatureBytes) })).signatureSvg).toHaveLength(204_800)
  })

  it('keeps markup and quotes in a name as text', async () => {
    const name = '<img src=x onerror=alert(1)> O\'Neil "Bob"); --'

    expect((await store(gate, 'visits', await signInVisitor({ name }))).name).toBe(name)
  })

  for (const [code, particulars] of Object.entries({
    nameMissing: { name: ' ' },
    companyMissing: { company: '' },
    signatureMissing: { signatureSvg: undefined },
    signatureNotSvg: { signatureSvg: 'data:image/png;base64,AAAA' },
    signatureTooLarge: { signatureSvg: signatureOf(LIMITS.signatureBytes + 1) },
    employeeMissing: { kind: 'employee' },
    departureTooEarly: { expectedOutAt: at('09:00') },
    stayTooLong: { expectedOutAt: at('09:01', NEXT_DAY) },
    unknown: { hostId: randomUUID() }
  })) {
    it(`is refused as ${code}, in words`, async () => {
      expect(await gate.post('/visits', make.visit(particulars)))
        .toEqual({ status: 422, body: { code, message: expect.stringMatching(/^[A-Z].+\.$/) } })
    })
  }
})

describe('signing a visitor out', () => {
  it('at the other gate reaches the first', async () => {
    const visit = await signInVisitor()
    await store(otherGate, 'visits', { ...visit, outAt: at('16:00') })
    const { recordsAt } = await follow(gate)()

    expect(recordsAt('visits').find(({ id }) => id === visit.id))
      .toMatchObject({ signedInBy: gate.account.id, outAt: at('16:00'), signedOutBy: otherGate.account.id })
  })

  it('twice leaves the first to arrive standing', async () => {
    const visit = await signInVisitor({ outAt: at('16:00') })

    const signedOutAgain = { ...visit, outAt: at('15:00'), signedOutBy: otherGate.account.id }
    expect(await store(otherGate, 'visits', signedOutAgain)).toEqual(visit)
  })

  it('is not undone by the sign-in arriving again', async () => {
    const visit = await signInVisitor()
    await store(otherGate, 'visits', { ...visit, outAt: at('16:00') })

    expect((await store(gate, 'visits', visit)).outAt).toBe(at('16:00'))
  })

  it('need not send the signature again', async () => {
    const { signatureSvg, ...rest } = await signInVisitor()

    expect(await store(gate, 'visits', { ...rest, outAt: at('16:00') })).toMatchObject({ signatureSvg, outAt: at('16:00') })
  })

  it('is not for a supervisor, who may only see the visit', async () => {
    const supervisor = await signIn(mine.accounts.supervisor)

    expect((await supervisor.post('/visits', { ...await signInVisitor(), outAt: at('16:00') })).status).toBe(403)
  })
})

describe('extending a stay', () => {
  it('is not undone by an old copy', async () => {
    const visit = await signInVisitor()
    await store(gate, 'visits', { ...visit, expectedOutAt: at('19:00') })

    expect((await store(gate, 'visits', visit)).expectedOutAt).toBe(at('19:00'))
  })

  it('may be done again at the other gate, on the record as the server gave it', async () => {
    const extended = await store(gate, 'visits', { ...await signInVisitor(), expectedOutAt: at('19:00') })

    expect(await store(otherGate, 'visits', { ...extended, expectedOutAt: at('21:00') }))
      .toMatchObject({ expectedOutAt: at('21:00'), extendedBy: otherGate.account.id })
  })

  it('stops at 24 hours from the sign-in', async () => {
    expect(await gate.post('/visits', { ...await signInVisitor(), expectedOutAt: at('09:01', NEXT_DAY) }))
      .toMatchObject({ status: 422, body: { code: 'stayTooLong' } })
  })
})

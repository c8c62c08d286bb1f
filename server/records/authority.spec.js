import { after, describe, it } from 'node:test'
import { expect } from 'expect'

import { at, recordsFor, store } from '../../test/support/apiRecords.mjs'
import { startTestServer } from '../../test/support/testServer.mjs'
import { sql } from '../database/index.js'
import { readUnderground } from '../roll/readRoll.js'

const { db, mine, signIn, stop } = await startTestServer()
after(stop)

const { supervisor, superintendentA, gate, employee, southSupervisor } = mine.accounts
const make = recordsFor(mine)

/** The session of `uploader`, on a handset that `earlierUser` had signed in on. */
const takeOver = async (earlierUser, uploader) => signIn(uploader, (await signIn(earlierUser)).handset)

const setRole = (account, role, tx = db) => tx.row(sql`update accounts set role = ${role} where id = ${account.id}`)

describe('on a shared handset', () => {
  it('anyone who signs in uploads the punches that a supervisor left on it', async () => {
    const uploader = await takeOver(supervisor, employee)

    expect(await uploader.post('/punches', make.punch({ capturedBy: supervisor.id })))
      .toMatchObject({ status: 201, body: { capturedBy: supervisor.id, uploadedBy: employee.id, flags: [] } })
  })

  it('they may send those punches again', async () => {
    const uploader = await takeOver(supervisor, employee)
    const punch = await store(uploader, 'punches', make.punch({ capturedBy: supervisor.id }))

    expect((await uploader.post('/punches', punch)).status).toBe(200)
  })

  it('an act that names no actor is the uploader\'s', async () => {
    const uploader = await takeOver(supervisor, employee)

    expect((await uploader.post('/punches', make.punch())).status).toBe(403)
  })

  it('an act does not borrow the uploader\'s rights', async () => {
    const uploader = await takeOver(gate, supervisor)

    expect((await uploader.post('/punches', make.punch({ capturedBy: gate.id }))).status).toBe(403)
  })

  it('each act of one record is judged by who did it', async () => {
    const uploader = await takeOver(superintendentA, supervisor)
    const callOut = await store(uploader, 'call-outs', make.callOut({ startedBy: superintendentA.id }))
    const clearBy = ({ id }) =>
      uploader.post('/call-outs', { ...callOut, state: 'cleared', clearedAt: at('14:25'), clearedBy: id })

    expect([await clearBy(supervisor), await clearBy(superintendentA)]).toMatchObject([{ status: 403 }, { status: 200 }])
  })
})

describe('from another handset', () => {
  it('nobody can act in a supervisor\'s name, even by naming the supervisor\'s handset', async () => {
    const { handset } = await signIn(supervisor)
    const forger = await signIn(employee)

    const forged = make.punch({ capturedBy: supervisor.id, handsetId: handset.id })
    expect((await forger.post('/punches', forged)).status).toBe(403)
  })

  it('nobody can read a record that they may not see by posting a copy of it', async () => {
    const visit = make.visit()
    await store(await signIn(gate), 'visits', { ...visit, vehicle: 'JK 42 GP' })

    for (const outsider of [employee, southSupervisor]) {
      expect((await (await signIn(outsider)).post('/visits', visit)).status).toBe(403)
    }
  })
})

describe('when the maker of a record has lost the right', () => {
  const LOSSES = {
    'being disabled': (account) => db.row(sql`update accounts set disabled = true where id = ${account.id}`),
    'a change of role': (account) => setRole(account, 'employee'),
    'leaving the site': (account) => db.row(sql`delete from account_sites where account_id = ${account.id}`)
  }

  for (const [loss, lose] of Object.entries(LOSSES)) {
    it(`by ${loss}, their punch is stored and flagged`, async () => {
      const maker = await mine.addAccount('Max Former', 'supervisor')
      const uploader = await takeOver(maker, gate)
      await lose(maker)

      expect(await uploader.post('/punches', make.punch({ employeeId: maker.employeeId, capturedBy: maker.id })))
        .toMatchObject({ status: 201, body: { flags: ['rightsLost'] } })
    })
  }

  const BEFORE_THE_LOSS = at('14:00')
  const AFTER_THE_LOSS = at('23:59')

  /** A supervisor clocks Ana In, is demoted, and then uploads a sighting. */
  async function namesOnRollAfter (particulars) {
    const tunnel = await mine.addTunnel()
    const { punch, sighting } = recordsFor(mine, { tunnel })
    const maker = await signIn(await mine.addAccount('Max Former', 'supervisor'))
    const entry = await store(maker, 'punches', punch())
    await setRole(maker.account, 'employee')
    await store(maker, 'sightings', sighting({ closes: [entry.id], ...particulars }))

    const { inside, unaccounted } = await readUnderground(db, tunnel.id)
    return [...inside, ...unaccounted].map(({ name }) => name)
  }

  it('an exit that they made before then takes the name off the roll', async () => {
    expect(await namesOnRollAfter({ direction: 'out', at: BEFORE_THE_LOSS })).toEqual([])
  })

  it('an exit that they made since takes no name off', async () => {
    expect(await namesOnRollAfter({ direction: 'out', at: AFTER_THE_LOSS })).toEqual(['Ana Ruvo'])
  })

  it('an entry that they made since still puts a name on', async () => {
    expect(await namesOnRollAfter({ employeeId: mine.ben.id, at: AFTER_THE_LOSS })).toEqual(['Ana Ruvo', 'Ben Okoro'])
  })

  it('before first using the handset, their punch is refused', async () => {
    const maker = await mine.addAccount('Max Former', 'supervisor')
    await setRole(maker, 'employee')

    expect((await (await signIn(maker)).post('/punches', make.punch())).status).toBe(403)
  })

  it('leave that they had already filed is still answered when it is sent again', async () => {
    const member = await mine.addEmployee('Mia Moved', { crew: mine.drillers })
    const filer = await signIn(supervisor)
    const request = await store(filer, 'leave-requests', make.leaveRequest({ employeeId: member.id }))
    await db.row(sql`update employees set crew_id = ${mine.fitters.id} where id = ${member.id}`)

    expect((await filer.post('/leave-requests', request)).status).toBe(200)
  })
})

describe('a gate officer who is made a supervisor at another site', () => {
  it('never gains the right to clock at the old one', async () => {
    const moved = await signIn(await mine.addAccount('Gus Moved', 'gate'))
    await db.transaction(async (tx) => {
      await setRole(moved.account, 'supervisor', tx)
      await tx.row(sql`delete from account_sites where account_id = ${moved.account.id}`)
      await tx.row(sql`insert into account_sites values (${moved.account.id}, ${mine.south.id})`)
    })

    expect((await moved.post('/punches', make.punch())).status).toBe(403)
  })
})

import { after, describe, it } from 'node:test'
import { silentHandsets } from '@adit/rules'
import { expect } from 'expect'

import { at, follow, followFromNow, recordsFor, store } from '../../test/support/apiRecords.mjs'
import { newHandset, startTestServer } from '../../test/support/testServer.mjs'
import { sql } from '../database/index.js'
import { retireTemplates } from '../faces/faceTemplates.js'

const { db, mine, signIn, stop } = await startTestServer()
after(stop)

const supervisor = await signIn(mine.accounts.supervisor)
const superintendent = await signIn(mine.accounts.superintendentA)
const southSupervisor = await signIn(mine.accounts.southSupervisor)
const make = recordsFor(mine)

const callOut = await store(superintendent, 'call-outs', make.callOut({ state: 'cleared', clearedAt: at('14:25') }))
const AT_NORTH = {
  tunnel: mine.tunnelA,
  callOut,
  punch: await store(supervisor, 'punches', make.punch()),
  sighting: await store(supervisor, 'sightings', make.sighting()),
  rollEntry: await store(supervisor, 'roll-entries', make.rollEntry({ callOutId: callOut.id })),
  alarm: await db.row(sql`select id from alarms`),
  template: await store(supervisor, 'face-templates', make.faceTemplate()),
  handset: (await signIn(mine.accounts.superintendentB)).handset,
  visit: await store(await signIn(mine.accounts.gate), 'visits', make.visit()),
  leave: await store(supervisor, 'leave-requests', make.leaveRequest())
}

const EVERYTHING = Object.keys(AT_NORTH)
const ALL_BUT_LEAVE = EVERYTHING.filter((name) => name !== 'leave')

describe('of North\'s records, with a driller\'s leave among them,', () => {
  for (const [name, expected] of Object.entries({
    supervisor: EVERYTHING,
    otherSupervisor: ALL_BUT_LEAVE,
    superintendentB: ALL_BUT_LEAVE,
    gate: ['tunnel', 'visit'],
    employee: ['tunnel'],
    southSupervisor: []
  })) {
    it(`sign-in and the feed show ${name}: ${expected.join(', ') || 'none'}`, async () => {
      const session = await signIn(mine.accounts[name])
      const sent = JSON.stringify([session.pack, (await follow(session)()).changes])

      expect(EVERYTHING.filter((record) => sent.includes(AT_NORTH[record].id))).toEqual(expected)
    })
  }

  it('a supervisor\'s cursor shows no more to an employee who uses it', async () => {
    const { changes } = await follow(await signIn(mine.accounts.employee), supervisor.cursor)()

    expect(JSON.stringify(changes)).not.toContain(AT_NORTH.punch.id)
  })
})

describe('an account at South', () => {
  it('has North\'s people on its roster, for the gate', () => {
    expect(southSupervisor.pack.employees).toContainEqual({ ...mine.ana, active: true, isContractor: false })
  })

  it('has North\'s name and not its fence', () => {
    const fences = Object.fromEntries(southSupervisor.pack.sites.map(({ name, geofence }) => [name, geofence]))

    expect(fences).toEqual({ North: [], South: mine.south.geofence })
  })

  it('has the company\'s leave types, as names', () => {
    expect(southSupervisor.pack.leaveTypes).toEqual(['Annual', 'Sick'])
  })
})

describe('an account whose rights change', () => {
  async function changesAfter (site, statementFor) {
    const account = await mine.addAccount('Cam Changed', 'supervisor', { site })
    const readOn = await followFromNow(await signIn(account))
    await db.row(statementFor(account.id))
    return readOn()
  }

  it('gets what was already at a site that it gains', async () => {
    const { idsAt } = await changesAfter(mine.south, (id) => sql`insert into account_sites values (${id}, ${mine.north.id})`)

    expect([idsAt('punches'), idsAt('face-templates')]).toEqual([[AT_NORTH.punch.id], [AT_NORTH.template.id]])
  })

  it('gets the leave of a crew that it gains', async () => {
    const giveCrew = (id) => sql`insert into account_crews values (${id}, ${mine.drillers.id})`
    const { idsAt } = await changesAfter(mine.north, giveCrew)

    expect(idsAt('leave-requests')).toEqual([AT_NORTH.leave.id])
  })

  it('has its templates replaced by none when it loses the site', async () => {
    const { pages, idsAt } = await changesAfter(mine.north, (id) => sql`delete from account_sites where account_id = ${id}`)

    expect(pages[0].replaces).toContain('face-templates')
    expect(idsAt('face-templates')).toEqual([])
  })

  it('is sent, with no password hash, to a handset that could sign it in offline', async () => {
    const { account, handset } = await signIn(await mine.addAccount('Cam Changed', 'employee'))
    const readOn = await followFromNow(await signIn(mine.accounts.employee, handset))
    await db.row(sql`update accounts set disabled = true where id = ${account.id}`)

    expect((await readOn()).recordsAt('accounts')).toEqual([{ ...account, disabled: true, credentialVersion: 2 }])
  })
})

describe('a removal', () => {
  async function newDriller () {
    const employee = await mine.addEmployee('Mia Moved', { crew: mine.drillers })
    const { faceTemplate, leaveRequest } = recordsFor(mine, { employee })
    const template = await store(supervisor, 'face-templates', faceTemplate())
    const leave = await store(supervisor, 'leave-requests', leaveRequest())
    return { id: employee.id, template, leave, readOn: await followFromNow(supervisor) }
  }

  it('takes a deleted template off the handsets', async () => {
    const { id, template, readOn } = await newDriller()
    await retireTemplates(db, id)

    expect((await readOn()).changes)
      .toMatchObject([{ route: 'removals', record: { route: 'face-templates', recordId: template.id } }])
  })

  it('moves a template with its employee to another site', async () => {
    const { id, template, readOn } = await newDriller()
    const readOnAtSouth = await followFromNow(southSupervisor)
    await db.row(sql`update employees set home_site_id = ${mine.south.id}, crew_id = null where id = ${id}`)

    expect((await readOn()).recordsAt('removals').map(({ recordId }) => recordId)).toContain(template.id)
    expect((await readOnAtSouth()).idsAt('face-templates')).toEqual([template.id])
  })

  it('moves leave with its employee to another crew', async () => {
    const { id, leave, readOn } = await newDriller()
    const readOnAtFitters = await followFromNow(await signIn(mine.accounts.otherSupervisor))
    await db.row(sql`update employees set crew_id = ${mine.fitters.id} where id = ${id}`)

    expect((await readOn()).recordsAt('removals')).toMatchObject([{ route: 'leave-requests', recordId: leave.id }])
    expect((await readOnAtFitters()).idsAt('leave-requests')).toEqual([leave.id])
  })
})

describe('the superintendent learns of another handset', () => {
  async function silentAfter (query) {
    const readOn = await followFromNow(superintendent)
    const other = await signIn(mine.accounts.otherSupervisor, newHandset('H2'))
    if (query) await other.get(`/changes${query}`)
    return silentHandsets((await readOn()).recordsAt('handsets'), mine.north.id, Date.now())
  }

  it('that it has entries waiting, with its name, last user and last contact', async () => {
    expect(await silentAfter('?pending=2'))
      .toMatchObject([{ name: 'H2', lastUserName: 'Lena Kruger', lastHeardAt: expect.any(String), pending: 2 }])
  })

  it('that it has never reported', async () => {
    expect(await silentAfter()).toMatchObject([{ name: 'H2', lastHeardAt: null }])
  })

  it('that it did not say what it has waiting', async () => {
    expect(await silentAfter('?cursor=&pending=')).toMatchObject([{ name: 'H2', pending: null }])
  })

  it('that it has nothing waiting', async () => {
    expect(await silentAfter('?pending=0')).toEqual([])
  })
})

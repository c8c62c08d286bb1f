import { randomUUID } from 'node:crypto'
import { after, before, describe, it } from 'node:test'
import { answersFor, ROLES } from '@adit/rules'
import { expect } from 'expect'
import fc from 'fast-check'

import { startConsole } from '../../../test/support/consoleClient.mjs'
import { readTunnels } from '../sites/tunnels.js'

describe('an account\'s rights', () => {
  let server, browser, mine
  before(async () => { ({ browser, mine } = server = await startConsole()) })
  after(() => server.stop())

  const issue = (employee, fields) => browser.post(`/console/accounts/new/${employee.id}`,
    { role: 'supervisor', siteIds: mine.north.id, password: mine.password, ...fields })
  const setRights = (account, fields) =>
    browser.post(`/console/accounts/${account.id}/rights`, { role: account.role, siteIds: mine.north.id, ...fields })

  it('are what the handset gets when the new account signs in', async () => {
    const rights = { role: 'superintendent', tunnelIds: [mine.tunnelC.id], crewIds: [mine.fitters.id] }
    const siteIds = [mine.north.id, mine.south.id].sort()
    await issue(mine.ana, { ...rights, siteIds })

    expect((await server.signIn(mine.ana)).account).toMatchObject({ ...rights, siteIds })
  })

  it('are not chosen in advance once the company has accounts', async () => {
    expect((await browser.get(`/console/accounts/new/${mine.ben.id}`)).html).not.toMatch(/name="role"[^>]* checked/)
  })

  it('are issued once to a person', async () => {
    expect((await issue({ id: mine.accounts.gate.employeeId })).text).toContain('Gift Banda already has an account.')
  })

  it('need a site', async () => {
    expect((await issue(mine.ben, { siteIds: [] })).errors).toEqual({ siteIds: 'Choose at least one site.' })
  })

  it('cannot name a crew that is gone', async () => {
    expect((await issue(mine.ben, { crewIds: randomUUID() })).errors.crewIds).toContain('no longer exists')
  })

  it('hold no tunnel outside the account\'s sites', async () => {
    const page = await issue(mine.ben, { role: 'superintendent', tunnelIds: mine.tunnelC.id })

    expect(page.errors.tunnelIds).toContain('Only a superintendent of South can answer for Tunnel C.')
  })

  it('give no crew to a gate officer', async () => {
    expect((await setRights(mine.accounts.gate, { crewIds: mine.drillers.id })).errors.crewIds)
      .toContain('can lead Drillers')
  })

  it('do not let a demoted superintendent keep a tunnel', async () => {
    const page = await setRights(mine.accounts.superintendentA, { role: 'supervisor', tunnelIds: mine.tunnelA.id })

    expect(page.errors.tunnelIds).toContain('Only a superintendent of North can answer for Tunnel A.')
  })

  it('log whom a tunnel was taken from', async () => {
    await setRights(mine.accounts.superintendentA, { tunnelIds: [mine.tunnelA.id, mine.tunnelB.id] })

    expect((await server.lastLogged()).details).toEqual([
      'Tunnels: Tunnel A (North) → Tunnel A (North), Tunnel B (North)',
      'Took Tunnel B over from Pieter Nel (E102)'
    ])
  })

  it('move with the person to another role and site', async () => {
    const mover = await mine.addAccount('Max Roth', 'supervisor', { leads: mine.drillers })
    await setRights(mover, { role: 'gate', siteIds: mine.south.id })

    expect((await server.signIn(mover)).account).toMatchObject({ role: 'gate', siteIds: [mine.south.id], crewIds: [] })
  })

  it('leave each tunnel with a superintendent of its site or with none, whatever is saved at the same moment', async () => {
    const account = fc.constantFrom(mine.accounts.superintendentA, mine.accounts.superintendentB)
    const rights = fc.record({
      role: fc.constantFrom('superintendent', 'superintendent', ...ROLES),
      siteIds: fc.subarray([mine.north.id, mine.south.id], { minLength: 1 }),
      tunnelIds: fc.subarray([mine.tunnelA.id, mine.tunnelC.id])
    })

    await fc.assert(fc.asyncProperty(account, rights, async (account, rights) => {
      await Promise.all([
        setRights(account, rights),
        browser.post(`/console/tunnels/${mine.tunnelB.id}`, { name: 'Tunnel B', superintendentId: account.id })
      ])
      const tunnels = await readTunnels(server.db)

      expect(tunnels.filter((tunnel) => tunnel.superintendent && !answersFor(tunnel.superintendent, tunnel))).toEqual([])
    }), { seed: 5, numRuns: 40 })
  })
})

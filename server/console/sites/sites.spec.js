import { after, before, describe, it } from 'node:test'
import { expect } from 'expect'

import { followFromNow } from '../../../test/support/apiRecords.mjs'
import { startConsole } from '../../../test/support/consoleClient.mjs'
import { sql } from '../../database/index.js'

describe('sites, tunnels and crews', () => {
  let server, browser, mine
  before(async () => { ({ browser, mine } = server = await startConsole()) })
  after(() => server.stop())

  const addSite = (fields) => browser.post('/console/sites/new', { timeZone: 'America/Lima', toleranceM: 30, ...fields })
  const giveTunnelB = ({ id }) =>
    browser.post(`/console/tunnels/${mine.tunnelB.id}`, { name: 'Tunnel B', superintendentId: id })

  it('sends a new site to handsets with its time zone and tolerance', async () => {
    const readFeed = await followFromNow(await server.signIn(mine.accounts.gate))
    await addSite({ name: 'East', toleranceM: 0 })

    expect((await readFeed()).recordsAt('sites')).toMatchObject([{ name: 'East', timeZone: 'America/Lima', toleranceM: 0 }])
  })

  it('says what a missing geofence costs', async () => {
    expect((await addSite({ name: 'West' })).text).toContain('has no geofence, so every punch here is rejected')
  })

  it('warns of nothing at a site that is fully set up', async () => {
    expect((await browser.get(`/console/sites/${mine.north.id}`)).text).not.toMatch(/no geofence|no superintendent/i)
  })

  it('refuses a second site of the same name', async () => {
    expect((await addSite({ name: 'NORTH' })).errors).toEqual({ name: 'Another site has this name.' })
  })

  it('refuses a time zone that is not a place', async () => {
    expect(Object.keys((await addSite({ name: 'Far', timeZone: 'GMT+2' })).errors)).toEqual(['timeZone'])
  })

  it('says plainly that a new tunnel has no superintendent', async () => {
    const page = await browser.post(`/console/sites/${mine.south.id}/tunnels/new`, { name: 'Tunnel A' })

    expect(page.text).toContain('Tunnel A has no superintendent, so nobody can start a call-out there or clear it.')
  })

  it('tells a superintendent\'s handset of a tunnel that they were given', async () => {
    const successor = await mine.addAccount('Omar Said', 'superintendent')
    const readFeed = await followFromNow(await server.signIn(successor))
    await giveTunnelB(successor)

    const { recordsAt } = await readFeed()
    expect(recordsAt('tunnels')).toMatchObject([{ id: mine.tunnelB.id, superintendentId: successor.id }])
    expect(recordsAt('accounts'))
      .toContainEqual(expect.objectContaining({ id: successor.id, tunnelIds: [mine.tunnelB.id] }))
  })

  it('gives no tunnel to a supervisor', async () => {
    expect((await giveTunnelB(mine.accounts.supervisor)).errors.superintendentId)
      .toContain('Choose a superintendent of North')
  })

  it('gives no tunnel to a superintendent of another site', async () => {
    const stranger = await mine.addAccount('Kate Ross', 'superintendent', { site: mine.south })

    expect((await giveTunnelB(stranger)).errors.superintendentId).toContain('Choose a superintendent of North')
  })

  it('renames a crew', async () => {
    await browser.post(`/console/crews/${mine.fitters.id}`, { name: 'Riggers' })

    expect(await server.db.row(sql`select name from crews where id = ${mine.fitters.id}`)).toEqual({ name: 'Riggers' })
  })

  it('refuses a second crew of the same name at one site', async () => {
    const page = await browser.post(`/console/sites/${mine.north.id}/crews/new`, { name: 'drillers' })

    expect(page.errors).toEqual({ name: 'Another crew at this site has this name.' })
  })

  it('takes a deleted crew off handsets', async () => {
    await browser.post(`/console/sites/${mine.north.id}/crews/new`, { name: 'Drilers' })
    const { id } = await server.db.row(sql`select id from crews where name = 'Drilers'`)
    const readFeed = await followFromNow(await server.signIn(mine.accounts.supervisor))
    await browser.post(`/console/crews/${id}/delete`)

    expect((await readFeed()).recordsAt('removals')).toMatchObject([{ route: 'crews', recordId: id }])
  })

  it('keeps a crew that has members', async () => {
    expect((await browser.post(`/console/crews/${mine.drillers.id}/delete`)).text)
      .toContain('Move its members to another crew first')
  })
})

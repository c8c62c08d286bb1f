import { randomUUID } from 'node:crypto'
import { stringify } from 'node:querystring'
import { after, before, describe, it } from 'node:test'
import { expect } from 'expect'
import fc from 'fast-check'

import { startConsole } from '../../../test/support/consoleClient.mjs'

const MARKUP = '"><img src=x onerror=alert(1)>'

describe('the console\'s forms', () => {
  let server, browser, mine
  before(async () => { ({ browser, mine } = server = await startConsole()) })
  after(() => server.stop())

  const addEmployee = (fields) =>
    browser.post('/console/employees/new', {
      number: 'N1', fullName: 'Nia Cole', homeSiteId: mine.north.id, active: 'on', ...fields
    })

  it('shows each error beside its field', async () => {
    const page = await addEmployee({ number: ' ', fullName: 'x'.repeat(201), homeSiteId: 'north' })

    expect(page.errors).toEqual({
      number: 'Fill this in.',
      fullName: 'Use at most 200 characters. This has 201.',
      homeSiteId: 'Choose one from the list.'
    })
  })

  it('keeps what was typed, chosen and ticked', async () => {
    const { html } = await addEmployee({ number: '', crewId: mine.fitters.id, isContractor: 'on' })

    expect(html).toContain('value="Nia Cole"')
    expect(html).toContain(`value="${mine.fitters.id}" selected`)
    expect(html).toContain('name="isContractor" checked')
  })

  it('refuses a null character, which PostgreSQL cannot store', async () => {
    expect((await addEmployee({ fullName: 'Nia\0Cole' })).errors.fullName).toContain('null or broken character')
  })

  it('tidies the spacing of a name, so that a twin cannot hide behind it', async () => {
    expect((await browser.post(`/console/sites/${mine.north.id}/tunnels/new`, { name: ' tunnel \u00a0a ' })).errors)
      .toEqual({ name: 'Another tunnel at this site has this name.' })
  })

  it('keeps markup in a name as text wherever the name is shown', async () => {
    const added = await addEmployee({ number: 'M1', fullName: MARKUP })
    const paths = [
      `${added.path}/edit`, `/console/employees?search=${encodeURIComponent(MARKUP)}`, '/console/faces', '/console/log'
    ]

    for (const { html } of [added, ...await Promise.all(paths.map(browser.get))]) {
      expect(html).toContain('&lt;img src=x')
      expect(html).not.toContain('<img src=x')
    }
  })

  it('answers a mistyped or unknown id with Not found', async () => {
    for (const id of ['12', randomUUID()]) {
      for (const subject of ['sites', 'tunnels', 'crews', 'employees', 'accounts', 'accounts/new', 'log']) {
        expect((await browser.get(`/console/${subject}/${id}`)).status).toBe(404)
      }
    }
  })

  function oddValues (names) {
    const known = [mine.north.id, mine.south.id, mine.drillers.id, mine.tunnelA.id, mine.accounts.superintendentB.id]
    const value = fc.oneof(
      fc.string({ unit: 'binary' }),
      fc.uuid(),
      fc.constantFrom(...known, 'superintendent', 'gate', 'UTC', '30', 'a long password'),
      fc.constantFrom('', '\0', '%_\\', '-1', '9'.repeat(30), 'x'.repeat(3000), '__proto__')
    )
    const sent = fc.oneof({ weight: 6, arbitrary: value }, fc.array(value, { maxLength: 3 }))
    return fc.record(Object.fromEntries(names.map((name) => [name, sent])))
  }

  it('never fails on what a form is sent', async () => {
    const rights = ['role', 'siteIds', 'tunnelIds', 'crewIds']
    const forms = {
      [`/sites/${mine.south.id}/edit`]: ['name', 'timeZone', 'toleranceM'],
      [`/tunnels/${mine.tunnelB.id}`]: ['name', 'superintendentId'],
      [`/crews/${mine.fitters.id}`]: ['name'],
      [`/employees/${mine.ana.id}/edit`]: ['number', 'fullName', 'homeSiteId', 'crewId', 'active'],
      [`/accounts/new/${mine.ben.id}`]: [...rights, 'password'],
      [`/accounts/${mine.accounts.gate.id}/rights`]: rights,
      '/leave-types': ['name']
    }
    for (const [path, names] of Object.entries(forms)) {
      await fc.assert(fc.asyncProperty(oddValues(names), async (fields) => {
        expect([200, 409, 422]).toContain((await browser.post(`/console${path}`, fields)).status)
      }), { seed: 5, numRuns: 20 })
    }
  })

  it('never fails on what a list is asked for', async () => {
    const list = fc.constantFrom('employees', 'accounts', 'accounts/new', 'faces', 'handsets', 'log')

    const oddQuery = oddValues(['search', 'site', 'crew', 'show', 'page', 'zone'])
    await fc.assert(fc.asyncProperty(list, oddQuery, async (path, query) => {
      expect((await browser.get(`/console/${path}?${stringify(query)}`)).status).toBe(200)
    }), { seed: 5 })
  })
})

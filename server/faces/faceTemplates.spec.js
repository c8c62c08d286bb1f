import { after, beforeEach, describe, it } from 'node:test'
import { expect } from 'expect'

import { at, follow, recordsFor, store } from '../../test/support/apiRecords.mjs'
import { startTestServer } from '../../test/support/testServer.mjs'
import { sql } from '../database/index.js'
import { retireTemplates } from './faceTemplates.js'

const { db, mine, signIn, stop } = await startTestServer()
after(stop)

const supervisor = await signIn(mine.accounts.supervisor)

const { faceTemplate } = recordsFor(mine)
const enrol = (enrolledAt) => store(supervisor, 'face-templates', faceTemplate({ enrolledAt }))
const idsOnANewHandset = async () => (await follow(supervisor)()).idsAt('face-templates')

describe('an enrolment', () => {
  beforeEach(() => db.row(sql`delete from face_templates`))

  it('replaces the earlier one, whose vector is erased', async () => {
    await enrol(at('05:00'))
    const later = await enrol(at('06:00'))

    expect(await db.rows(sql`select id from face_templates where vector is not null`)).toEqual([{ id: later.id }])
  })

  it('does not replace a later one that arrived first', async () => {
    const later = await enrol(at('06:00'))
    await enrol(at('05:00'))

    expect(await idsOnANewHandset()).toEqual([later.id])
  })

  it('replaces one that a wrong clock dated next year', async () => {
    await enrol(at('05:00', { daysAgo: -365 }))
    const later = await enrol(new Date().toISOString())

    expect(await idsOnANewHandset()).toEqual([later.id])
  })

  it('wins a race if it is the latest', async () => {
    const templates = ['09:00', '05:00', '07:00', '06:00'].map((time) => faceTemplate({ enrolledAt: at(time) }))
    await Promise.all(templates.map((record) => supervisor.post('/batch', { items: [{ route: 'face-templates', record }] })))

    expect(await idsOnANewHandset()).toEqual([templates[0].id])
  })

  it('that was deleted is not brought back by a late copy', async () => {
    const template = await enrol(at('05:00'))
    await retireTemplates(db, mine.ana.id)
    await store(supervisor, 'face-templates', template)

    expect(await idsOnANewHandset()).toEqual([])
  })

  it('needs 128 numbers', async () => {
    expect((await supervisor.post('/face-templates', faceTemplate({ vector: [0.5] }))).body.message)
      .toBe('"vector" must NOT have fewer than 128 items.')
  })
})

import { after, before, describe, it } from 'node:test'
import { FACE_MODEL_ID } from '@adit/rules'
import { expect } from 'expect'

import { followFromNow, recordsFor, store } from '../../../test/support/apiRecords.mjs'
import { startConsole } from '../../../test/support/consoleClient.mjs'
import { sql } from '../../database/index.js'

describe('faces', () => {
  let server, browser, mine, supervisor
  before(async () => {
    ({ browser, mine } = server = await startConsole())
    supervisor = await server.signIn(mine.accounts.supervisor)
  })
  after(() => server.stop())

  async function enrol (fullName, modelId = FACE_MODEL_ID) {
    const { faceTemplate } = recordsFor(mine, { employee: await mine.addEmployee(fullName) })
    return store(supervisor, 'face-templates', faceTemplate({ modelId }))
  }

  const listed = async (show) => (await browser.get(`/console/faces?show=${show}`)).rowHeadings.join()

  it('lists as not enrolled only those who have no template', async () => {
    await enrol('Una Park')

    expect(await listed('missing')).toContain('Ana Ruvo')
    expect(await listed('missing')).not.toContain('Una Park')
  })

  it('counts a template of another model as none', async () => {
    await enrol('Otto Lind', 'another-model')

    expect(await listed('missing')).toContain('Otto Lind')
  })

  it('lists the templates that leavers have left behind', async () => {
    const { employeeId } = await enrol('Leo Vega')
    await server.db.row(sql`update employees set active = false where id = ${employeeId}`)

    expect(await listed('inactive')).toContain('Leo Vega')
  })

  it('erases a deleted template\'s vector', async () => {
    const { id, employeeId } = await enrol('Dee Moss')
    await browser.post(`/console/faces/${employeeId}/delete`)

    expect(await server.db.row(sql`select vector from face_templates where id = ${id}`)).toEqual({ vector: null })
  })

  it('takes a deleted template off handsets', async () => {
    const { id, employeeId } = await enrol('Raj Nair')
    const readFeed = await followFromNow(await server.signIn(mine.accounts.otherSupervisor))
    await browser.post(`/console/faces/${employeeId}/delete`)

    expect((await readFeed()).recordsAt('removals')).toMatchObject([{ route: 'face-templates', recordId: id }])
  })

  it('does not claim to delete a template that is not there', async () => {
    expect((await browser.post(`/console/faces/${mine.ben.id}/delete`)).text).toContain('Ben Okoro has no face template.')
  })
})

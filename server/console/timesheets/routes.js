import { needsDecision } from '../../timesheets/exceptions.js'
import { readTimesheets } from '../../timesheets/readTimesheets.js'
import { readExceptions, readSummary } from '../../timesheets/summary.js'
import { entriesOf } from '../../timesheets/timesheet.js'
import * as words from '../../timesheets/words.js'
import { pageAt } from '../paging.js'
import { correctionPages, readPerson } from './correctionPages.js'
import { readCorrections } from './corrections.js'
import { readFilter } from './scope.js'

export async function timesheetRoutes (app, { db }) {
  app.addHook('onRequest', async (request, reply) => { Object.assign(reply.locals, { words, needsDecision }) })

  const sitePage = (view, readList) => async (request, reply) => {
    const { status, ...filter } = await readFilter(db, request)
    if (!filter.scope) return reply.code(status).viewAsync('timesheets/siteFrame', filter)

    const summary = await readSummary(db, filter.scope)
    const list = await readList(request, summary, filter.scope)
    return reply.viewAsync(view, { ...filter, totals: summary.totals, list })
  }

  app.get('/timesheets', sitePage('timesheets/hours', (request, { rows }) => {
    const page = pageAt(request, rows.length)
    return { ...page, rows: rows.slice(page.skipped, page.skipped + page.size) }
  }))

  app.get('/timesheets/exceptions', sitePage('timesheets/exceptions', async (request, { rows, totals }, scope) => {
    const page = pageAt(request, totals.toDecide)
    return { ...page, rows: await readExceptions(db, scope, rows, page) }
  }))

  app.get('/timesheets/:employeeId', async (request, reply) => {
    const person = await readPerson(db, request)
    const { status, ...filter } = await readFilter(db, request, person.homeSiteId)
    if (!filter.scope) return reply.code(status).viewAsync('timesheets/personFrame', { ...filter, person })

    const [sheet] = await readTimesheets(db, filter.scope, [person])
    const corrections = await readCorrections(db, filter.scope, person)
    return reply.viewAsync('timesheets/person', { ...filter, ...sheet, entries: entriesOf(sheet), corrections })
  })

  app.register(correctionPages, { db })
}

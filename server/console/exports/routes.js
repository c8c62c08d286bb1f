import { field, readForm } from '../forms/index.js'
import { readFilter } from '../timesheets/scope.js'
import { sendCsv, SEPARATORS } from './csv.js'
import { punchExport } from './punchExport.js'
import { timesheetExport } from './timesheetExport.js'
import { visitorExport } from './visitorExport.js'

const EXPORTS = { timesheets: timesheetExport, punches: punchExport, visitors: visitorExport }
const FIELDS = { separator: field.oneOf(Object.keys(SEPARATORS)) }

const separatorOf = (request) => readForm(request, FIELDS).values.separator ?? 'comma'

// Plain letters and digits only, since it goes into a header.
function filenameOf (name, { site, crew, period }) {
  const title = [name, site.name, crew?.name, period.from, period.to].join(' ')
  return `${title.normalize('NFD').replace(/\p{Mark}/gu, '').replace(/\W+/g, '-').toLowerCase()}.csv`
}

function showForm (request, reply, { status, ...filter }) {
  filter.form.typed.separator = separatorOf(request)
  return reply.code(status).viewAsync('exports/exports', filter)
}

export async function exportRoutes (app, { db }) {
  app.get('/exports', async (request, reply) => showForm(request, reply, await readFilter(db, request)))

  for (const [name, exportOf] of Object.entries(EXPORTS)) {
    // A compressor would hold back the row that tells of a failure.
    app.get(`/exports/${name}.csv`, { compress: false }, async (request, reply) => {
      const filter = await readFilter(db, request)
      if (!filter.scope) return showForm(request, reply, filter)

      const scope = name === 'visitors' ? { ...filter.scope, crew: null } : filter.scope
      return sendCsv(reply, { filename: filenameOf(name, scope), separator: separatorOf(request), ...exportOf(db, scope) })
    })
  }
}

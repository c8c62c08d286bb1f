import pLimit from 'p-limit'

import { BadRows, IMPORT_LIMITS, importRoster, OutdatedPreview, previewRoster, totalsOf } from '../../imports/index.js'
import { redirectWith } from '../flash.js'
import { field, newForm, submitForm } from '../forms/index.js'
import { readSites } from '../sites/sites.js'
import { carriedFile, CARRIES_A_FILE, toCarry, UPLOADS_A_FILE } from './carriedFile.js'

// The largest roster takes about 100 MB to read.
const inTurn = pLimit(1)

const showPreview = (reply, { filename, bytes }, plan, problem) =>
  reply.viewAsync('imports/rosterPreview', { filename, content: toCarry(bytes), plan, form: { problem } })

/** Bad rows and an outdated preview each have a page. Any other refusal goes above the upload form. */
function showRefusal (reply, file, error) {
  if (error instanceof OutdatedPreview) return showPreview(reply.code(error.status), file, error.plan, error.message)
  if (!(error instanceof BadRows)) throw error

  const { status, message, problems, notes } = error
  reply.code(status)
  return reply.viewAsync('imports/badRows', { filename: file.filename, problems, notes, form: { problem: message } })
}

export async function rosterPages (app, { db }) {
  const showUpload = async (reply, form) =>
    reply.viewAsync('imports/roster', { form, sites: await readSites(db), limits: IMPORT_LIMITS })

  app.get('/imports/roster', (request, reply) => showUpload(reply, newForm()))

  app.post('/imports/roster', UPLOADS_A_FILE, (request, reply) => submitForm(request, reply, {
    fields: { file: field.file },
    show: (form) => showUpload(reply, form),
    save: ({ file }) => inTurn(previewRoster, db, file.bytes).then(
      (plan) => showPreview(reply, file, plan),
      (error) => showRefusal(reply, file, error))
  }))

  app.post('/imports/roster/apply', CARRIES_A_FILE, (request, reply) => submitForm(request, reply, {
    fields: { filename: field.text(255), content: carriedFile, fingerprint: field.text() },
    show: (form) => showUpload(reply, form),
    save ({ filename, content, fingerprint }) {
      const file = { filename, bytes: content }
      return inTurn(importRoster, db, file, { administrator: request.administrator, fingerprint }).then(
        (plan) => redirectWith(reply, '/console/employees', `Imported the roster: ${totalsOf(plan)}.`),
        (error) => showRefusal(reply, file, error))
    }
  }))
}

import { AXES, IMPORT_LIMITS, Question, readFence, saveFence } from '../../imports/index.js'
import { redirectWith } from '../flash.js'
import { field, FieldRefusal, newForm, submitForm } from '../forms/index.js'
import { readSite } from '../sites/sites.js'
import { carriedFile, CARRIES_A_FILE, toCarry, UPLOADS_A_FILE } from './carriedFile.js'
import { drawFence } from './drawFence.js'

const PATH = '/imports/geofence/:siteId'

const UPLOAD_FIELDS = { file: field.optional(field.file), corners: field.optional(field.lines(IMPORT_LIMITS.fenceBytes)) }
const CARRIED_FIELDS = {
  content: carriedFile, outline: field.optional(field.text()), axes: field.optional(field.oneOf(AXES))
}

// Refused corners stay in the form and a file never does, so a file is the later choice.
function contentOf ({ file, corners }) {
  if (!file && !corners) throw new FieldRefusal('file', 'Choose a file, or paste the corners below.')
  return file?.bytes ?? Buffer.from(corners)
}

async function showPreview (reply, site, { content, outline, axes }) {
  const carried = { content: toCarry(content), outline }
  try {
    const fence = await readFence(content, site, { outline, axes })
    const otherAxes = AXES.find((other) => other !== fence.axes)
    return reply.viewAsync('imports/fencePreview', { site, carried, fence, otherAxes, drawing: drawFence(fence.corners) })
  } catch (error) {
    if (!(error instanceof Question)) throw error
    return reply.viewAsync('imports/fenceQuestion', { site, carried, question: error, form: newForm() })
  }
}

const previewUpload = (reply, site, sent) => showPreview(reply, site, { content: contentOf(sent) })

export async function fencePages (app, { db }) {
  const siteOf = (request) => readSite(db, request.params.siteId)
  const showUpload = (reply, site, form) => reply.viewAsync('imports/fence', { site, form })

  const step = (fields, take) => async (request, reply) => {
    const site = await siteOf(request)
    return submitForm(request, reply, {
      fields,
      show: (form) => showUpload(reply, site, form),
      save: (values) => take(reply, site, values)
    })
  }

  async function save (reply, site, { content, ...answers }) {
    const { corners } = await readFence(content, site, answers)
    const outcome = await saveFence(db, site.id, corners, reply.request.administrator)
    return redirectWith(reply, `/console/sites/${site.id}`, outcome)
  }

  app.get(PATH, async (request, reply) => showUpload(reply, await siteOf(request), newForm()))
  app.post(PATH, UPLOADS_A_FILE, step(UPLOAD_FIELDS, previewUpload))
  app.post(`${PATH}/answer`, CARRIES_A_FILE, step(CARRIED_FIELDS, showPreview))
  app.post(`${PATH}/apply`, CARRIES_A_FILE, step(CARRIED_FIELDS, save))
}

import multipart from '@fastify/multipart'

import { malformed, Refusal } from '../../http/Refusal.js'
import { fileTooLarge } from '../../imports/files/pastLimits.js'

const MOST_PARTS = 20
const ROOM_FOR_OTHER_FIELDS = 128 * 1024

async function readParts (request, limit) {
  const body = {}
  const limits = { files: 1, parts: MOST_PARTS, fileSize: limit, fieldSize: limit }
  let bytesRead = 0

  for await (const part of request.parts({ limits, throwFileSizeLimit: false })) {
    const content = part.file ? await part.toBuffer() : String(part.value)
    bytesRead += content.length
    const isCutShort = part.file?.truncated || part.valueTruncated
    if (isCutShort || bytesRead > limit + ROOM_FOR_OTHER_FIELDS) throw fileTooLarge(limit)
    body[part.fieldname] = part.file ? { filename: part.filename, bytes: content } : content
  }
  return body
}

/** Gives a multipart form the same `request.body` as any other. Its one file may be as large as the route's `bodyLimit`. */
export function acceptUploads (app) {
  app.register(multipart)

  app.addHook('preValidation', async (request) => {
    if (!request.isMultipart()) return
    const limit = request.routeOptions.bodyLimit
    if (Number(request.headers['content-length']) > limit + ROOM_FOR_OTHER_FIELDS) throw fileTooLarge(limit)

    request.body = await readParts(request, limit).catch((error) => {
      throw error instanceof Refusal ? error : malformed('The upload could not be read. Go back and send it again.')
    })
  })
}

import { gunzipSync, gzipSync } from 'node:zlib'

import { malformed } from '../../http/Refusal.js'
import { IMPORT_LIMITS } from '../../imports/index.js'

// A preview carries its file in a hidden field. So the server keeps nothing, and any of its processes can apply it.

export const UPLOADS_A_FILE = { bodyLimit: IMPORT_LIMITS.fileBytes }
export const CARRIES_A_FILE = { bodyLimit: 1.5 * IMPORT_LIMITS.fileBytes }

export const toCarry = (bytes) => gzipSync(bytes, { level: 1 }).toString('base64url')

/** A form field. */
export function carriedFile (sent) {
  try {
    return gunzipSync(Buffer.from(sent, 'base64url'), { maxOutputLength: IMPORT_LIMITS.fileBytes })
  } catch {
    throw malformed('Choose the file again.')
  }
}

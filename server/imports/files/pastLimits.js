import { LIMITS } from '@adit/rules'

import { count, fileSize } from '../../format.js'
import { IMPORT_LIMITS } from '../limits.js'
import { tooLarge } from '../wording.js'

export const fileTooLarge = (limit) => tooLarge(`The file is larger than the limit of ${fileSize(limit)}.`)

export const tooManyRows = () =>
  tooLarge(`The file has more than the limit of ${count(IMPORT_LIMITS.rows)} rows. Split it, and import each part.`)

export const tooManyColumns = (rowNumber) => tooLarge(
  `Row ${rowNumber} has more than the limit of ${IMPORT_LIMITS.columns} columns. Delete those that are not needed.`)

export const nestedTooDeep = () => tooLarge(`The file is nested deeper than the limit of ${IMPORT_LIMITS.nesting} levels.`)

export const tooManyOutlines = () =>
  tooLarge(`The file has more than the limit of ${IMPORT_LIMITS.outlines} outlines. Export the geofence alone.`)

export const tooManyCorners = () => tooLarge(
  `The outline has more than the limit of ${count(LIMITS.fenceCorners)} corners. Simplify it, and export it again.`)

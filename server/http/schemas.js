import { LIMITS } from '@adit/rules'
import { isExists } from 'date-fns/isExists'

import { malformed } from './Refusal.js'

const DAY = /^((?:19|2\d)\d\d)-(\d\d)-(\d\d)$/
const TIME_WITH_OFFSET = /^T([01]\d|2[0-3]):[0-5]\d(:[0-5]\d(\.\d{1,9})?)?(Z|[+-](0\d|1[0-4])(:?[0-5]\d)?)$/

function isDay (text) {
  const [, year, month, day] = (DAY.exec(text) ?? []).map(Number)
  return isExists(year, month - 1, day)
}

// Stricter than Ajv's own formats, which pass values that PostgreSQL or Date would refuse.
const FORMATS = {
  uuid: { check: /^[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}$/i, need: 'be a uuid' },
  date: { check: isDay, need: 'be a date such as 2027-03-05' },
  'date-time': {
    check: (text) => isDay(text.slice(0, 10)) && TIME_WITH_OFFSET.test(text.slice(10)),
    need: 'be a date and time with an offset, such as 2027-03-05T06:00:00+02:00'
  },
  text: { check: (text) => text.isWellFormed() && !text.includes('\0'), need: 'hold no null or broken character' }
}

export const ajvSettings = {
  // Coercion would turn a null latitude into 0, which is a place.
  customOptions: { coerceTypes: false, allowUnionTypes: true },
  onCreate (ajv) {
    for (const [name, { check }] of Object.entries(FORMATS)) ajv.addFormat(name, check)
  }
}

export function explainSchemaErrors ([{ instancePath, keyword, params, message }]) {
  const path = [...instancePath.split('/'), params.missingProperty].filter(Boolean).join('.').slice(0, 80)
  const field = path ? `"${path}"` : 'The request'

  if (keyword === 'required') return malformed(`${field} is missing.`)
  if (keyword === 'format') return malformed(`${field} must ${FORMATS[params.format].need}.`)
  if (keyword === 'enum') return malformed(`${field} must be one of: ${params.allowedValues.join(', ')}.`)
  return malformed(`${field} ${message}.`)
}

export const uuid = { type: 'string', format: 'uuid' }
export const day = { type: 'string', format: 'date' }
export const instant = { type: 'string', format: 'date-time' }
export const boolean = { type: 'boolean' }
export const count = { type: 'integer', minimum: 0, maximum: 2 ** 31 - 1 }

export const text = (maxLength = LIMITS.nameLength) => ({ type: 'string', format: 'text', maxLength })
export const number = (minimum, maximum) => ({ type: 'number', minimum, maximum })
export const oneOf = (...values) => ({ type: 'string', enum: values })
export const listOf = (items, maxItems) => ({ type: 'array', items, ...(maxItems && { maxItems }) })

export const orNull = (schema) => ({ ...schema, type: [schema.type, 'null'] })

/** An object whose `optional` fields may be left out or null. */
export const fields = (required, optional = {}) => ({
  type: 'object',
  required: Object.keys(required),
  properties: {
    ...required,
    ...Object.fromEntries(Object.entries(optional).map(([name, schema]) => [name, orNull(schema)]))
  }
})

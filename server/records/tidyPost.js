import { actsIn, isDatedAfterArrival, laterActsOf, toInstant } from '@adit/rules'

// ISO 8601 allows +02 for +02:00, and Date does not.
const withWholeOffset = (instant) => instant.replace(/[+-]\d\d$/, '$&:00')

// The same value can be spelt several ways. Copies are compared in the spelling that PostgreSQL gives back.
function respell (value, schema) {
  if (value === undefined || value === null) return null
  if (schema.format === 'uuid') return value.toLowerCase()
  if (schema.format === 'date-time') return toInstant(withWholeOffset(value))
  return schema.items ? value.map((item) => respell(item, schema.items)) : value
}

/** What a valid request body states: its known fields, with null for those that it leaves out. */
export function statedIn (kind, body) {
  const stated = { ...kind.blank }
  for (const field in kind.schema.properties) stated[field] = respell(body[field], kind.schema.properties[field])

  for (const act of laterActsOf(kind.route).filter((act) => act.at && !act.isDone(stated))) {
    stated[act.at] = null
    stated[act.by] = null
  }
  return stated
}

/** Fills in what a post may leave out: an act with no actor is the uploader's, and a later act with no date is done now. */
export function withDefaults (kind, stated, { account, handsetId, now }) {
  const record = { ...stated, handsetId: stated.handsetId ?? handsetId, timeInDoubt: stated.timeInDoubt ?? false }

  for (const act of actsIn(kind.route, stated)) {
    if (act.by) record[act.by] ??= account.id
    if (act.at && act.name !== 'make') record[act.at] ??= now
    if (isDatedAfterArrival(record[act.at], now)) record.timeInDoubt = true
  }
  return record
}

import { sql } from '../../database/index.js'

/** Call it in the transaction that makes the change. `administrator` is null for a command on the server. */
export const logChange = (tx, administrator, summary, details = []) => tx.row(sql`
  insert into administrator_log (administrator_id, summary, details)
  values (${administrator?.id}, ${summary}, ${details})`)

function inWords (value) {
  if (typeof value === 'boolean') return value ? 'yes' : 'no'
  return [value ?? []].flat().join(', ') || 'none'
}

/** A line for each field that `labels` names. No other field can reach the log. */
export const describe = (labels, record) =>
  Object.entries(labels).map(([field, label]) => `${label}: ${inWords(record[field])}`)

/** A line for each field that `labels` names and that has changed. */
export const differences = (labels, before, after) => Object.entries(labels)
  .filter(([field]) => inWords(before[field]) !== inWords(after[field]))
  .map(([field, label]) => `${label}: ${inWords(before[field])} → ${inWords(after[field])}`)

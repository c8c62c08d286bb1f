import sql, { raw } from 'sql-template-tag'

import { blankOf } from '../blankOf.js'

// Table and field names here come from the code, never from a request.

const snakeCase = (field) => field.replace(/[A-Z]/g, (letter) => `_${letter.toLowerCase()}`)

export const columns = (fields) => raw(fields.map(snakeCase).join(', '))

// All the records travel as one JSON parameter, and PostgreSQL converts each field to its column's type.
function selectFromRecords (table, fields, records) {
  const names = fields.map(snakeCase)
  const blank = blankOf(names)
  const rows = records.map((record) => {
    const row = { ...blank }
    fields.forEach((field, index) => { row[names[index]] = record[field] })
    return row
  })
  return sql`select ${columns(fields)} from json_populate_recordset(null::${raw(table)}, ${JSON.stringify(rows)})`
}

export const insertInto = (table, fields, records) =>
  sql`insert into ${raw(table)} (${columns(fields)}) ${selectFromRecords(table, fields, records)}`

export const updateRow = (table, fields, record) => sql`
  update ${raw(table)} set (${columns(fields)}) = (${selectFromRecords(table, fields, [record])}) where id = ${record.id}`

/** Makes transactions that lock the same key take turns, across every server process. */
export const lock = (tx, key) => tx.row(sql`select pg_advisory_xact_lock(hashtextextended(${key}, 0))`)

export { default as sql, empty, join, raw } from 'sql-template-tag'

export * from './database.js'
export * from './migrate.js'
export * from './tables.js'

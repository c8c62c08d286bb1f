import { execFile } from 'node:child_process'
import { promisify } from 'node:util'

import { raw, sql } from '../../../server/database/index.js'
import { onCluster } from '../../support/testDatabase.mjs'

async function run (program, args, input) {
  const running = promisify(execFile)(program, args, { encoding: 'buffer', maxBuffer: Infinity })
  running.child.stdin.end(input)
  return (await running).stdout
}

export const backUp = (databaseUrl) => run('pg_dump', ['--format=custom', '--compress=0', databaseUrl])

export const restoreInPlace = (databaseUrl, backup) =>
  run('pg_restore', ['--clean', '--if-exists', '--no-owner', '--single-transaction', `--dbname=${databaseUrl}`], backup)

/** Into a new database of the same name, so that the servers' settings still hold. */
export async function restoreAfresh (databaseUrl, backup) {
  const name = raw(new URL(databaseUrl).pathname.slice(1))
  await onCluster(sql`drop database ${name} with (force)`)
  await onCluster(sql`create database ${name}`)
  await restoreInPlace(databaseUrl, backup)
}

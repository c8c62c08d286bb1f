import { after, it } from 'node:test'
import { expect } from 'expect'

import { createTestDatabase } from '../../test/support/testDatabase.mjs'
import { DatabaseUnavailable, lock, sql } from './index.js'

const { db, drop } = await createTestDatabase()
after(drop)

it('gives a process that falls silent in a transaction 30 s', async () => {
  expect(await db.row(sql`show idle_in_transaction_session_timeout`)).toEqual({ idleInTransactionSessionTimeout: '30s' })
})

it('then passes its lock to the next in line, and does not let it believe that it committed', async () => {
  const silent = db.transaction(async (tx) => {
    await lock(tx, 'a tunnel')
    await tx.row(sql`set local idle_in_transaction_session_timeout = 50`)
    await db.transaction((next) => lock(next, 'a tunnel'))
  })

  await expect(silent).rejects.toThrow(DatabaseUnavailable)
})

import { setTimeout as sleep } from 'node:timers/promises'
import { MINUTE } from '@adit/rules'

import { forgetExpiredSignIns } from './auth/sessions.js'
import { settleOldTrips } from './roll/settle.js'

const PAUSE_MS = 10 * MINUTE

/** Tidies the database now and then for as long as the process lives. Any number of processes may do so at once. */
export async function keepHouse (db, log) {
  for (;;) {
    try {
      await settleOldTrips(db)
      await forgetExpiredSignIns(db)
    } catch (error) {
      log.error({ stack: error.stack }, 'housekeeping failed')
    }
    await sleep(PAUSE_MS, null, { ref: false })
  }
}

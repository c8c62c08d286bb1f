import { MINUTE } from '@adit/rules'

import { forgetExpiredSignIns } from './auth/sessions.js'
import { settleOldTrips } from './roll/settle.js'

const PAUSE_MS = 10 * MINUTE

async function tidy (db, log) {
  try {
    await settleOldTrips(db)
    await forgetExpiredSignIns(db)
  } catch (error) {
    log.error({ stack: error.stack }, 'housekeeping failed')
  }
}

/**
 * Tidies the database now and then. Any number of processes may do so at once.
 * Answers with a function that stops it, and waits for the pass that is under way.
 */
export function keepHouse (db, log) {
  let passes = tidy(db, log)
  const timer = setInterval(() => { passes = passes.then(() => tidy(db, log)) }, PAUSE_MS)

  return () => {
    clearInterval(timer)
    return passes
  }
}

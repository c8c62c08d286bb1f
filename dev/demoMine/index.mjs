import { uniformInt } from 'pure-rand/distribution/uniformInt'
import { mersenne } from 'pure-rand/generator/mersenne'

import { lock, sql } from '../../server/database/index.js'
import { leaveHistory, planLeave, storeDecisions } from './leave.mjs'
import { NORTH_REEF } from './places.mjs'
import { planMine } from './plan.mjs'
import { shiftHistory } from './shifts.mjs'
import { storeHistory } from './storeHistory.mjs'
import { storePlan } from './storePlan.mjs'
import { visitHistory } from './visits.mjs'

const SEED = 1886

async function store (tx, now) {
  const random = mersenne(SEED)
  const mine = planMine()
  const week = { mine, now, leave: planLeave(mine, now), between: (least, most) => uniformInt(random, least, most) }

  await storePlan(tx, mine)
  await storeHistory(tx, [...shiftHistory(week), ...visitHistory(week), ...leaveHistory(week)])
  await storeDecisions(tx, week.leave)
}

/** Loads the demo mine, all or nothing, with a week of history up to `now`. Answers false if it was already there. */
export function loadDemoMine (db, now = Date.now()) {
  return db.transaction(async (tx) => {
    await lock(tx, 'demo mine')
    if (await tx.row(sql`select from sites where id = ${NORTH_REEF.id}`)) return false

    if (await tx.row(sql`select from sites union all select from administrators`)) {
      throw new Error('This database holds another mine. Set DATABASE_URL to an empty one for the demo mine.')
    }
    await store(tx, now)
    return true
  })
}

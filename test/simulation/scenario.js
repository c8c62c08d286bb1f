// Importing this gives a spec file the real server, on a database of its own.

import { after, before, it } from 'node:test'
import { DAY, SECOND } from '@adit/rules'

import { raw, sql } from '../../server/database/index.js'
import { selectRingingAlarms } from '../../src/store/roll'
import { callAsUser } from '../../src/store/sync/actions/callAsUser'
import { play, startRealServer, timeOf } from './stage'

let realServer
before(async () => { realServer = await startRealServer() })
after(() => realServer.stop())

function namesByList (rows) {
  const names = {}
  for (const { list, name } of rows) names[list] = [...names[list] ?? [], name]
  return names
}

/** The rows that a handset shows on the roll of its latest call-out. */
export async function rowsOn (handset) {
  const [callOut] = await handset.callOuts()
  return handset.rows(callOut)
}

/** The same as names, such as { inside: ['Ana Ruvo'] }. An empty list is left out. */
export const namesOn = async (handset) => namesByList(await rowsOn(handset))

export const alarmsOn = async (handset) =>
  (await handset.select(selectRingingAlarms)).map(({ kind, people }) => ({ [kind]: people.map(({ name }) => name) }))

export const serverRoll = async (handset, callOut) =>
  (await handset.dispatch(callAsUser(`/call-outs/${callOut.id}/roll`))).body

export const loseSignal = (...handsets) => handsets.forEach(({ world }) => world.setFlightMode(true))
export const regainSignal = (...handsets) => handsets.forEach(({ world }) => world.setFlightMode(false))

export const scenario = (name, story) => it(name, () => play(realServer, (stage) => {
  const { timeline, server: { mine, db } } = stage
  const [ana, ben] = mine.miners

  /** Goes on to a time of day. Each handset that has signal has synced twice by then, so each knows what the others do. */
  async function at (timeOfDay, { daysLater = 0 } = {}) {
    const time = timeOf(timeOfDay) + daysLater * DAY
    await timeline.until(time - 30 * SECOND)
    await timeline.until(time)
  }

  const query = (statement) => timeline.outside(() => db.rows(statement))
  const stored = (table) => query(sql`select * from ${raw(table)} order by received_at, sequence`)

  return story({ ...stage, mine, ana, ben, at, query, stored })
}))

import { groupBy, SECOND, toInstant } from '@adit/rules'

import { admitHandset } from '../../server/auth/handsets.js'
import { newToken } from '../../server/auth/secrets.js'
import { updateRow } from '../../server/database/index.js'
import { kindAt } from '../../server/records/kinds.js'
import { storePosts } from '../../server/records/storePosts.js'

const arrivalOf = (act) => toInstant(act.time + 2 * SECOND)

async function registerHandset (tx, handset, acts) {
  const credentials = { ...handset, secret: newToken() }
  const latestUserFirst = new Set(acts.map((act) => act.account).reverse())
  for (const account of [...latestUserFirst].reverse()) await admitHandset(tx, credentials, account)

  const lastContact = { lastHeardAt: arrivalOf(acts.at(-1)), pending: 0, queued: 0 }
  await tx.row(updateRow('handsets', Object.keys(lastContact), { ...handset, ...lastContact }))
}

const uploadOf = (act, sequence) => ({
  kind: kindAt(act.route),
  body: { ...act.record, sequence },
  session: { account: act.account, handsetId: act.handset.id, now: arrivalOf(act) }
})

/**
 * Uploads `acts`, each { time, account, handset, route, record }, as their handsets would have at the time.
 * They pass through the server's own code, so a history that breaks a rule does not load.
 */
export async function storeHistory (tx, acts) {
  const oldestFirst = acts.toSorted((a, b) => a.time - b.time)
  for (const [handset, own] of groupBy(oldestFirst, (act) => act.handset)) await registerHandset(tx, handset, own)

  const results = await storePosts(tx, oldestFirst.map(uploadOf))
  const refusal = results.find(({ status }) => status >= 400)
  if (refusal) throw new Error(`The server refused a record of the demo mine: ${refusal.body.message}`)
}

import { answersFor } from '@adit/rules'

import { sql } from '../../database/index.js'
import { selectAccounts } from '../accounts/accounts.js'

export const couldAnswerFor = (account, siteId) =>
  !account.disabled && answersFor(account, { siteId, superintendentId: account.id })

/** Tunnels, each with its `superintendent`, if it has one, and whether it `canBeCleared` by anybody. */
export async function readTunnels (db, condition = sql`true`) {
  const tunnels = await db.rows(sql`
    select id, site_id, name, superintendent_id,
      exists (select from call_outs where tunnel_id = tunnels.id and state = 'open' and merged_into is null)
        as has_open_call_out
    from tunnels where ${condition} order by lower(name)`)
  const accountIds = tunnels.map((tunnel) => tunnel.superintendentId)
  const accounts = await db.rows(selectAccounts(sql`accounts.id = any(${accountIds})`))

  return tunnels.map((tunnel) => {
    const superintendent = accounts.find(({ id }) => id === tunnel.superintendentId)
    const canBeCleared = Boolean(superintendent) && couldAnswerFor(superintendent, tunnel.siteId)
    return { ...tunnel, superintendent, canBeCleared }
  })
}

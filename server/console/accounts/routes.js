import { sql } from '../../database/index.js'
import { isPerson, PERSON_FILTERS, searchRoster } from '../employees/searchRoster.js'
import { readForm } from '../forms/index.js'
import { readPage } from '../paging.js'
import { chosenGroup } from '../search.js'
import { accessForms } from './accessForms.js'
import { readAccount, ROLE_NAMES, selectAccounts } from './accounts.js'
import { readMine, shareOf } from './rights.js'
import { rightsForms } from './rightsForms.js'

const GROUPS = [
  { id: 'all', name: 'All accounts', condition: sql`true` },
  ...Object.entries(ROLE_NAMES).map(([role, name]) => ({ id: role, name: `${name}s`, condition: sql`role = ${role}` })),
  { id: 'disabled', name: 'Disabled', condition: sql`disabled` }
]

const WITHOUT_AN_ACCOUNT = [{ condition: sql`active and accounts.id is null` }]

const worksAt = (siteId) =>
  siteId ? sql`accounts.id in (select account_id from account_sites where site_id = ${siteId})` : sql`true`

const readSignedInOn = (db, account) => db.rows(sql`
  select distinct handset_id, handsets.name
  from sessions
  join accounts on accounts.id = account_id and accounts.credential_version = sessions.credential_version
  left join handsets on handsets.id = handset_id
  where account_id = ${account.id} and expires_at > now() and revoked_at is null
  order by handsets.name`)

export async function accountRoutes (app, { db }) {
  app.get('/accounts', async (request, reply) => {
    const form = readForm(request, PERSON_FILTERS)
    const { search, site } = form.values
    const group = chosenGroup(request, GROUPS)
    const condition = sql`${group.condition} and ${isPerson(search)} and ${worksAt(site)}`
    const list = await readPage(db, request, selectAccounts(condition, search))
    const mine = await readMine(db)

    return reply.viewAsync('accounts/accounts', {
      form,
      list,
      accounts: list.rows.map((account) => ({ ...account, ...shareOf(mine, account) })),
      sites: mine.sites,
      groups: GROUPS,
      isFiltered: Boolean(search || site) || group.id !== 'all'
    })
  })

  app.get('/accounts/new', async (request, reply) =>
    reply.viewAsync('accounts/pickEmployee', await searchRoster(db, request, WITHOUT_AN_ACCOUNT)))

  app.get('/accounts/:id', async (request, reply) => {
    const account = await readAccount(db, request.params.id)
    const signedInOn = await readSignedInOn(db, account)
    return reply.viewAsync('accounts/account', { account, ...shareOf(await readMine(db), account), signedInOn })
  })

  for (const forms of [rightsForms, accessForms]) app.register(forms, { db })
}

import { insertInto, sql, updateRow } from '../../database/index.js'
import { selectAccounts } from '../accounts/accounts.js'
import { nameOf } from '../employees/employees.js'
import { found } from '../errors.js'
import { field, FieldRefusal, formPage } from '../forms/index.js'
import { describe, differences } from '../log/logChange.js'
import { linkToSite, readSite } from './sites.js'
import { couldAnswerFor, readTunnels } from './tunnels.js'

const LABELS = { name: 'Name', superintendent: 'Superintendent' }

const TUNNEL_FORM = {
  view: 'sites/tunnelForm',
  fields: { name: field.text(), superintendentId: field.optional(field.id) },
  constraints: { tunnels_name: { name: 'Another tunnel at this site has this name.' } }
}

async function loadSite (db, siteId) {
  const site = await readSite(db, siteId)
  const superintendents = await db.rows(selectAccounts(sql`role = 'superintendent'`))
  const candidates = superintendents
    .filter((account) => couldAnswerFor(account, site.id))
    .map((account) => ({ id: account.id, name: nameOf(account) }))
  return { site, candidates, back: linkToSite(site) }
}

function checkedInWords ({ name, superintendentId }, { site, candidates }) {
  const superintendent = candidates.find(({ id }) => id === superintendentId)?.name
  if (superintendentId && !superintendent) {
    throw new FieldRefusal('superintendentId', `Choose a superintendent of ${site.name} whose account is enabled.`)
  }
  return { name, superintendent }
}

export async function tunnelForms (app, { db }) {
  formPage(app, db, '/sites/:siteId/tunnels/new', {
    ...TUNNEL_FORM,
    load: (db, { params }) => loadSite(db, params.siteId),

    async save (tx, values, { site, candidates, back }) {
      const details = describe(LABELS, checkedInWords(values, { site, candidates }))
      const tunnel = { ...values, siteId: site.id }
      await tx.row(insertInto('tunnels', Object.keys(tunnel), [tunnel]))
      return { summary: `Added the tunnel ${values.name} at ${site.name}`, details, next: back.href }
    }
  })

  formPage(app, db, '/tunnels/:id', {
    ...TUNNEL_FORM,
    async load (db, { params }) {
      const [tunnel] = await readTunnels(db, sql`id = ${params.id}`)
      return { ...await loadSite(db, found(tunnel).siteId), tunnel, typed: tunnel }
    },

    async save (tx, values, { tunnel, site, candidates, back }) {
      const before = { name: tunnel.name, superintendent: tunnel.superintendent && nameOf(tunnel.superintendent) }
      const details = differences(LABELS, before, checkedInWords(values, { site, candidates }))
      await tx.row(updateRow('tunnels', Object.keys(values), { ...values, id: tunnel.id }))
      return { summary: `Changed the tunnel ${values.name} at ${site.name}`, details, next: back.href }
    }
  })
}

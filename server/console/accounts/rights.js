import { mayClockAt, ROLES } from '@adit/rules'

import { sql } from '../../database/index.js'
import { field, FieldRefusal } from '../forms/index.js'
import { readCrewNames } from '../sites/crews.js'
import { readSites } from '../sites/sites.js'
import { couldAnswerFor, readTunnels } from '../sites/tunnels.js'
import { ROLE_NAMES } from './accounts.js'

const ids = field.many(field.id)

export const RIGHTS_FIELDS = { role: field.oneOf(ROLES), siteIds: ids, tunnelIds: ids, crewIds: ids }
export const RIGHTS_LABELS = { role: 'Role', sites: 'Sites', tunnels: 'Tunnels', crews: 'Crews' }

/** All that an account can be given. */
export const readMine = async (db) =>
  ({ sites: await readSites(db), tunnels: await readTunnels(db), crews: await readCrewNames(db) })

const among = (all, chosenIds) => all.filter(({ id }) => chosenIds.includes(id))

/** The part of the mine that `rights` name. */
export const shareOf = (mine, rights) => ({
  sites: among(mine.sites, rights.siteIds),
  tunnels: among(mine.tunnels, rights.tunnelIds),
  crews: among(mine.crews, rights.crewIds)
})

const siteNameOf = (mine, { siteId }) => mine.sites.find(({ id }) => id === siteId).name

export function rightsInWords (mine, rights) {
  const { sites, tunnels, crews } = shareOf(mine, rights)
  // Two sites can each have a Tunnel A.
  const withSite = (part) => `${part.name} (${siteNameOf(mine, part)})`
  return {
    role: ROLE_NAMES[rights.role],
    sites: sites.map(({ name }) => name),
    tunnels: tunnels.map(withSite),
    crews: crews.map(withSite)
  }
}

export function checkRights (mine, rights) {
  const { sites, tunnels, crews } = shareOf(mine, rights)
  for (const [name, known] of Object.entries({ siteIds: sites, tunnelIds: tunnels, crewIds: crews })) {
    if (known.length < rights[name].length) throw new FieldRefusal(name, 'One of those no longer exists. Choose again.')
  }
  if (sites.length === 0) throw new FieldRefusal('siteIds', 'Choose at least one site.')

  const tunnel = tunnels.find(({ siteId }) => !couldAnswerFor(rights, siteId))
  if (tunnel) {
    const rule = `Only a superintendent of ${siteNameOf(mine, tunnel)} can answer for ${tunnel.name}.`
    throw new FieldRefusal('tunnelIds', `${rule} Untick it, or give them that role and site.`)
  }

  const crew = crews.find(({ siteId }) => !mayClockAt(rights, siteId))
  if (crew) {
    const rule = `Only a supervisor or superintendent of ${siteNameOf(mine, crew)} can lead ${crew.name}.`
    throw new FieldRefusal('crewIds', `${rule} Untick it, or give them such a role and site.`)
  }
}

export async function saveRights (tx, id, { role, siteIds, tunnelIds, crewIds }) {
  await tx.row(sql`update accounts set role = ${role} where id = ${id}`)

  await tx.row(sql`delete from account_sites where account_id = ${id} and site_id <> all(${siteIds})`)
  await tx.row(sql`
    insert into account_sites (account_id, site_id) select ${id}, unnest(${siteIds}::uuid[]) on conflict do nothing`)

  await tx.row(sql`delete from account_crews where account_id = ${id} and crew_id <> all(${crewIds})`)
  await tx.row(sql`
    insert into account_crews (account_id, crew_id) select ${id}, unnest(${crewIds}::uuid[]) on conflict do nothing`)

  await tx.row(sql`update tunnels set superintendent_id = null where superintendent_id = ${id} and id <> all(${tunnelIds})`)
  await tx.row(sql`update tunnels set superintendent_id = ${id} where id = any(${tunnelIds})`)
}

import { FACE_MODEL_ID } from '@adit/rules'

import { sql } from '../../database/index.js'

export const HAS_FIRST_PUNCH = sql`exists (select from punches where geo_status = 'accepted')`

/** The way from an empty database to a first punch. Progress is read from the mine itself, and is stored nowhere. */
export async function readSteps (db) {
  const mine = await db.row(sql`
    select (select id from sites order by geofence = '[]', lower(name) limit 1) as site_id,
      exists (select from sites where geofence <> '[]') as has_fence,
      exists (select from tunnels) as has_tunnel,
      exists (select from employees) as has_roster,
      exists (select from tunnels where superintendent_id is not null) as has_superintendent,
      exists (select from handsets) as has_handset,
      exists (select from face_templates where retired_at is null and model_id = ${FACE_MODEL_ID}) as has_face,
      ${HAS_FIRST_PUNCH} as has_punch`)
  const { siteId } = mine

  const steps = [
    { key: 'site', title: 'Add a site', href: '/console/sites/new', isDone: Boolean(siteId) },
    {
      key: 'fence',
      title: 'Import its geofence',
      href: siteId && `/console/imports/geofence/${siteId}`,
      isDone: mine.hasFence
    },
    {
      key: 'tunnel', title: 'Add a tunnel', href: siteId && `/console/sites/${siteId}/tunnels/new`, isDone: mine.hasTunnel
    },
    { key: 'roster', title: 'Import the roster', href: siteId && '/console/imports/roster', isDone: mine.hasRoster },
    {
      key: 'account',
      title: 'Issue the superintendent’s account',
      href: mine.hasRoster && '/console/accounts/new',
      isDone: mine.hasSuperintendent
    },
    { key: 'handset', title: 'Sign in on a handset', isDone: mine.hasHandset },
    { key: 'face', title: 'Enrol a face', isDone: mine.hasFace },
    { key: 'punch', title: 'Clock someone in', isDone: mine.hasPunch }
  ]
  const next = steps.find((step) => !step.isDone)
  return steps.map((step, index) => ({ ...step, number: index + 1, of: steps.length, isNext: step === next }))
}

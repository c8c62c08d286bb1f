import { clocksCrews, HANDSET_KEEPS_MS, SECOND, seesVisits } from '@adit/rules'

import { ACCOUNT_FIELDS } from '../auth/accounts.js'
import { columns, sql } from '../database/index.js'
import { isLeaveSeenBy } from '../leave/leaveRequests.js'
import { kindAt } from '../records/kinds.js'
import { ranPast } from '../roll/callOuts.js'

const RECENTLY = sql`(now() - make_interval(secs => ${HANDSET_KEEPS_MS / SECOND}))`

const atOwnSite = ({ account }) => sql`site_id = any(${account.siteIds})`
const inOwnTunnel = (session) => sql`tunnel_id = any(array(select id from tunnels where ${atOwnSite(session)}))`

// The upper end excludes nothing. Without it PostgreSQL expects a third of all history, and reads the whole table.
const isNeededByARoll = (session) => sql`needed_until <= 'infinity' and needed_until >= (
  select least(${RECENTLY}, min(started_at)) from call_outs
  where ${inOwnTunnel(session)} and state = 'open' and merged_into is null)`

/**
 * What the feed carries under one route.
 *
 * isFor      whether the account gets this route at all
 * isSeen     SQL: the rows that the session may see
 * isNeeded   SQL: of those, the ones that a handset with no cursor needs
 * pageSize   how many rows fill a page
 * packName   its name in the pack, if sign-in carries it
 */
const source = (particulars) => ({
  isFor: () => true,
  isSeen: () => sql`true`,
  isNeeded: () => sql`true`,
  pageSize: 1000,
  ...particulars
})

const recordsAt = (route, particulars) =>
  source({ route, table: kindAt(route).table, select: () => columns(kindAt(route).storedFields), ...particulars })

const movementsAt = (route) => recordsAt(route, { isFor: clocksCrews, isSeen: inOwnTunnel, isNeeded: isNeededByARoll })

// In the order that they are sent. Removals come first, so that a record which left and came back stays.
// Handsets come last, so that none counts as heard before the entries that it brought have arrived.
export const SOURCES = [
  source({
    route: 'removals',
    table: 'removals',
    select: () => sql`id, route, record_id`,
    isSeen: (session) => sql`(${atOwnSite(session)} or crew_id = any(${session.account.crewIds}))`,
    // A shared handset keeps the last supervisor's templates while someone who gets none is signed in.
    isNeeded: ({ account }) => sql`${!clocksCrews(account)} and removed_at > now() - interval '7 days'`
  }),
  source({
    route: 'sites',
    table: 'sites',
    packName: 'sites',
    select: ({ account }) => sql`
      id, name, time_zone, tolerance_m, case when id = any(${account.siteIds}) then geofence else '[]' end as geofence`
  }),
  source({ route: 'crews', table: 'crews', packName: 'crews', select: () => sql`id, site_id, name`, isSeen: atOwnSite }),
  source({
    route: 'tunnels',
    table: 'tunnels',
    packName: 'tunnels',
    select: () => sql`id, site_id, name, superintendent_id`,
    isSeen: atOwnSite
  }),
  source({ route: 'leave-types', table: 'leave_types', select: () => sql`id, name, active` }),
  source({
    route: 'employees',
    table: 'employees',
    packName: 'employees',
    select: () => sql`id, number, full_name, home_site_id, crew_id, active, is_contractor`,
    pageSize: 5000
  }),
  source({
    route: 'accounts',
    table: 'accounts_with_rights',
    select: () => columns(ACCOUNT_FIELDS),
    // The handset's own users, and the colleagues whom a roll names as having recorded someone.
    isSeen: ({ account, handsetId }) => sql`(
      id = ${account.id}
      or id in (select account_id from sign_ins where handset_id = ${handsetId})
      or ${seesVisits(account)} and role <> 'employee' and site_ids && ${account.siteIds}::uuid[])`
  }),
  recordsAt('face-templates', {
    packName: 'faceTemplates',
    isFor: clocksCrews,
    isSeen: ({ account }) => sql`
      retired_at is null and employee_id in (select id from employees where home_site_id = any(${account.siteIds}))`,
    pageSize: 250
  }),
  recordsAt('leave-requests', { isSeen: ({ account }) => isLeaveSeenBy(account) }),
  recordsAt('visits', {
    isFor: seesVisits,
    isSeen: atOwnSite,
    isNeeded: (session) => sql`(out_at is null or out_at > ${RECENTLY}
      or id = any(array(select visit_id from sightings where ${inOwnTunnel(session)} and ${isNeededByARoll(session)})))`,
    pageSize: 25
  }),
  movementsAt('punches'),
  movementsAt('sightings'),
  movementsAt('roll-entries'),
  recordsAt('call-outs', { isFor: clocksCrews, isSeen: inOwnTunnel, isNeeded: () => ranPast(RECENTLY) }),
  recordsAt('alarms', { isFor: clocksCrews, isSeen: inOwnTunnel, isNeeded: () => sql`acknowledged_at is null` }),
  source({
    route: 'handsets',
    table: 'handsets',
    // A handset that was heard after this run of pages began may have brought entries that are not in it.
    select: (session, upTo) => sql`id, name, clocking_site_ids, last_heard_at, revoked_at, last_account_id,
      case when pg_visible_in_snapshot(changed_in, ${upTo}) then pending end as pending,
      (select name from account_names where id = last_account_id) as last_user_name`,
    isFor: clocksCrews,
    isSeen: ({ account, handsetId }) => sql`
      clocking_site_ids && ${account.siteIds}::uuid[] and id is distinct from ${handsetId}`
  })
]

import { sql } from '../database/index.js'
import { HAS_FIRST_PUNCH, readSteps } from './setup/steps.js'

const sectionsFor = ({ pendingLeave, isRunning }) => ({
  Run: [
    { path: '', label: 'Surface record' },
    { path: '/leave', label: 'Leave', waiting: pendingLeave },
    { path: '/blasts', label: 'Blasts' },
    { path: '/timesheets', label: 'Timesheets' },
    { path: '/visitors', label: 'Visitors' },
    { path: '/exports', label: 'Exports' }
  ],
  'Set up': [
    ...isRunning ? [] : [{ path: '/setup', label: 'Get started' }],
    { path: '/sites', label: 'Sites', also: ['/tunnels', '/crews', '/imports/geofence'] },
    { path: '/employees', label: 'Employees', also: ['/imports/roster'] },
    { path: '/accounts', label: 'Accounts' },
    { path: '/faces', label: 'Faces' },
    { path: '/handsets', label: 'Handsets' },
    { path: '/leave-types', label: 'Leave types' }
  ],
  Console: [
    { path: '/administrators', label: 'Administrators' },
    { path: '/log', label: 'Log' }
  ]
})

function menuFor (route, state) {
  const isUnder = (path) => route === `/console${path}` || (path !== '' && route.startsWith(`/console${path}/`))
  const linkTo = ({ path, also = [], ...link }) =>
    ({ ...link, href: `/console${path}`, isCurrent: [path, ...also].some(isUnder) })
  return Object.entries(sectionsFor(state)).map(([heading, links]) => ({ heading, links: links.map(linkTo) }))
}

/** A hook that gives the layout what every page shows: the menu, any alarm, and a new mine's next step. */
export const prepareLayout = (db) => async (request, reply) => {
  const state = await db.row(sql`
    select ${HAS_FIRST_PUNCH} as is_running,
      (select count(*) from leave_requests where status = 'pending') as pending_leave,
      (select count(*) from alarms where acknowledged_at is null) as alarms`)
  const route = (request.routeOptions.url ?? '').replace(/\/$/, '')
  const needsGuide = !state.isRunning && route !== '/console/setup'

  reply.locals.frame = {
    administrator: request.administrator,
    menu: menuFor(route, state),
    // The front page shows the alarms themselves.
    alarms: route === '/console' ? 0 : state.alarms,
    nextStep: needsGuide ? (await readSteps(db)).find((step) => step.isNext) : null
  }
}

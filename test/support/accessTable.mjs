import { at, recordsFor, store } from './apiRecords.mjs'

const CLOCKING_AT_NORTH = ['superintendentA', 'superintendentB', 'supervisor', 'otherSupervisor']
export const ACCOUNTS = [...CLOCKING_AT_NORTH, 'gate', 'employee', 'southSupervisor', 'southSuperintendent', 'southGate']

const CONSOLE_PAGES = [
  '', '/surface', '/leave', '/blasts', '/blasts/:id', '/timesheets', '/timesheets/exceptions',
  '/timesheets/:employeeId', '/visitors', '/visitors/:id/signature.svg', '/exports', '/exports/timesheets.csv',
  '/exports/punches.csv', '/exports/visitors.csv', '/setup', '/sites', '/sites/:id', '/employees', '/employees/:id',
  '/accounts', '/accounts/new', '/accounts/:id', '/faces', '/handsets', '/administrators', '/log', '/log/:id'
]

const CONSOLE_FORMS = [
  '/password', '/alarms/:id/acknowledge', '/leave/:id', '/timesheets/:employeeId/add',
  '/timesheets/:employeeId/records/:id', '/timesheets/:employeeId/corrections/:id/take-back', '/sites/new',
  '/sites/:id/edit', '/sites/:siteId/tunnels/new', '/tunnels/:id', '/sites/:siteId/crews/new', '/crews/:id',
  '/crews/:id/delete', '/employees/new', '/employees/:id/edit', '/imports/roster', '/imports/geofence/:siteId',
  '/accounts/new/:employeeId', '/accounts/:id/rights', '/accounts/:id/password', '/accounts/:id/end-sessions',
  '/accounts/:id/disable', '/accounts/:id/enable', '/faces/:employeeId/delete', '/handsets/:id/revoke',
  '/handsets/:id/restore', '/leave-types', '/leave-types/:id/retire', '/leave-types/:id/restore',
  '/administrators/:id/disable', '/administrators/:id/enable'
]

const CONSOLE_ACTIONS = [
  '/imports/roster/apply', '/imports/geofence/:siteId/answer', '/imports/geofence/:siteId/apply'
]

const CONSOLE_ROWS = [
  { route: 'GET /console/assets/*', path: '/console/assets/console.css', isOpen: true },
  { route: 'GET /', isOpen: true },
  { route: 'GET /console/sign-in', isOpen: true },
  { route: 'POST /console/sign-in', isOpen: true },
  { route: 'POST /console/sign-out', allowed: ['administrator'], endsSessions: true },
  ...[
    ...[...CONSOLE_PAGES, ...CONSOLE_FORMS].map((path) => `GET /console${path}`),
    ...[...CONSOLE_FORMS, ...CONSOLE_ACTIONS].map((path) => `POST /console${path}`)
  ].map((route) => ({ route, allowed: ['administrator'] }))
]

/**
 * Every route of the server, with who is `allowed` to use it or that it `isOpen` to all.
 * `path` and `body()` make a good request about Tunnel A, North's gate, or Ana of the drillers.
 */
export async function loadAccessTable ({ mine, signIn }) {
  const make = recordsFor(mine)
  const superintendent = await signIn(mine.accounts.superintendentA)
  await store(superintendent, 'punches', make.punch())
  const clear = () => make.callOut({ state: 'cleared', clearedAt: at('14:25') })
  const callOut = await store(superintendent, 'call-outs', clear())
  const alarm = (await superintendent.get('/changes')).body.changes.find(({ route }) => route === 'alarms').record
  const { password } = mine

  const apiRows = [
    { route: 'GET /health', isOpen: true },
    { route: 'GET /openapi.json', isOpen: true },
    { route: 'POST /auth/login', isOpen: true, body: () => ({ employeeNumber: mine.accounts.gate.number, password }) },
    { route: 'POST /auth/logout', allowed: ACCOUNTS, endsSessions: true },
    {
      route: 'POST /auth/password',
      allowed: ACCOUNTS,
      endsSessions: true,
      body: () => ({ currentPassword: password, newPassword: password })
    },
    { route: 'GET /changes', allowed: ACCOUNTS },
    { route: 'GET /leave-requests', allowed: ACCOUNTS },
    { route: 'GET /call-outs/:id/roll', path: `/call-outs/${callOut.id}/roll`, allowed: CLOCKING_AT_NORTH },
    { route: 'POST /batch', allowed: ACCOUNTS, body: () => ({ items: [{ route: 'punches', record: make.punch() }] }) },
    ...[
      ['punches', CLOCKING_AT_NORTH, make.punch],
      ['sightings', CLOCKING_AT_NORTH, make.sighting],
      ['roll-entries', CLOCKING_AT_NORTH, () => make.rollEntry({ callOutId: callOut.id })],
      ['face-templates', CLOCKING_AT_NORTH, make.faceTemplate],
      ['alarms', CLOCKING_AT_NORTH, () => ({ id: alarm.id, acknowledgedAt: at('15:00') })],
      ['call-outs', ['superintendentA'], clear],
      ['visits', ['gate'], make.visit],
      ['leave-requests', ['supervisor'], () => make.leaveRequest({ status: 'withdrawn' })]
    ].map(([kind, allowed, body]) => ({ route: `POST /${kind}`, kind, allowed, body }))
  ]

  return [...apiRows, ...CONSOLE_ROWS].map((row) => {
    const [method, pattern] = row.route.split(' ')
    const path = pattern.replace(/:\w+/g, mine.ana.id)
    return { method, pattern, path, isConsole: pattern.startsWith('/console'), ...row }
  })
}

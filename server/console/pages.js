import { accountRoutes } from './accounts/routes.js'
import { administratorRoutes } from './administrators/routes.js'
import { blastRoutes } from './blasts/routes.js'
import { employeeRoutes } from './employees/routes.js'
import { exportRoutes } from './exports/routes.js'
import { faceRoutes } from './faces/routes.js'
import { handsetRoutes } from './handsets/routes.js'
import { importRoutes } from './imports/routes.js'
import { leaveRoutes } from './leave/routes.js'
import { leaveTypeRoutes } from './leaveTypes/routes.js'
import { logRoutes } from './log/routes.js'
import { setupRoutes } from './setup/routes.js'
import { siteRoutes } from './sites/routes.js'
import { surfaceRoutes } from './surface/routes.js'
import { timesheetRoutes } from './timesheets/routes.js'
import { visitorRoutes } from './visitors/routes.js'

export const PAGES = [
  surfaceRoutes, leaveRoutes, blastRoutes, timesheetRoutes, visitorRoutes, exportRoutes,
  setupRoutes, siteRoutes, employeeRoutes, importRoutes, accountRoutes, faceRoutes, handsetRoutes, leaveTypeRoutes,
  administratorRoutes, logRoutes
]

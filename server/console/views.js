import { fileURLToPath } from 'node:url'
import { LIMITS } from '@adit/rules'
import serveFiles from '@fastify/static'
import view from '@fastify/view'
import { Eta } from 'eta'

import { ROLE_NAMES } from './accounts/accounts.js'
import { takeMessage } from './flash.js'
import * as format from '../format.js'

const CONSOLE_FOLDER = fileURLToPath(new URL('.', import.meta.url))
const APP_ASSETS_FOLDER = fileURLToPath(new URL('../../assets', import.meta.url))

// Styles and scripts lie beside the server's own code, which must not be served.
const FOR_BROWSERS = /^[\w/-]+\.(css|browser\.js|ttf|svg)$/

export async function renderViews (app) {
  const eta = new Eta()

  // Unlike Eta's include, this keeps the page's data apart, so a page's `label` cannot become a field's.
  function part (name, data) {
    return eta.render(`partials/${name}`, { ...data, page: this })
  }

  await app.register(view, {
    engine: { eta }, root: CONSOLE_FOLDER, production: true, defaultContext: { format, part, LIMITS, ROLE_NAMES }
  })
  app.addHook('onRequest', async (request, reply) => { reply.locals.takeMessage = () => takeMessage(request, reply) })
}

export async function assets (app) {
  app.register(serveFiles, {
    root: [CONSOLE_FOLDER, APP_ASSETS_FOLDER],
    prefix: '/assets/',
    index: false,
    allowedPath: (path) => FOR_BROWSERS.test(path)
  })
}

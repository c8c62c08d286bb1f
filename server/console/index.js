import formBody from '@fastify/formbody'

import { ownAccountRoutes } from './administrators/ownAccount.js'
import { requireAdministrator, SESSION_COOKIE } from './administrators/sessions.js'
import { signInRoutes } from './administrators/signIn.js'
import { notFound, refuseBadIds, showErrorPage } from './errors.js'
import { acceptUploads } from './forms/uploads.js'
import { prepareLayout } from './navigation.js'
import { PAGES } from './pages.js'
import { protectForms, protectPages } from './protection.js'
import { assets, renderViews } from './views.js'

async function signedInPages (app, { db }) {
  app.decorateRequest('administrator', null)
  app.addHook('onRequest', requireAdministrator(db))
  // The session's own token is the secret, so a form works only in the session that it was shown to.
  await protectForms(app, SESSION_COOKIE)
  app.addHook('onRequest', prepareLayout(db))
  app.addHook('onRequest', refuseBadIds)
  acceptUploads(app)

  for (const routes of [ownAccountRoutes, ...PAGES]) app.register(routes, { db })
}

async function pages (app, { db }) {
  await protectPages(app)
  await renderViews(app)
  app.removeAllContentTypeParsers()
  app.register(formBody)

  app.setErrorHandler(showErrorPage)
  app.setNotFoundHandler((request, reply) => showErrorPage(notFound(), request, reply))

  for (const routes of [assets, signInRoutes, signedInPages]) app.register(routes, { db })
}

/** The administrators' web pages. */
export async function administratorsConsole (app, { db }) {
  app.get('/', (request, reply) => reply.redirect('/console'))
  app.register(pages, { db, prefix: '/console' })
}

import cookie from '@fastify/cookie'
import csrf from '@fastify/csrf-protection'
import helmet from '@fastify/helmet'

// 'auto' is Secure whenever the request came over https, to this server or to the proxy in front of it.
const COOKIES = { path: '/console', httpOnly: true, sameSite: 'lax', secure: 'auto' }

const SELF = "'self'"
const NONE = "'none'"

const HEADERS = {
  contentSecurityPolicy: {
    useDefaults: false,
    directives: {
      defaultSrc: [NONE],
      scriptSrc: [SELF],
      styleSrc: [SELF],
      fontSrc: [SELF],
      imgSrc: [SELF, 'data:'],
      connectSrc: [SELF],
      formAction: [SELF],
      baseUri: [NONE],
      frameAncestors: [NONE]
    }
  },
  frameguard: { action: 'deny' },
  strictTransportSecurity: { includeSubDomains: false }
}

export async function protectPages (app) {
  await app.register(helmet, HEADERS)
  await app.register(cookie, { parseOptions: COOKIES })
}

/** Refuses any POST in this scope that lacks a token made from the secret in the cookie `cookieKey`. */
export async function protectForms (app, cookieKey) {
  await app.register(csrf, { cookieKey, cookieOpts: COOKIES, getToken: (request) => request.body?._csrf, logLevel: 'info' })

  app.addHook('onRequest', async (request, reply) => { reply.locals.csrfToken = reply.generateCsrf() })
  app.addHook('preHandler', (request, reply, done) => {
    if (request.method === 'GET' || request.method === 'HEAD') done()
    else app.csrfProtection(request, reply, done)
  })
}

// Fastify's own would log a request's query, and every field of an error. The bytes of a request that could not be
// parsed are such a field, and they hold its token or password.
const serializers = {
  req: ({ method, url, ip }) => ({ method, path: url?.split('?')[0], ip }),
  err: ({ code, stack }) => ({ code, stack })
}

/** Fastify's `logger` option, made to keep secrets out of the log at every level. */
export const withoutSecrets = (logger) => logger ? { ...logger, serializers } : false

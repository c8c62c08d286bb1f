import { fields, text } from './schemas.js'

const refusal = (description) => ({ description, ...fields({ code: text(), message: { type: 'string' } }) })

const REFUSALS = {
  '4xx': refusal('Refused. After a 401, sign in again. After a 408 or 429, wait. Otherwise do not send it again.'),
  '5xx': refusal('Busy or down. Send it again later.')
}

export const openApiSettings = {
  openapi: {
    openapi: '3.1.0',
    info: { title: 'Adit', version: '1', description: 'Attendance, visitors, leave and blast rolls for a mine.' },
    components: { securitySchemes: { token: { type: 'http', scheme: 'bearer' } } },
    security: [{ token: [] }]
  },

  // Routes describe their answers as `answers`. Under the name `response`, Fastify would filter every answer through them.
  transform: ({ url, schema: { answers, ...schema } = {} }) =>
    ({ url, schema: { ...schema, response: { ...answers, ...REFUSALS } } })
}

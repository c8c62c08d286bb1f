import { LIMITS } from '@adit/rules'

import { Refusal, tooLarge } from './Refusal.js'

const [QUOTE, BACKSLASH, COMMA, COLON, OPEN_LIST, CLOSE_LIST, OPEN_OBJECT, CLOSE_OBJECT] = Buffer.from('"\\,:[]{}')

function measure (json) {
  const size = { deepest: 0, fields: 0, values: 1 }
  let depth = 0
  let isInText = false

  for (let index = 0; index < json.length; index++) {
    const character = json.charCodeAt(index)
    if (character === QUOTE) isInText = !isInText
    else if (character === BACKSLASH) index++
    else if (isInText) continue
    else if (character === COMMA) size.values++
    else if (character === COLON) size.fields++
    else if (character === CLOSE_LIST || character === CLOSE_OBJECT) depth--
    else if (character === OPEN_LIST || character === OPEN_OBJECT) {
      size.fields++
      size.deepest = Math.max(size.deepest, ++depth)
    }
  }
  return size
}

// Measured before it is parsed, because 5 MB of "[[[[" or "{},{}," becomes hundreds of megabytes in memory.
function refuseExcess (json) {
  const { deepest, fields, values } = measure(json)
  if (deepest > LIMITS.jsonDepth) throw tooLarge(`${LIMITS.jsonDepth} levels of nesting`)
  if (fields > LIMITS.jsonFields) throw tooLarge(`${LIMITS.jsonFields} fields, objects and lists`)
  if (values > LIMITS.jsonValues) throw tooLarge(`${LIMITS.jsonValues} values`)
}

/** Makes JSON, within the limits, the only body that `app` takes. */
export function acceptOnlyJson (app) {
  const parse = app.getDefaultJsonParser('error', 'error')
  app.removeAllContentTypeParsers()

  app.addContentTypeParser('application/json', { parseAs: 'string' }, (request, json, done) => {
    // Many clients send the header with every request, also to a route that takes no body.
    if (json === '') return done(null)
    refuseExcess(json)
    parse(request, json, done)
  })
  app.addContentTypeParser('*', async () => {
    throw new Refusal(415, 'malformed', 'Send JSON, with the header "Content-Type: application/json".')
  })
}

import { noteHeard } from '../auth/handsets.js'
import { boolean, fields, instant, listOf, oneOf, text, uuid } from '../http/schemas.js'
import { badCursor, cursorSchema, parseCursor } from './cursor.js'
import { openFeed } from './readChanges.js'
import { SOURCES } from './sources.js'

const INVALID_TEXT_REPRESENTATION = '22P02'

const wholeNumber = (description) => ({ type: 'string', pattern: '^\\d{0,9}$', description })

const querystring = {
  type: 'object',
  properties: {
    cursor: { type: 'string', description: 'From the last answer. Without one, all that a new handset needs.' },
    pending: wholeNumber('How many records that could put a name on a roll are not yet uploaded, failed ones too.'),
    queued: wholeNumber('How many records of any kind are not yet uploaded.')
  }
}

const route = oneOf(...SOURCES.map((source) => source.route))

const page = fields({
  changes: listOf(fields({ route, record: { ...fields({ id: uuid }), description: 'The whole record as it now stands.' } })),
  cursor: { type: 'string' },
  more: { ...boolean, description: 'True if another page is waiting.' },
  replaces: { ...listOf(route), description: 'The routes that are being sent whole, from this page on.' },
  epoch: { ...text(), description: 'Changes when the database has been restarted or restored.' },
  serverTime: instant
})

const numberOrNull = (text) => text ? Number(text) : null

// Only PostgreSQL can tell whether the numbers in a cursor make a snapshot.
function blameCursor (error) {
  throw error.code === INVALID_TEXT_REPRESENTATION ? badCursor() : error
}

export async function feedRoutes (app, { db }) {
  app.get('/changes', {
    schema: {
      summary: 'The changes that the account may see.',
      querystring,
      answers: { 200: { description: 'One page of them.', ...page } }
    }
  }, async (request) => {
    const { query, session } = request
    const cursor = query.cursor ? parseCursor(query.cursor) : null
    if (query.cursor && !request.validateInput(cursor, cursorSchema)) throw badCursor()

    const feed = await openFeed(db, session, cursor)
    // After a restore, a handset holds records that the server has lost, and does not know it yet.
    const pending = feed.isNewEpoch ? null : numberOrNull(query.pending)
    await noteHeard(db, session, { pending, queued: numberOrNull(query.queued ?? query.pending) })

    return feed.read().catch(blameCursor)
  })
}

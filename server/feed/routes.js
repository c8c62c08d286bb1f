import { noteHeard } from '../auth/handsets.js'
import { badCursor, cursorSchema, parseCursor } from './cursor.js'
import { openFeed } from './readChanges.js'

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

const numberOrNull = (text) => text ? Number(text) : null

// Only PostgreSQL can tell whether the numbers in a cursor make a snapshot.
function blameCursor (error) {
  throw error.code === INVALID_TEXT_REPRESENTATION ? badCursor() : error
}

export async function feedRoutes (app, { db }) {
  app.get('/changes', {
    schema: { summary: 'A page of the changes that the account may see.', querystring }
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

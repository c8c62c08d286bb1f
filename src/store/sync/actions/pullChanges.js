import { sealChanges } from '../../faces/sealing'
import { selectQueueCounts } from '../../records'
import { serverHeard, syncRequested } from '../../runtime'
import { caughtUp, cursorMoved, selectNewUnreadableCount } from '../syncSlice'
import { callAsUser } from './callAsUser'
import { dropRecordsNotSent } from './dropRecordsNotSent'
import { noteContact } from './noteContact'
import { takeChanges } from './takeChanges'

function feedPath (state, cursor) {
  const { pending, failed, entries } = selectQueueCounts(state)
  // What could not be read may have been an entry, so the handset is not "heard" until its user has been told.
  const unreadable = selectNewUnreadableCount(state)
  const counts = `pending=${entries + unreadable}&queued=${pending + failed + unreadable}`
  return `/changes?cursor=${encodeURIComponent(cursor ?? '')}&${counts}`
}

/** Reads the feed to its end. True if the handset then has all that the server has for it. */
export const pullChanges = () => async (dispatch, getState, extra) => {
  const { accountId } = getState().session
  let keptCursor = getState().sync.cursor
  let cursor = keptCursor
  let replacing = null

  for (;;) {
    const answer = await dispatch(callAsUser(feedPath(getState(), cursor)))
    if (cursor && answer.body?.code === 'badCursor') {
      dispatch(cursorMoved(null))
      dispatch(syncRequested())
    }
    if (!dispatch(noteContact(answer))) return false

    const page = answer.body
    const changes = await sealChanges(extra, page.changes)
    // Someone signed in or out meanwhile, and this page was not meant for them.
    if (getState().session.accountId !== accountId || getState().sync.cursor !== keptCursor) return false

    if (page.replaces?.length > 0) replacing = { routes: page.replaces, sentIds: new Set() }
    for (const { record } of changes) replacing?.sentIds.add(record.id)
    dispatch(takeChanges(changes))
    if (replacing && !page.more) dispatch(dropRecordsNotSent(replacing, page.serverTime))

    // A whole download that is cut short must start again, or nobody would know what it left out.
    cursor = page.cursor
    if (!replacing || !page.more) {
      keptCursor = cursor
      dispatch(cursorMoved(cursor))
    }

    if (!page.more) {
      dispatch(caughtUp(page.serverTime))
      dispatch(serverHeard())
      return true
    }
  }
}

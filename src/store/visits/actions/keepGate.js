import { mayKeepGateAt } from '@adit/rules'

import { Failure } from '../../../tools/Failure'
import { requireSound, saveRecords } from '../../records'
import { selectOpenEntryIds } from '../../roll'
import { selectSiteTunnels } from '../../roster'
import { draftExtension, draftVisit } from '../drafts'
import { selectVisit } from '../selectors'

function requireGateOfficer (account, siteId) {
  if (!mayKeepGateAt(account, siteId)) throw new Failure('notYourGate')
}

/** `form` is as draftVisit takes it. Answers with the visit. */
export const signVisitorIn = (form) => saveRecords(({ state, at, account, make }) => {
  const fields = requireSound(draftVisit(state, form, Date.parse(at)))
  requireGateOfficer(account, fields.siteId)
  return make('visits', { ...fields, signedInBy: account.id })
})

export const extendStay = ({ visitId, departure }) => saveRecords(({ state, at, account, change }) => {
  const visit = selectVisit(state, visitId)
  requireGateOfficer(account, visit?.siteId)
  if (visit.outAt) throw new Failure('visitorHasLeft')

  change('visits', visit, { ...requireSound(draftExtension(visit, departure, Date.parse(at))), extendedBy: account.id })
})

/** Does nothing if another gate was first. */
export const signVisitorOut = (visitId) => saveRecords(({ state, at, account, change }) => {
  const visit = selectVisit(state, visitId)
  requireGateOfficer(account, visit?.siteId)
  if (visit.outAt) return

  const closes = selectSiteTunnels(state).flatMap((tunnel) => selectOpenEntryIds(state, tunnel.id, visitId))
  change('visits', visit, { outAt: at, signedOutBy: account.id, closes })
})

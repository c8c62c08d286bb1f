// What is made of each person who is really inside when a tunnel is cleared.

import { MINUTE } from '@adit/rules'

export const VERDICTS = {
  held: 'the clearing handset held the entry',
  onNamedHandset: 'evidence elsewhere, on a handset that the confirmation named',
  justMade: 'evidence elsewhere, under 2 minutes old, on a handset that was not named',
  onUnnamedHandset: 'evidence elsewhere, older, on a handset that was not named',
  neverRecorded: 'no evidence: nothing was recorded on the way in',
  readsAsAnExit: 'no evidence: recorded as Out on the way in, and that reads as an exit',
  misTapped: 'no evidence: marked out by mistake, and not yet undone'
}

export function verdictOn (person, { oracle, timeline }, { handset, shownHandsets }) {
  const { evidence, missing } = oracle.evidenceOf(person, handset)
  if (evidence !== 'elsewhere') return evidence

  if (missing.some(({ madeOn }) => shownHandsets.some(({ id }) => id === madeOn.id))) return 'onNamedHandset'
  return missing.some(({ time }) => timeline.now() - time < 2 * MINUTE) ? 'justMade' : 'onUnnamedHandset'
}

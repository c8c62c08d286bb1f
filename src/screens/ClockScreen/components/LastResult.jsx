import { PunchResult } from './PunchResult'
import { SaveFailure } from './SaveFailure'
import { SightingResult } from './SightingResult'

/** What came of the last Confirm or sighting. It stays until the next. */
export function LastResult ({ result, site, onResult }) {
  if (result.error) return <SaveFailure employeeId={result.employeeId} error={result.error} />
  if (result.sighting) return <SightingResult sighting={result.sighting} />
  return <PunchResult outcome={result.outcome} site={site} onResult={onResult} />
}

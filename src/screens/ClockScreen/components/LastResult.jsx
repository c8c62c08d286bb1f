import { useTranslation } from 'react-i18next'

import { PunchResult } from './PunchResult'
import { ResultCard } from './ResultCard'
import { SaveFailure } from './SaveFailure'
import { SightingResult } from './SightingResult'

/** What came of the last Confirm or sighting. It stays until the next. */
export function LastResult ({ result, site, onResult }) {
  const { t } = useTranslation()

  if (!result) return <ResultCard tone='empty' title={t('clock.result.none')} />
  if (result.error) return <SaveFailure employeeId={result.employeeId} error={result.error} />
  if (result.sighting) return <SightingResult sighting={result.sighting} />
  return <PunchResult outcome={result.outcome} site={site} onResult={onResult} />
}

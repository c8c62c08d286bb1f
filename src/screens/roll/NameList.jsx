import { personIdOf } from '@adit/rules'
import { useTranslation } from 'react-i18next'

import { AditText } from '../../ui'
import { RollPersonRow } from './RollPersonRow'

// These are all drawn at once. The roll itself lists any number.
const MOST_NAMES = 40

/** The people whom a dialog or an alarm is about. */
export function NameList ({ rows }) {
  const { t } = useTranslation()
  return (
    <>
      {rows.slice(0, MOST_NAMES).map((row) => <RollPersonRow key={personIdOf(row)} row={row} />)}
      {rows.length > MOST_NAMES && (
        <AditText variant='strong'>{t('roll.andMore', { count: rows.length - MOST_NAMES })}</AditText>
      )}
    </>
  )
}

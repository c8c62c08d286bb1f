import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'

import { selectAccountName } from '../../store/roster'
import { useMomentText } from '../hooks/useMomentText'

/** The text at `key`, filled in with when something was done to a call-out and by whom. */
export function useActText (key, { at, by }) {
  const { t } = useTranslation()
  const momentText = useMomentText()
  const name = useSelector((state) => selectAccountName(state, by))
  return t(key, { time: momentText(at), name: name ?? t('roll.theSuperintendent') })
}

import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useSelector } from 'react-redux'

import { selectMayRollBeStale } from '../../store/roll'
import { colors, SPACE } from '../../styles'
import { AditStatus } from '../../ui'

/** `isSure` shows it at once, for a caller whose own sync has just come to nothing. */
export function StaleWarning ({ isSure }) {
  const { t } = useTranslation()
  const mayBeStale = useSelector(selectMayRollBeStale)
  if (!mayBeStale && !isSure) return null

  return (
    <View style={styles.band}>
      <AditStatus role='alert' aria-live='polite' icon='cloud-off-outline' color='amber' label={t('roll.stale')} />
    </View>
  )
}

const styles = StyleSheet.create({
  band: { backgroundColor: colors.amberWash, paddingHorizontal: 2 * SPACE, paddingVertical: SPACE / 2 }
})

import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useSelector } from 'react-redux'

import { selectClosingCallOut, selectOpenCallOut } from '../../../store/roll'
import { SPACE } from '../../../styles'
import { AditNotice, AditStripe } from '../../../ui'

export function BlastWarning ({ tunnelId }) {
  const { t } = useTranslation()
  const isClosed = useSelector((state) => Boolean(selectClosingCallOut(state, tunnelId)))
  const isCalledOut = useSelector((state) => Boolean(selectOpenCallOut(state, tunnelId)))

  if (isClosed) return <AditNotice tone='danger' icon='minus-circle' title={t('clock.closed')} style={styles.notice} />
  if (!isCalledOut) return null
  return (
    <View>
      <AditStripe />
      <AditNotice tone='warning' icon='bullhorn' title={t('clock.callOut')} style={styles.notice} />
    </View>
  )
}

const styles = StyleSheet.create({
  notice: { padding: SPACE }
})

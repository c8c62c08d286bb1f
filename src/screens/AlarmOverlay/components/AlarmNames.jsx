import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { SPACE } from '../../../styles'
import { AditText } from '../../../ui'
import { useMomentText } from '../../hooks/useMomentText'
import { NameList, useTunnel } from '../../roll'

export function AlarmNames ({ alarm }) {
  const { t } = useTranslation()
  const momentText = useMomentText()
  const tunnel = useTunnel(alarm.tunnelId)

  return (
    <View style={styles.alarm}>
      <AditText variant='title' role='heading'>{t(`roll.alarm.${alarm.kind}`, { tunnel: tunnel.name })}</AditText>
      <NameList rows={alarm.people} />
      <AditText variant='detail'>{t('roll.alarm.raised', { time: momentText(alarm.raisedAt) })}</AditText>
    </View>
  )
}

const styles = StyleSheet.create({
  alarm: { gap: SPACE }
})

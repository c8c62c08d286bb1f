import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { colors } from '../../styles'
import { AditRow, AditStatus, useIsCramped } from '../../ui'

/** Someone who came out a moment ago. */
export function JustOutRow ({ name, undoButton, style }) {
  const { t } = useTranslation()
  const isCramped = useIsCramped()

  return (
    <AditRow title={name} right={!isCramped && undoButton} style={[styles.row, isCramped && styles.tall, style]}>
      <View style={styles.underName}>
        <AditStatus icon='check-bold' color='text' label={t('common.directions.out')} />
        {isCramped && undoButton}
      </View>
    </AditRow>
  )
}

const styles = StyleSheet.create({
  row: { backgroundColor: colors.raised },
  tall: { alignItems: 'flex-start' },
  underName: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' }
})

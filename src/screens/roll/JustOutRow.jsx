import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'

import { colors } from '../../styles'
import { AditRow, AditStatus } from '../../ui'

/** Someone who came out a moment ago. It takes AditRow's props. */
export function JustOutRow ({ name, style, ...props }) {
  const { t } = useTranslation()
  return (
    <AditRow title={name} style={[styles.row, style]} {...props}>
      <AditStatus icon='check-bold' color='text' label={t('common.directions.out')} />
    </AditRow>
  )
}

const styles = StyleSheet.create({
  row: { backgroundColor: colors.raised }
})

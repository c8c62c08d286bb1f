import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { SPACE } from '../../../styles'
import { AditText, useIsCramped } from '../../../ui'

const COLORS = { inside: 'amber', unaccounted: 'red', confirmedOut: 'text' }

export function ListHeading ({ list }) {
  const { t } = useTranslation()
  const isCramped = useIsCramped()

  return (
    <View style={styles.heading}>
      <AditText variant='heading' role='heading' color={COLORS[list]}>{t(`roll.lists.${list}`)}</AditText>
      {list !== 'confirmedOut' && !isCramped && (
        <AditText variant='detail' color='quiet'>{t('roll.tapToMarkOut')}</AditText>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: SPACE
  }
})

import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { colors, SPACE } from '../../styles'
import { AditPressable, AditText, useIsCramped } from '../../ui'

const PLAIN = { fill: 'panel', ink: 'text' }
const WHEN_NOT_EMPTY = {
  inside: { fill: 'amber', ink: 'ground' },
  unaccounted: { fill: 'redFill', ink: 'text' },
  confirmedOut: PLAIN
}

export function CountPlate ({ list, count, onPress }) {
  const { t } = useTranslation()
  const isCramped = useIsCramped()
  const { fill, ink } = count > 0 ? WHEN_NOT_EMPTY[list] : PLAIN
  const word = t(`roll.lists.${list}`)
  const label = t('roll.count', { list: word, count })

  const plate = [styles.plate, { backgroundColor: colors[fill] }]
  const layout = isCramped ? styles.inLine : styles.stacked
  const content = (
    <>
      <AditText variant={isCramped ? 'display' : 'figure'} color={ink}>{count}</AditText>
      <AditText variant='label' color={ink}>{word}</AditText>
    </>
  )

  return onPress
    ? <AditPressable aria-label={label} style={plate} contentStyle={layout} onPress={onPress}>{content}</AditPressable>
    : <View accessible role='status' aria-label={label} style={[plate, layout]}>{content}</View>
}

const styles = StyleSheet.create({
  plate: { flexGrow: 1, flexShrink: 1, minWidth: '30%', borderRadius: 0 },
  stacked: { flexDirection: 'column', alignItems: 'center', gap: 0, paddingTop: SPACE / 4, paddingBottom: 0.75 * SPACE },
  inLine: {
    flexDirection: 'row-reverse',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: 2 * SPACE
  }
})

import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { colors, SPACE } from '../../../styles'
import { AditPressable, AditText, useIsCramped } from '../../../ui'
import { headlineOf, useCrewGroups } from '../useCrewGroups'

export function CrewTally ({ direction, onPress }) {
  const { t } = useTranslation()
  const isCramped = useIsCramped()
  const groups = useCrewGroups(direction)
  const hasCrew = groups.length > 0

  return (
    <AditPressable
      aria-label={hasCrew ? t('clock.crew.summary', { counts: groups.map(headlineOf).join(', ') }) : t('clock.crew.none')}
      style={[styles.tally, !isCramped && styles.threeColumns]}
      contentStyle={styles.content}
      onPress={onPress}
    >
      {!hasCrew && (
        <AditText variant='detail' color='quiet' maxFontSizeMultiplier={1.5} style={styles.none}>
          {t('clock.crew.none')}
        </AditText>
      )}
      {hasCrew && isCramped && <AditText variant='heading'>{headlineOf(groups[0])}</AditText>}
      {!isCramped && groups.map(({ name, word, members }) => (
        <View key={name} style={styles.group}>
          <AditText variant='title' color={name === 'in' ? 'amber' : 'text'}>{members.length}</AditText>
          <AditText variant='detail' color='quiet' style={styles.word}>{word}</AditText>
        </View>
      ))}
    </AditPressable>
  )
}

const styles = StyleSheet.create({
  tally: { flex: 1, backgroundColor: colors.panel },
  threeColumns: { minWidth: 25 * SPACE },
  content: { justifyContent: 'space-evenly', gap: 0 },
  none: { flexShrink: 1, textAlign: 'center' },
  group: { flexShrink: 1, minWidth: 3.5 * SPACE, alignItems: 'center' },
  word: { marginTop: -SPACE / 2, textAlign: 'center' }
})

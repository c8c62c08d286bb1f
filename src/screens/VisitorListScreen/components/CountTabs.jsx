import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { colors, CORNER, SPACE } from '../../../styles'
import { AditPressable, AditText, useIsCramped } from '../../../ui'

/**
 * A tab bar for screens whose options are { title, count, warns }. A tab that warns is red unless its count is 0.
 * The library's own bar gives each tab the same width, which breaks "Overstayed" in two at large font sizes.
 */
export function CountTabs ({ state, descriptors, navigation }) {
  const { t } = useTranslation()
  const isCramped = useIsCramped()

  return (
    <View role='tablist' style={styles.bar}>
      {state.routes.map(({ key, name, params }, index) => {
        const { title, count, warns } = descriptors[key].options
        const isChosen = index === state.index
        const isRed = warns && count > 0
        const usualColor = isChosen ? 'text' : 'quiet'
        return (
          <AditPressable
            key={key}
            role='tab'
            aria-selected={isChosen}
            aria-label={t('visitors.tabLabel', { title, count })}
            style={[styles.tab, isChosen && styles.chosen]}
            contentStyle={[styles.content, isCramped && styles.stacked]}
            onPress={() => navigation.navigate(name, params)}
          >
            <AditText variant='heading' color={isRed ? 'red' : usualColor}>{title}</AditText>
            <View style={[styles.count, isRed && styles.redCount]}>
              <AditText variant='heading'>{count}</AditText>
            </View>
          </AditPressable>
        )
      })}
    </View>
  )
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', borderBottomWidth: 1, borderBottomColor: colors.line },
  tab: { flexGrow: 1, borderRadius: 0, borderBottomWidth: 4, borderBottomColor: colors.ground },
  chosen: { borderBottomColor: colors.amber },
  content: { justifyContent: 'center', gap: SPACE, padding: SPACE / 2, paddingTop: SPACE },
  stacked: { flexDirection: 'column', gap: 0, paddingTop: 0 },
  count: {
    minWidth: 4 * SPACE,
    alignItems: 'center',
    paddingHorizontal: SPACE,
    borderRadius: CORNER,
    backgroundColor: colors.raised
  },
  redCount: { backgroundColor: colors.redFill }
})

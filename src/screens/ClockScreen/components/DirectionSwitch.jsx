import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { colors, SPACE } from '../../../styles'
import { AditIcon, AditPressable, AditText } from '../../../ui'
import { DIRECTION_LOOKS } from '../directionLooks'

/** Two signs, of which only the chosen one is lit. */
export function DirectionSwitch ({ direction, disabled, onChange }) {
  const { t } = useTranslation()

  return (
    <View role='radiogroup' aria-label={t('clock.direction')} style={styles.group}>
      {Object.entries(DIRECTION_LOOKS).map(([value, { icon, color }]) => {
        const isChosen = value === direction
        const [fill, ink] = isChosen ? [color, 'ground'] : ['panel', 'quiet']
        return (
          <AditPressable
            key={value}
            role='radio'
            aria-label={t(`common.directions.${value}`)}
            aria-checked={isChosen}
            disabled={disabled}
            style={[value === 'in' ? styles.shortSign : styles.longSign, { backgroundColor: colors[fill] }]}
            contentStyle={styles.content}
            onPress={() => onChange(value)}
          >
            <AditIcon name={icon} color={ink} size={isChosen ? 36 : 24} />
            <AditText variant={isChosen ? 'figure' : 'heading'} color={ink} style={styles.word}>
              {t(`common.directions.${value}`)}
            </AditText>
          </AditPressable>
        )
      })}
    </View>
  )
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', gap: SPACE },
  shortSign: { flex: 4 },
  longSign: { flex: 5 },
  content: { justifyContent: 'center', gap: 0, paddingRight: SPACE / 2 },
  word: { textTransform: 'uppercase' }
})

import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'

import { colors, SPACE } from '../../styles'
import { AditIcon, AditPressable, AditText } from '../../ui'

/** Narrow enough to stand beside a name on a small phone. */
export function UndoButton ({ name, ...props }) {
  const { t } = useTranslation()
  return (
    <AditPressable
      aria-label={t('roll.undoMarkOut', { name })}
      style={styles.button}
      contentStyle={styles.content}
      {...props}
    >
      <AditIcon name='undo' size={24} />
      <AditText variant='label'>{t('roll.undo')}</AditText>
    </AditPressable>
  )
}

const styles = StyleSheet.create({
  button: { borderWidth: 1, borderColor: colors.outline, backgroundColor: colors.ground },
  content: {
    flexDirection: 'column',
    justifyContent: 'center',
    gap: 0,
    paddingHorizontal: 1.5 * SPACE,
    paddingVertical: SPACE / 2
  }
})

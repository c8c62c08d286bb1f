import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { colors, SPACE, TOUCH_TARGET } from '../styles'
import { AditIconButton } from './AditIconButton'
import { AditText } from './AditText'
import { AditTitle } from './AditTitle'

export function AditHeader ({ title, subtitle, onBack, right }) {
  const { t } = useTranslation()
  return (
    <View style={styles.header}>
      {onBack && <AditIconButton icon='arrow-left' label={t('common.back')} onPress={onBack} />}
      <View style={[styles.words, !onBack && styles.atEdge]}>
        <AditTitle role='heading'>{title}</AditTitle>
        {Boolean(subtitle) && <AditText variant='detail' color='quiet' numberOfLines={1}>{subtitle}</AditText>}
      </View>
      {right}
    </View>
  )
}

const styles = StyleSheet.create({
  header: {
    minHeight: TOUCH_TARGET + SPACE,
    flexDirection: 'row',
    alignItems: 'center',
    borderBottomWidth: 1,
    borderBottomColor: colors.line
  },
  words: { flex: 1, paddingVertical: SPACE / 2, paddingRight: SPACE },
  atEdge: { paddingLeft: 2 * SPACE }
})

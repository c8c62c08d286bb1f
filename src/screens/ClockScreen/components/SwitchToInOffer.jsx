import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { colors, SPACE } from '../../../styles'
import { AditButton, AditStatus } from '../../../ui'

/** For an Out that answers no entry. The handset was probably left on Out. */
export function SwitchToInOffer ({ onSwitch }) {
  const { t } = useTranslation()
  return (
    <View style={styles.offer}>
      <AditStatus role='alert' icon='alert' color='amber' label={t('clock.notIn')} />
      <AditButton tone='amber' label={t('clock.switchToIn')} style={styles.button} onPress={onSwitch} />
    </View>
  )
}

const styles = StyleSheet.create({
  offer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    paddingHorizontal: 2 * SPACE,
    paddingVertical: SPACE,
    gap: SPACE,
    backgroundColor: colors.amberWash
  },
  button: { flexGrow: 1 }
})

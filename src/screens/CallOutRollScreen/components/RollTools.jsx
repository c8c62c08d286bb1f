import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { SPACE } from '../../../styles'
import { AditButton, AditSearchInput } from '../../../ui'

export function RollTools ({ callOut, query, onSearch }) {
  const { t } = useTranslation()
  const navigation = useNavigation()

  return (
    <View style={styles.tools}>
      <View style={styles.search}>
        <AditSearchInput
          label={t('roll.searchLabel')}
          placeholder={t('roll.search')}
          value={query}
          onChangeText={onSearch}
        />
      </View>
      <AditButton
        icon='face-recognition'
        label={t('roll.face.open')}
        aria-label={t('roll.face.title')}
        onPress={() => navigation.navigate('FaceMarkOut', { callOutId: callOut.id })}
      />
    </View>
  )
}

const styles = StyleSheet.create({
  tools: { flexDirection: 'row', gap: SPACE, paddingHorizontal: 2 * SPACE, paddingVertical: SPACE },
  search: { flex: 1 }
})

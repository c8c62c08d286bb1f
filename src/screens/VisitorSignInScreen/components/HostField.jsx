import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useSelector } from 'react-redux'

import { selectEmployee } from '../../../store/roster'
import { SPACE } from '../../../styles'
import { AditIconButton, AditPickerField } from '../../../ui'

export function HostField ({ hostId, onPress, onRemove }) {
  const { t } = useTranslation()
  const host = useSelector((state) => selectEmployee(state, hostId))

  return (
    <View style={styles.line}>
      <AditPickerField
        label={t('visitors.hostOptional')}
        value={host?.fullName}
        placeholder={t('visitors.searchRoster')}
        icon='magnify'
        style={styles.picker}
        onPress={onPress}
      />
      {host && <AditIconButton icon='close' color='quiet' label={t('visitors.removeHost')} onPress={onRemove} />}
    </View>
  )
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'flex-end', gap: SPACE },
  picker: { flex: 1 }
})

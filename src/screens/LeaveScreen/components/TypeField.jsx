import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useSelector } from 'react-redux'

import { selectLeaveTypes } from '../../../store/leave'
import { SPACE } from '../../../styles'
import { AditButton, AditDialog, AditIcon, AditPickerField, AditRow, AditText } from '../../../ui'

const CHOSEN = { name: 'radiobox-marked', color: 'amber' }
const NOT_CHOSEN = { name: 'radiobox-blank', color: 'quiet' }

export function TypeField ({ value, error, onChange }) {
  const { t } = useTranslation()
  const types = useSelector(selectLeaveTypes)
  const [isOpen, setIsOpen] = useState(false)
  const close = () => setIsOpen(false)
  const label = t('leave.type')

  function choose (type) {
    close()
    onChange(type)
  }

  return (
    <>
      <AditPickerField
        label={label}
        value={value}
        placeholder={t('leave.choose')}
        error={error}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <AditDialog title={label} actions={<AditButton label={t('common.cancel')} onPress={close} />} onDismiss={close}>
          {types.length === 0 && <AditText color='quiet'>{t('leave.noTypes')}</AditText>}
          <View role='radiogroup' aria-label={label} style={styles.types}>
            {types.map((type) => (
              <AditRow
                key={type}
                role='radio'
                aria-checked={type === value}
                title={type}
                right={<AditIcon {...type === value ? CHOSEN : NOT_CHOSEN} />}
                onPress={() => choose(type)}
              />
            ))}
          </View>
        </AditDialog>
      )}
    </>
  )
}

const styles = StyleSheet.create({
  types: { gap: SPACE }
})

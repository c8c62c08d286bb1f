import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'

import { selectLeaveTypes } from '../../../store/leave'
import { AditButton, AditChoices, AditDialog, AditPickerField, AditText } from '../../../ui'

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
      <AditPickerField label={label} value={value} placeholder={t('leave.choose')} error={error} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <AditDialog title={label} actions={<AditButton label={t('common.cancel')} onPress={close} />} onDismiss={close}>
          {types.length === 0 && <AditText color='quiet'>{t('leave.noTypes')}</AditText>}
          <AditChoices label={label} options={types.map((type) => ({ value: type, label: type }))} value={value} onChange={choose} />
        </AditDialog>
      )}
    </>
  )
}

import { useTranslation } from 'react-i18next'

import { AditInputBox } from './AditInputBox'

export function AditSearchInput ({ label, value, onChangeText, ...props }) {
  const { t } = useTranslation()
  const erase = { icon: 'close', label: t('common.eraseSearch'), onPress: () => onChangeText('') }

  return (
    <AditInputBox
      role='searchbox'
      label={label}
      placeholder={label}
      value={value}
      onChangeText={onChangeText}
      autoCapitalize='none'
      autoCorrect={false}
      enterKeyHint='search'
      button={value ? erase : undefined}
      {...props}
    />
  )
}

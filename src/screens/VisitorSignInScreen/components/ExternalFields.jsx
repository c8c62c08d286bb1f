import { LIMITS } from '@adit/rules'
import { useRef } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { AditTextInput } from '../../../ui'

// The phone must neither correct a stranger's name nor offer the officer's own.
const PROPER_NAME = {
  autoCapitalize: 'words',
  autoCorrect: false,
  autoComplete: 'off',
  maxLength: LIMITS.nameLength,
  enterKeyHint: 'next',
  submitBehavior: 'submit'
}

export function ExternalFields ({ field, part, onDone }) {
  const { t } = useTranslation()
  const companyInput = useRef(null)

  return (
    <>
      <View {...part('name')}>
        <AditTextInput label={t('visitors.name')} onSubmitEditing={() => companyInput.current.focus()} {...PROPER_NAME} {...field('name')} />
      </View>
      <View {...part('company')}>
        <AditTextInput ref={companyInput} label={t('visitors.company')} onSubmitEditing={onDone} {...PROPER_NAME} {...field('company')} />
      </View>
    </>
  )
}

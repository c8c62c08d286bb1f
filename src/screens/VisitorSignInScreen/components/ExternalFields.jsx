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
  const propsOf = (name) => ({ label: t(`visitors.${name}`), ...PROPER_NAME, ...field(name) })

  return (
    <>
      <View {...part('name')}>
        <AditTextInput {...propsOf('name')} onSubmitEditing={() => companyInput.current.focus()} />
      </View>
      <View {...part('company')}>
        <AditTextInput ref={companyInput} {...propsOf('company')} onSubmitEditing={onDone} />
      </View>
    </>
  )
}

import { LIMITS } from '@adit/rules'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { AditTextInput } from './AditTextInput'

export function AditPasswordInput (props) {
  const { t } = useTranslation()
  const [isShown, setIsShown] = useState(false)

  return (
    <AditTextInput
      secureTextEntry={!isShown}
      autoCapitalize='none'
      autoCorrect={false}
      // Handsets are shared, so the phone must not offer one person's password to the next.
      autoComplete='off'
      maxLength={LIMITS.longestPassword}
      button={{
        icon: isShown ? 'eye-off' : 'eye',
        label: t(isShown ? 'common.hideTyping' : 'common.showTyping'),
        onPress: () => setIsShown(!isShown)
      }}
      {...props}
    />
  )
}

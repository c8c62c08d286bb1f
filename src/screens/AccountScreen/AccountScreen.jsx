import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useDispatch, useSelector } from 'react-redux'

import { handsetRenamed, selectHandsetName } from '../../store/handset'
import { selectOwnEmployee } from '../../store/roster'
import { signOut } from '../../store/session'
import { selectServerUrl } from '../../store/sync'
import { AditButton, AditField, AditScreen, AditText, AditTextInput } from '../../ui'
import { EmployeeRow } from '../components/EmployeeRow'
import { useAttempt } from '../hooks/useAttempt'

const LONGEST_HANDSET_NAME = 60

export function AccountScreen ({ navigation }) {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const employee = useSelector(selectOwnEmployee)
  const serverUrl = useSelector(selectServerUrl)
  const [handsetName, setHandsetName] = useState(useSelector(selectHandsetName))
  const { run: leave } = useAttempt(() => dispatch(signOut()))

  function rename (text) {
    setHandsetName(text)
    if (text.trim()) dispatch(handsetRenamed(text.trim()))
  }

  return (
    <AditScreen
      title={t('account.title')}
      onBack={() => navigation.goBack()}
      footer={<AditButton main icon='logout' label={t('account.signOut')} onPress={leave} />}
    >
      {employee && <EmployeeRow employee={employee} />}
      <AditButton
        icon='key-variant'
        label={t('account.changePassword')}
        onPress={() => navigation.navigate('ChangePassword')}
      />
      <AditTextInput
        label={t('account.handsetName')}
        hint={t('account.handsetNameHint')}
        error={!handsetName.trim() && t('account.handsetNameMissing')}
        maxLength={LONGEST_HANDSET_NAME}
        value={handsetName}
        onChangeText={rename}
      />
      <AditField label={t('account.server')}><AditText>{serverUrl}</AditText></AditField>
    </AditScreen>
  )
}

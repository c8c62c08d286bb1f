import { LIMITS } from '@adit/rules'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useDispatch } from 'react-redux'

import { changePassword } from '../../store/session'
import { AditButton, AditEmptyState, AditFailure, AditPasswordInput, AditScreen } from '../../ui'
import { UnsavedWorkGuard } from '../components/UnsavedWorkGuard'
import { useForm } from '../hooks/useForm'

export function ChangePasswordScreen ({ navigation }) {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const [isChanged, setIsChanged] = useState(false)
  const lengthRule = t('account.newPasswordRule', { count: LIMITS.shortestPassword })
  const goBack = () => navigation.goBack()

  const { values, field, submit, isBusy, failure } = useForm({
    initialValues: { currentPassword: '', newPassword: '', again: '' },
    check: ({ currentPassword, newPassword, again }) => ({
      currentPassword: !currentPassword && t('account.currentPasswordMissing'),
      newPassword: newPassword.length < LIMITS.shortestPassword && lengthRule,
      again: again !== newPassword && t('account.passwordsDiffer')
    }),
    async onSubmit (passwords) {
      await dispatch(changePassword(passwords))
      setIsChanged(true)
    }
  })

  if (isChanged) {
    return (
      <AditScreen
        title={t('account.changePassword')}
        onBack={goBack}
        footer={<AditButton main label={t('account.done')} onPress={goBack} />}
      >
        <AditEmptyState
          icon='check-bold'
          title={t('account.passwordChanged')}
          detail={t('account.passwordChangedDetail')}
        />
      </AditScreen>
    )
  }

  const footer = (
    <>
      <AditFailure error={failure} />
      <AditButton main label={t('account.changePassword')} busy={isBusy} onPress={submit} />
    </>
  )

  return (
    <AditScreen title={t('account.changePassword')} onBack={goBack} footer={footer}>
      <AditPasswordInput label={t('account.currentPassword')} {...field('currentPassword')} />
      <AditPasswordInput label={t('account.newPassword')} hint={lengthRule} {...field('newPassword')} />
      <AditPasswordInput
        label={t('account.newPasswordAgain')}
        enterKeyHint='go'
        onSubmitEditing={submit}
        {...field('again')}
      />
      <UnsavedWorkGuard hasUnsavedWork={Boolean(values.newPassword)} />
    </AditScreen>
  )
}

import { LIMITS } from '@adit/rules'
import { useRef } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { useDispatch, useSelector } from 'react-redux'

import { selectQueueCounts } from '../../store/records'
import { selectWhySessionEnded, signIn } from '../../store/session'
import { selectServerUrl } from '../../store/sync'
import {
  AditButton, AditFailure, AditIcon, AditNotice, AditPasswordInput, AditRow, AditScreen, AditTextInput
} from '../../ui'
import { Wordmark } from '../components/Wordmark'
import { useForm } from '../hooks/useForm'

export function SignInScreen ({ navigation }) {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const passwordInput = useRef(null)
  const serverUrl = useSelector(selectServerUrl)
  const endedBecause = useSelector(selectWhySessionEnded)
  const { pending, failed } = useSelector(selectQueueCounts)

  const { field, submit, isBusy, failure } = useForm({
    initialValues: { employeeNumber: '', password: '' },
    check: ({ employeeNumber, password }) => ({
      employeeNumber: !employeeNumber.trim() && t('signIn.employeeNumberMissing'),
      password: !password && t('signIn.passwordMissing')
    }),
    onSubmit: (credentials) => dispatch(signIn(credentials))
  })

  const footer = (
    <>
      <AditFailure error={failure} />
      <AditButton main label={t('signIn.signIn')} busy={isBusy} onPress={submit} />
    </>
  )

  return (
    <AditScreen footer={footer}>
      <Wordmark />
      {endedBecause && <AditNotice tone='warning' title={t(`signIn.ended.${endedBecause}`)} />}
      <AditTextInput
        label={t('signIn.employeeNumber')}
        autoCapitalize='characters'
        autoCorrect={false}
        autoComplete='off'
        maxLength={LIMITS.numberLength}
        enterKeyHint='next'
        submitBehavior='submit'
        onSubmitEditing={() => passwordInput.current.focus()}
        {...field('employeeNumber')}
      />
      <AditPasswordInput
        ref={passwordInput}
        label={t('signIn.password')}
        enterKeyHint='go'
        onSubmitEditing={submit}
        {...field('password')}
      />
      {pending + failed > 0 && (
        <AditNotice
          icon='tray-full'
          title={t('signIn.queueKept', { count: pending + failed })}
          detail={t('signIn.queueKeptDetail')}
        />
      )}
      <AditRow
        title={t('signIn.changeServer')}
        detail={serverUrl}
        right={<AditIcon name='chevron-right' color='quiet' />}
        style={styles.server}
        onPress={() => navigation.navigate('ChangeServer')}
      />
    </AditScreen>
  )
}

const styles = StyleSheet.create({
  server: { marginTop: 'auto' }
})

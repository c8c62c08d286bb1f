import { useTranslation } from 'react-i18next'
import { useDispatch, useSelector } from 'react-redux'

import { chooseServer, selectServerUrl } from '../../store/sync'
import { AditButton, AditFailure, AditScreen, AditText, AditTextInput } from '../../ui'
import { Wordmark } from '../components/Wordmark'
import { useForm } from '../hooks/useForm'

export function ServerSetupScreen ({ navigation, route }) {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const isFirstStart = route.name === 'ServerSetup'

  const { field, submit, isBusy, failure } = useForm({
    initialValues: { address: useSelector(selectServerUrl) ?? '' },
    check: ({ address }) => ({ address: !address.trim() && t('signIn.serverAddressMissing') }),
    async onSubmit ({ address }) {
      await dispatch(chooseServer(address))
      if (!isFirstStart) navigation.popTo('SignIn')
    }
  })

  const footer = (
    <>
      <AditFailure error={failure} />
      <AditButton main label={t('signIn.connect')} busy={isBusy} onPress={submit} />
    </>
  )

  return (
    <AditScreen title={!isFirstStart && t('signIn.setupTitle')} onBack={() => navigation.goBack()} footer={footer}>
      {isFirstStart && (
        <>
          <Wordmark />
          <AditText variant='title' role='heading'>{t('signIn.setupTitle')}</AditText>
        </>
      )}
      <AditTextInput
        label={t('signIn.serverAddress')}
        hint={t('signIn.serverAddressHint')}
        placeholder='https://'
        inputMode='url'
        autoCapitalize='none'
        autoCorrect={false}
        enterKeyHint='go'
        onSubmitEditing={submit}
        {...field('address')}
      />
    </AditScreen>
  )
}

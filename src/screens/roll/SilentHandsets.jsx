import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { AditNotice, AditText } from '../../ui'
import { useMomentText } from '../hooks/useMomentText'

export function SilentHandsets ({ handsets, children }) {
  const { t } = useTranslation()
  const momentText = useMomentText()
  const count = handsets.length
  if (count === 0) return null

  return (
    <AditNotice tone='warning' icon='cellphone-off' title={t('roll.silent.title', { count })}>
      {handsets.map(({ id, name, lastUserName, lastHeardAt, pending }) => (
        <View key={id} accessible>
          <AditText variant='strong'>{name}</AditText>
          {Boolean(lastUserName) && (
            <AditText variant='detail'>{t('roll.silent.lastUser', { name: lastUserName })}</AditText>
          )}
          <AditText variant='detail'>
            {lastHeardAt ? t('roll.silent.lastHeard', { time: momentText(lastHeardAt) }) : t('roll.silent.neverHeard')}
          </AditText>
          {pending > 0 && (
            <AditText variant='label' color='amber'>{t('roll.silent.waiting', { count: pending })}</AditText>
          )}
        </View>
      ))}
      <AditText variant='label' color='amber'>{t('roll.silent.advice', { count })}</AditText>
      {children}
    </AditNotice>
  )
}

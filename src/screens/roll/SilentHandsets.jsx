import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { joinDetails } from '../../i18n'
import { AditNotice, AditText } from '../../ui'
import { useMomentText } from '../hooks/useMomentText'

export function SilentHandsets ({ handsets, children }) {
  const { t } = useTranslation()
  const momentText = useMomentText()
  const count = handsets.length
  if (count === 0) return null

  return (
    <AditNotice tone='warning' icon='cellphone-off' title={t('roll.silent.title', { count })} detail={t('roll.silent.advice', { count })}>
      {handsets.map(({ id, name, lastUserName, lastHeardAt, pending }) => (
        <View key={id} accessible>
          <AditText variant='strong'>{name}</AditText>
          <AditText variant='detail'>
            {joinDetails(
              lastUserName && t('roll.silent.lastUser', { name: lastUserName }),
              lastHeardAt ? t('roll.silent.lastHeard', { time: momentText(lastHeardAt) }) : t('roll.silent.neverHeard'),
              pending > 0 && t('roll.silent.waiting', { count: pending })
            )}
          </AditText>
        </View>
      ))}
      {children}
    </AditNotice>
  )
}

import { answersFor, groupBy } from '@adit/rules'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useSelector } from 'react-redux'

import { selectSiteTunnels } from '../../store/roster'
import { selectAccount } from '../../store/session'
import { SPACE } from '../../styles'
import { AditEmptyState, AditScreen, AditText } from '../../ui'
import { StaleWarning } from '../roll'
import { TunnelCard } from './components/TunnelCard'

export function CallOutListScreen ({ navigation }) {
  const { t } = useTranslation()
  const account = useSelector(selectAccount)
  const groups = groupBy(useSelector(selectSiteTunnels), (tunnel) => answersFor(account, tunnel) ? 'own' : 'others')

  return (
    <AditScreen title={t('roll.tunnels.title')} onBack={() => navigation.goBack()}>
      <StaleWarning />
      {groups.size === 0 && (
        <AditEmptyState icon='tunnel-outline' title={t('roll.tunnels.none')} detail={t('roll.tunnels.noneDetail')} />
      )}
      {['own', 'others'].filter((whose) => groups.has(whose)).map((whose) => (
        <View key={whose} style={styles.group}>
          {groups.size > 1 && (
            <AditText variant='label' color='quiet' role='heading'>{t(`roll.tunnels.${whose}`)}</AditText>
          )}
          {groups.get(whose).map(({ id }) => <TunnelCard key={id} tunnelId={id} />)}
        </View>
      ))}
    </AditScreen>
  )
}

const styles = StyleSheet.create({
  group: { gap: SPACE }
})

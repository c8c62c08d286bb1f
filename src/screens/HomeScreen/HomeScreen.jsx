import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'

import { joinDetails } from '../../i18n'
import { selectOwnEmployee, selectOwnSites, selectSiteTunnels } from '../../store/roster'
import { selectAccount } from '../../store/session'
import { AditIconButton, AditScreen } from '../../ui'
import { SyncBanner } from '../components/SyncBanner'
import { BlastBanner } from './components/BlastBanner'
import { SessionEndingNotice } from './components/SessionEndingNotice'
import { Tiles } from './components/Tiles'
import { UnreadableNotice } from './components/UnreadableNotice'

export function HomeScreen ({ navigation }) {
  const { t } = useTranslation()
  const { role } = useSelector(selectAccount)
  const employee = useSelector(selectOwnEmployee)
  const sites = useSelector(selectOwnSites)
  const tunnels = useSelector(selectSiteTunnels)

  return (
    <AditScreen
      title={employee?.fullName ?? t('common.appName')}
      subtitle={joinDetails(t(`common.roles.${role}`), ...sites.map(({ name }) => name))}
      headerRight={
        <AditIconButton icon='account-cog' label={t('account.title')} onPress={() => navigation.navigate('Account')} />
      }
    >
      {tunnels.map((tunnel) => <BlastBanner key={tunnel.id} tunnel={tunnel} />)}
      <SyncBanner onPress={() => navigation.navigate('SyncQueue')} />
      <SessionEndingNotice />
      <UnreadableNotice />
      <Tiles role={role} />
    </AditScreen>
  )
}

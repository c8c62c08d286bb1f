import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'

import { selectUndergroundRows } from '../../store/roll'
import { AditEmptyState, AditList, AditScreen } from '../../ui'
import { RollPersonRow, StaleWarning, useTunnel } from '../roll'

/** Who would be on the roll if a call-out began now. */
export function UndergroundScreen ({ navigation, route }) {
  const { t } = useTranslation()
  const tunnel = useTunnel(route.params.tunnelId)
  const rows = useSelector((state) => selectUndergroundRows(state, tunnel.id))
  const subtitle = rows.length > 0 && t('roll.underground', { count: rows.length })

  return (
    <AditScreen title={tunnel.name} subtitle={subtitle} onBack={() => navigation.goBack()} scrolls={false}>
      <StaleWarning />
      <AditList
        data={rows}
        keyExtractor={({ personId }) => personId}
        renderItem={({ item }) => <RollPersonRow row={item} />}
        ListEmptyComponent={
          <AditEmptyState
            icon='tunnel-outline'
            title={t('roll.underground', { count: 0 })}
            detail={t('roll.byTheRecords')}
          />
        }
      />
    </AditScreen>
  )
}

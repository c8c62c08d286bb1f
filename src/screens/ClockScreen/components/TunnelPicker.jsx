import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useDispatch, useSelector } from 'react-redux'

import { preferencesChanged } from '../../../store/preferences'
import { selectOwnSites, selectSiteTunnels } from '../../../store/roster'
import { MAIN_ACTION_HEIGHT, SPACE } from '../../../styles'
import { AditEmptyState, AditIcon, AditRow, AditScreen, AditText } from '../../../ui'

/** The account's tunnels, site by site. The handset remembers the one that is tapped. */
export function TunnelPicker ({ currentId, onPicked, onBack }) {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const sites = useSelector(selectOwnSites)
  const tunnels = useSelector(selectSiteTunnels)
  const tunnelsOf = (site) => tunnels.filter(({ siteId }) => siteId === site.id)

  function pick (tunnelId) {
    dispatch(preferencesChanged({ tunnelId }))
    onPicked?.()
  }

  if (tunnels.length === 0) {
    return (
      <AditScreen title={t('clock.title')} onBack={onBack}>
        <AditEmptyState icon='tunnel' title={t('clock.noTunnel')} detail={t('clock.noTunnelAdvice')} />
      </AditScreen>
    )
  }

  return (
    <AditScreen title={t('clock.pickTunnel')} onBack={onBack}>
      {sites.filter((site) => tunnelsOf(site).length > 0).map((site) => (
        <View key={site.id} style={styles.site}>
          <AditText variant='heading' color='quiet' role='heading'>{site.name}</AditText>
          {tunnelsOf(site).map(({ id, name }) => (
            <AditRow
              key={id}
              aria-label={`${name}, ${site.name}`}
              aria-selected={id === currentId}
              left={<AditIcon name='tunnel' color='quiet' size={32} />}
              title={name}
              right={id === currentId && <AditIcon name='check-bold' color='amber' />}
              style={styles.tunnel}
              onPress={() => pick(id)}
            />
          ))}
        </View>
      ))}
    </AditScreen>
  )
}

const styles = StyleSheet.create({
  site: { gap: SPACE },
  tunnel: { minHeight: MAIN_ACTION_HEIGHT }
})

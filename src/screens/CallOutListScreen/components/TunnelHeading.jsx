import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useSelector } from 'react-redux'

import { joinDetails } from '../../../i18n'
import { selectRoll } from '../../../store/roll'
import { selectAccountName, selectSite } from '../../../store/roster'
import { SPACE } from '../../../styles'
import { AditIcon, AditPressable, AditStatus, AditText } from '../../../ui'

/** The tunnel and how many are in it. A tap shows who they are. */
export function TunnelHeading ({ tunnel, onPress }) {
  const { t } = useTranslation()
  const site = useSelector((state) => selectSite(state, tunnel.siteId))
  const superintendent = useSelector((state) => selectAccountName(state, tunnel.superintendentId))
  const { inside, unaccounted } = useSelector((state) => selectRoll(state, tunnel.id))
  const count = inside.length + unaccounted.length

  return (
    <AditPressable accessibilityHint={t('roll.tunnels.seeNames')} contentStyle={styles.heading} onPress={onPress}>
      <View style={styles.words}>
        <AditText variant='title'>{tunnel.name}</AditText>
        <AditText variant='detail' color='quiet'>{joinDetails(site?.name, !tunnel.isOwn && superintendent)}</AditText>
        <AditText variant='strong' color={count > 0 ? 'amber' : 'text'}>{t('roll.underground', { count })}</AditText>
        {unaccounted.length > 0 && (
          <AditStatus
            icon='help-circle'
            color='red'
            label={t('roll.tunnels.unaccounted', { count: unaccounted.length })}
          />
        )}
      </View>
      <AditIcon name='chevron-right' color='quiet' />
    </AditPressable>
  )
}

const styles = StyleSheet.create({
  heading: { padding: 1.5 * SPACE, gap: 0 },
  words: { flex: 1, gap: SPACE / 4 }
})

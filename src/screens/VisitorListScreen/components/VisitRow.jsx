import { isOverstayed } from '@adit/rules'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useSelector } from 'react-redux'

import { joinDetails } from '../../../i18n'
import { selectOwnSites, selectSite } from '../../../store/roster'
import { selectCurrentTime } from '../../../store/time'
import { colors, CORNER, SPACE } from '../../../styles'
import { AditButton, AditRow, AditText, useIsCramped } from '../../../ui'
import { SyncStateStatus } from '../../components/SyncStateStatus'
import { StayStatus } from '../../gate'

export function VisitRow ({ visit, onOpen, onSignOut }) {
  const { t } = useTranslation()
  const isCramped = useIsCramped()
  const isOver = useSelector((state) => isOverstayed(visit, selectCurrentTime(state)))
  const siteName = useSelector((state) => selectOwnSites(state).length > 1 && selectSite(state, visit.siteId)?.name)
  const { name, company, vehicle, syncState = 'synced' } = visit

  // The button stands beside the row and not in it, where a screen reader could not reach it.
  return (
    <View style={[styles.card, !isCramped && styles.sideBySide, isOver && styles.overstayed]}>
      <AditRow
        title={name}
        titleColor={isOver ? 'red' : 'text'}
        detail={joinDetails(company, siteName && t('visitors.atSite', { site: siteName }))}
        style={!isCramped && styles.row}
        onPress={() => onOpen(visit)}
      >
        {Boolean(vehicle) && <AditText variant='detail' color='quiet'>{vehicle}</AditText>}
        <StayStatus visit={visit} />
        {syncState !== 'synced' && <SyncStateStatus syncState={syncState} />}
      </AditRow>
      <AditButton
        label={t('visitors.signOut')}
        aria-label={t('visitors.signOutLabel', { name })}
        style={[styles.button, isCramped ? styles.under : styles.beside]}
        onPress={() => onSignOut(visit)}
      />
    </View>
  )
}

const styles = StyleSheet.create({
  card: { backgroundColor: colors.panel, borderRadius: CORNER, borderWidth: 1, borderColor: colors.panel },
  overstayed: { borderColor: colors.red },
  sideBySide: { flexDirection: 'row', alignItems: 'center' },
  row: { flex: 1 },
  button: { margin: 1.5 * SPACE },
  beside: { marginLeft: 0 },
  under: { marginTop: 0 }
})

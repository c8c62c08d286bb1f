import { useTranslation } from 'react-i18next'
import { ScrollView, StyleSheet, View } from 'react-native'
import { shallowEqual, useSelector } from 'react-redux'

import { joinDetails } from '../../../i18n'
import { selectIsFindingFix } from '../../../store/location'
import { selectPunchPlace } from '../../../store/punches'
import { selectPerson, selectStanding } from '../../../store/roll'
import { selectSite } from '../../../store/roster'
import { colors, SPACE } from '../../../styles'
import { AditIconButton, AditTag, AditText, useIsCramped } from '../../../ui'
import { useMomentText } from '../../hooks/useMomentText'
import { DIRECTION_LOOKS } from '../directionLooks'
import { fixNotes, geofenceNote, rollNote } from '../notes'
import { Notes } from './Notes'
import { SwitchToInOffer } from './SwitchToInOffer'

/** Who was recognised, and how their punch would fare. It lies over the foot of the screen, just above Confirm. */
export function MatchCard ({ employeeId, tunnel, direction, isBusy, onSwitchToIn, onDismiss }) {
  const { t } = useTranslation()
  const isCramped = useIsCramped()
  const momentText = useMomentText()
  const person = useSelector((state) => selectPerson(state, { employeeId }), shallowEqual)
  const site = useSelector((state) => selectSite(state, tunnel.siteId))
  const place = useSelector((state) => selectPunchPlace(state, tunnel.id), shallowEqual)
  const isFindingFix = useSelector(selectIsFindingFix)
  const onRollSince = useSelector((state) => selectStanding(state, tunnel.id, employeeId).because?.at)

  const { name = t('common.unknownPerson'), number, group } = person
  const { tone, color } = DIRECTION_LOOKS[direction]
  const placeNotes = isFindingFix
    ? [{ icon: 'crosshairs-question', color: 'amber', label: t('clock.geo.finding') }]
    : [geofenceNote(t, place, site), ...fixNotes(t, place)]
  const alreadyIn = direction === 'in' && onRollSince && rollNote(t('clock.onRollSince', { time: momentText(onRollSince) }))

  return (
    <View style={[styles.card, { borderTopColor: colors[color] }]}>
      <ScrollView>
        {direction === 'out' && !onRollSince && !isBusy && <SwitchToInOffer onSwitch={onSwitchToIn} />}
        <View style={styles.person}>
          {!isCramped && <AditTag name={name} tone={tone} size={56} />}
          <View accessible role='alert' aria-live='polite' style={styles.words}>
            <AditText variant='title'>{name}</AditText>
            <AditText variant='detail' color='quiet'>{joinDetails(number, !isCramped && group)}</AditText>
            <Notes notes={[...placeNotes, !isBusy && alreadyIn]} />
          </View>
          <AditIconButton icon='close' label={t('clock.notThem', { name })} disabled={isBusy} onPress={onDismiss} />
        </View>
      </ScrollView>
    </View>
  )
}

const styles = StyleSheet.create({
  card: {
    position: 'absolute',
    bottom: 0,
    width: '100%',
    maxHeight: '100%',
    borderTopWidth: 3,
    backgroundColor: colors.ground
  },
  person: { flexDirection: 'row', alignItems: 'center', gap: 1.5 * SPACE, paddingLeft: 2 * SPACE, paddingVertical: SPACE },
  words: { flex: 1, marginRight: -1.5 * SPACE, gap: SPACE / 4 }
})

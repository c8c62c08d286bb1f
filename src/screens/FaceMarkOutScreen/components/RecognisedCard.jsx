import { useTranslation } from 'react-i18next'
import { ScrollView, StyleSheet, View } from 'react-native'
import { shallowEqual, useSelector } from 'react-redux'

import { joinDetails } from '../../../i18n'
import { selectPerson, selectStanding } from '../../../store/roll'
import { selectConfirmedOutRow } from '../../../store/roll/lists'
import { colors, SPACE } from '../../../styles'
import { AditFailure, AditIconButton, AditStatus, AditTag, AditText, useIsCramped } from '../../../ui'

const LOOKS = {
  inside: { tone: 'amber', color: 'amber', icon: 'tunnel-outline' },
  unaccounted: { tone: 'danger', color: 'red', icon: 'help-circle' },
  confirmedOut: { tone: 'white', color: 'text', icon: 'check-bold' },
  notOnRoll: { tone: 'plain', color: 'amber', icon: 'alert' }
}

function selectPlace (state, { id: callOutId, tunnelId }, personId) {
  const isConfirmedOut = selectConfirmedOutRow(state, { tunnelId, callOutId, personId })
  return selectStanding(state, tunnelId, personId).list ?? (isConfirmedOut ? 'confirmedOut' : 'notOnRoll')
}

/** Who was recognised, and where the roll has them. It lies just above Confirm. */
export function RecognisedCard ({ callOut, employeeId, isBusy, error, onDismiss }) {
  const { t } = useTranslation()
  const isCramped = useIsCramped()
  const { name = t('common.unknownPerson'), number, group } = useSelector((state) => selectPerson(state, { employeeId }), shallowEqual)
  const place = useSelector((state) => selectPlace(state, callOut, employeeId))
  const { tone, ...status } = LOOKS[place]

  return (
    <View style={styles.card}>
      <ScrollView>
        <AditFailure error={error} style={styles.failure} />
        <View style={styles.person}>
          {!isCramped && <AditTag name={name} tone={tone} size={56} />}
          <View accessible role='alert' aria-live='polite' style={styles.words}>
            <AditText variant='title'>{name}</AditText>
            <AditText variant='detail' color='quiet'>{joinDetails(group, number)}</AditText>
            <AditStatus {...status} label={t(isBusy ? 'roll.face.saving' : `roll.face.places.${place}`)} />
          </View>
          <AditIconButton icon='close' label={t('roll.face.skip', { name })} disabled={isBusy} onPress={onDismiss} />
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
    borderTopColor: colors.text,
    backgroundColor: colors.ground
  },
  failure: { margin: SPACE },
  person: { flexDirection: 'row', alignItems: 'center', paddingLeft: SPACE, paddingVertical: SPACE },
  words: { flex: 1, paddingLeft: SPACE, gap: SPACE / 4 }
})

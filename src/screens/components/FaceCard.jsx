import { useTranslation } from 'react-i18next'
import { ScrollView, StyleSheet, View } from 'react-native'
import { shallowEqual, useSelector } from 'react-redux'

import { joinDetails } from '../../i18n'
import { selectPerson } from '../../store/roll'
import { colors, SPACE } from '../../styles'
import { AditIconButton, AditTag, AditText, AditTitle, useIsCramped } from '../../ui'

/**
 * The person whom the camera recognised, laid over the foot of the screen just above Confirm. `notice` goes over the
 * name and `children` under it. `dismissKey` names the words for its cross.
 */
export function FaceCard ({ employeeId, tone, color, notice, dismissKey, isBusy, onDismiss, children }) {
  const { t } = useTranslation()
  const isCramped = useIsCramped()
  const person = useSelector((state) => selectPerson(state, { employeeId }), shallowEqual)
  const { name = t('common.unknownPerson'), number, group } = person

  return (
    <View style={[styles.card, { borderTopColor: colors[color] }]}>
      <ScrollView>
        {notice}
        <View style={styles.person}>
          {!isCramped && <AditTag name={name} tone={tone} size={56} />}
          <View accessible role='alert' aria-live='polite' style={styles.words}>
            <AditTitle>{name}</AditTitle>
            <AditText variant='detail' color='quiet'>{joinDetails(number, !isCramped && group)}</AditText>
            {children}
          </View>
          <AditIconButton icon='close' label={t(dismissKey, { name })} disabled={isBusy} onPress={onDismiss} />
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
  person: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 1.5 * SPACE,
    paddingLeft: 2 * SPACE,
    paddingVertical: SPACE
  },
  words: { flex: 1, marginRight: -1.5 * SPACE, gap: SPACE / 4 }
})

import { toInstant } from '@adit/rules'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useDispatch } from 'react-redux'

import { readClock } from '../../../store/time'
import { colors, CORNER, SPACE } from '../../../styles'
import { AditButton, AditIcon, AditRow, AditScreen, AditText } from '../../../ui'
import { useStepBack } from '../../hooks/useStepBack'

const PREPARATIONS = { hat: 'hard-hat', mask: 'face-mask', light: 'white-balance-sunny' }

export function ConsentStep ({ employee, onConsent, onBack }) {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const [agrees, setAgrees] = useState(false)
  const start = () => onConsent(toInstant(dispatch(readClock())))
  useStepBack(onBack)

  const footer = (
    <>
      <AditRow
        role='checkbox'
        aria-label={t('enrolment.consent')}
        aria-checked={agrees}
        title={t('enrolment.consent')}
        right={<AditIcon name={agrees ? 'checkbox-marked' : 'checkbox-blank-outline'} color='amber' size={40} />}
        style={styles.consent}
        onPress={() => setAgrees(!agrees)}
      />
      <AditButton main label={t('enrolment.start')} disabled={!agrees} onPress={start} />
    </>
  )

  return (
    <AditScreen title={employee.fullName} subtitle={employee.number} onBack={onBack} footer={footer}>
      <View style={styles.preparations}>
        {Object.entries(PREPARATIONS).map(([name, icon]) => (
          <View key={name} style={styles.preparation}>
            <AditIcon name={icon} color='amber' size={36} />
            <AditText variant='heading' style={styles.words}>{t(`enrolment.prepare.${name}`)}</AditText>
          </View>
        ))}
      </View>
      <AditText color='quiet'>{t('enrolment.whatIsKept')}</AditText>
    </AditScreen>
  )
}

const styles = StyleSheet.create({
  preparations: { flexGrow: 1, gap: SPACE / 2 },
  preparation: {
    flexGrow: 1,
    maxHeight: 12 * SPACE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2 * SPACE,
    paddingHorizontal: 2 * SPACE,
    borderRadius: CORNER,
    backgroundColor: colors.panel
  },
  words: { flex: 1 },
  consent: { borderWidth: 1, borderColor: colors.outline }
})

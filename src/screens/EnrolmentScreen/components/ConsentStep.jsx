import { toInstant } from '@adit/rules'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useDispatch } from 'react-redux'

import { readClock } from '../../../store/time'
import { colors, SPACE } from '../../../styles'
import { AditButton, AditIcon, AditRow, AditScreen, AditText } from '../../../ui'
import { useStepBack } from '../../hooks/useStepBack'

const PREPARATIONS = { hat: 'hard-hat', mask: 'face-mask', light: 'white-balance-sunny' }

export function ConsentStep ({ employee, onConsent, onBack }) {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const [agrees, setAgrees] = useState(false)
  const consent = t('enrolment.consent', { name: employee.fullName })
  const start = () => onConsent(toInstant(dispatch(readClock())))
  useStepBack(onBack)

  return (
    <AditScreen
      title={employee.fullName}
      subtitle={employee.number}
      onBack={onBack}
      footer={<AditButton main label={t('enrolment.start')} disabled={!agrees} onPress={start} />}
    >
      <View style={styles.preparations}>
        {Object.entries(PREPARATIONS).map(([name, icon]) => (
          <View key={name} style={styles.preparation}>
            <AditIcon name={icon} color='amber' size={36} />
            <AditText variant='heading' style={styles.words}>{t(`enrolment.prepare.${name}`)}</AditText>
          </View>
        ))}
      </View>
      <AditText color='quiet'>{t('enrolment.whatIsKept')}</AditText>
      <AditRow
        role='checkbox'
        aria-label={consent}
        aria-checked={agrees}
        title={consent}
        right={<AditIcon name={agrees ? 'checkbox-marked' : 'checkbox-blank-outline'} color='amber' size={40} />}
        style={styles.consent}
        onPress={() => setAgrees(!agrees)}
      />
    </AditScreen>
  )
}

const styles = StyleSheet.create({
  preparations: { flexGrow: 1, justifyContent: 'center', gap: 2 * SPACE },
  preparation: { flexDirection: 'row', alignItems: 'center', gap: 2 * SPACE },
  words: { flex: 1 },
  consent: { borderWidth: 1, borderColor: colors.outline }
})

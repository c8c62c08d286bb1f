import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { useSelector } from 'react-redux'

import { selectEmployeesToEnrol, selectTemplates } from '../../../store/faces'
import { SPACE } from '../../../styles'
import { AditNotice, AditScreen } from '../../../ui'
import { RosterPicker } from '../../components/RosterPicker'
import { FaceStatus } from './FaceStatus'

export function PickStep ({ lastSaved, onPick, onBack }) {
  const { t } = useTranslation()
  const employees = useSelector(selectEmployeesToEnrol)
  const templates = useSelector(selectTemplates)
  const enrolled = employees.filter(({ id }) => templates.has(id)).length

  const savedNotice = lastSaved && (
    <AditNotice
      tone='done'
      title={t('enrolment.saved', { name: lastSaved.fullName })}
      detail={t('enrolment.savedAdvice')}
      style={styles.notice}
    />
  )

  return (
    <AditScreen
      title={t('enrolment.title')}
      subtitle={t('enrolment.tally', { enrolled, total: employees.length })}
      onBack={onBack}
      scrolls={false}
    >
      <RosterPicker employees={employees} Status={FaceStatus} header={savedNotice} onPick={onPick} />
    </AditScreen>
  )
}

const styles = StyleSheet.create({
  notice: { marginBottom: 2 * SPACE }
})

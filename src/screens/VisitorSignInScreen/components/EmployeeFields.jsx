import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useSelector } from 'react-redux'

import { selectEmployee, selectSite } from '../../../store/roster'
import { selectOpenVisitOf } from '../../../store/visits'
import { SPACE } from '../../../styles'
import { AditField, AditNotice, AditPickerField, AditText } from '../../../ui'
import { useMomentText } from '../../hooks/useMomentText'

/** While the form `isSaving`, the employee's open visit is the new one, and nothing to warn of. */
export function EmployeeFields ({ employeeId, isSaving, error, onPress }) {
  const { t } = useTranslation()
  const momentText = useMomentText()
  const employee = useSelector((state) => selectEmployee(state, employeeId))
  const homeSite = useSelector((state) => selectSite(state, employee?.homeSiteId))
  const openVisit = useSelector((state) => selectOpenVisitOf(state, employeeId))

  return (
    <View style={styles.fields}>
      <AditPickerField
        label={t('visitors.name')}
        value={employee?.fullName}
        placeholder={t('visitors.searchRoster')}
        icon='magnify'
        error={error}
        onPress={onPress}
      />
      {homeSite && (
        <AditField label={t('visitors.homeSite')}>
          <AditText variant='strong'>{homeSite.name}</AditText>
        </AditField>
      )}
      {openVisit && !isSaving && (
        <AditNotice
          tone='warning'
          title={t('visitors.alreadyOnSite', { time: momentText(openVisit.inAt) })}
          detail={t('visitors.alreadyOnSiteAdvice')}
        />
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  fields: { gap: 2 * SPACE }
})

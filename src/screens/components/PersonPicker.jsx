import { groupBy } from '@adit/rules'
import { createSelector } from '@reduxjs/toolkit'
import { useCallback, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useSelector } from 'react-redux'

import { selectEmployeesByName } from '../../store/roster'
import { selectAccount } from '../../store/session'
import { SPACE } from '../../styles'
import { AditChoices } from '../../ui'
import { RosterPicker } from './RosterPicker'
import { VisitorPicker } from './VisitorPicker'

const selectNearestFirst = createSelector(
  [selectEmployeesByName, selectAccount, (state, siteId) => siteId],
  (employees, account, siteId) => {
    const groups = groupBy(employees, ({ active, crewId, homeSiteId }) => {
      if (active && account?.crewIds.includes(crewId)) return 'ownCrew'
      return active && homeSiteId === siteId ? 'site' : 'rest'
    })
    return ['ownCrew', 'site', 'rest'].flatMap((name) => groups.get(name) ?? [])
  }
)

/**
 * Picks anyone who could be underground at a site, as an { employeeId } or a { visitId }. It fills an AditScreen that
 * does not scroll. `Status` is an optional component that is shown in each row and given its `person`.
 */
export function PersonPicker ({ siteId, Status, onPick }) {
  const { t } = useTranslation()
  const [kind, setKind] = useState('employee')
  const kinds = ['employee', 'visitor'].map((value) => ({ value, label: t(`roll.pick.${value}`) }))
  const statusOfEmployee = useCallback(
    ({ employee }) => Status && <Status person={{ employeeId: employee.id }} />,
    [Status]
  )
  const employees = useSelector((state) => selectNearestFirst(state, siteId))

  return (
    <>
      <View style={styles.kinds}>
        <AditChoices label={t('roll.pick.kind')} options={kinds} value={kind} onChange={setKind} />
      </View>
      {kind === 'employee'
        ? <RosterPicker employees={employees} Status={statusOfEmployee} onPick={({ id }) => onPick({ employeeId: id })} />
        : <VisitorPicker siteId={siteId} Status={Status} onPick={onPick} />}
    </>
  )
}

const styles = StyleSheet.create({
  kinds: { paddingHorizontal: 2 * SPACE, paddingTop: SPACE }
})

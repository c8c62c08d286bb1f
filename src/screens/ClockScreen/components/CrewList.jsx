import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'

import { SPACE } from '../../../styles'
import { AditEmptyState, AditList, AditScreen, AditText } from '../../../ui'
import { EmployeeRow } from '../../components/EmployeeRow'
import { headlineOf, useCrewGroups } from '../useCrewGroups'
import { Whereabouts } from './Whereabouts'

// Whoever the supervisor is still waiting for comes first.
const ORDER = { in: ['notIn', 'in', 'onLeave'], out: ['in', 'notIn', 'onLeave'] }

export function CrewList ({ direction, onBack }) {
  const { t } = useTranslation()
  const placeOf = ({ name }) => ORDER[direction].indexOf(name)
  const items = useCrewGroups(direction)
    .sort((a, b) => placeOf(a) - placeOf(b))
    .flatMap((group) => [{ id: group.name, headline: headlineOf(group) }, ...group.members])

  const renderItem = ({ item, index }) => item.headline
    ? <AditText variant='title' role='heading' style={index > 0 && styles.laterHeading}>{item.headline}</AditText>
    : <EmployeeRow employee={item}><Whereabouts person={{ employeeId: item.id }} /></EmployeeRow>

  return (
    <AditScreen title={t('clock.crew.title')} onBack={onBack} scrolls={false}>
      <AditList
        data={items}
        keyExtractor={({ id }) => id}
        getItemType={({ headline }) => headline ? 'heading' : 'member'}
        renderItem={renderItem}
        ListEmptyComponent={
          <AditEmptyState icon='account-group' title={t('clock.crew.none')} detail={t('clock.crew.noneAdvice')} />
        }
      />
    </AditScreen>
  )
}

const styles = StyleSheet.create({
  laterHeading: { paddingTop: 2 * SPACE }
})

import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { useSelector } from 'react-redux'

import { selectVisitsOnSite } from '../../store/visits'
import { SPACE } from '../../styles'
import { sortByName } from '../../tools/sortByName'
import { AditEmptyState, AditList, AditRow, AditTag, AditText } from '../../ui'

/** The visitors' half of PersonPicker. */
export function VisitorPicker ({ siteId, Status, onPick }) {
  const { t } = useTranslation()
  const visits = useSelector(selectVisitsOnSite).filter((visit) => visit.siteId === siteId)

  return (
    <AditList
      data={sortByName(visits)}
      keyExtractor={({ id }) => id}
      renderItem={({ item: { id, name, company } }) => (
        <AditRow left={<AditTag name={name} />} title={name} detail={company} onPress={() => onPick({ visitId: id })}>
          {Status && <Status person={{ visitId: id }} />}
        </AditRow>
      )}
      ListEmptyComponent={<AditEmptyState icon='boom-gate' title={t('visitors.nobodyOnSite')} />}
      ListFooterComponent={
        <AditText variant='detail' color='quiet' style={styles.advice}>{t('roll.pick.visitorMissing')}</AditText>
      }
    />
  )
}

const styles = StyleSheet.create({
  advice: { paddingTop: 2 * SPACE }
})

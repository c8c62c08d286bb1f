import { actsIn } from '@adit/rules'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { useSelector } from 'react-redux'

import { joinDetails } from '../../../i18n'
import { selectPerson } from '../../../store/roll'
import { selectTunnel } from '../../../store/roster'
import { selectMayDiscard } from '../../../store/sync'
import { SPACE } from '../../../styles'
import { AditButton, AditRow, AditStatus, AditText } from '../../../ui'
import { SYNC_STATE_LOOKS } from '../../components/SyncStateStatus'
import { useMomentText } from '../../hooks/useMomentText'
import { useRefusalText } from '../../hooks/useRefusalText'

function selectNameIn (state, record) {
  return record.name ?? ((record.employeeId || record.visitId) && selectPerson(state, record).name)
}

export function QueueRow ({ post, onDiscard }) {
  const { t } = useTranslation()
  const momentText = useMomentText()
  const { route, record } = post
  const refusal = useRefusalText(post.error)
  const name = useSelector((state) => selectNameIn(state, record))
  const tunnelName = useSelector((state) => selectTunnel(state, record.tunnelId)?.name)
  const mayDiscard = useSelector((state) => selectMayDiscard(state, post))

  const act = actsIn(route, record).at(-1)
  const what = t(`sync.kinds.${route}.${record.direction ?? act.name}`)
  const when = record[act.at] ?? record.startedAt
  const subject = name ?? tunnelName ?? t('common.unknownPerson')

  return (
    <AditRow title={subject} detail={joinDetails(what, name && tunnelName, when && momentText(when))}>
      <AditStatus {...SYNC_STATE_LOOKS[post.state]} label={t(`sync.${post.state}State`)} />
      {Boolean(refusal) && <AditText variant='detail'>{refusal}</AditText>}
      {mayDiscard && onDiscard && (
        <AditButton
          icon='delete-outline'
          label={t('sync.discard')}
          aria-label={t('sync.discardLabel', { what, subject })}
          style={styles.discard}
          onPress={() => onDiscard(post)}
        />
      )}
    </AditRow>
  )
}

const styles = StyleSheet.create({
  discard: { marginTop: SPACE }
})

import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useDispatch, useSelector } from 'react-redux'

import { selectPerson, undoMarkOut } from '../../../store/roll'
import { selectMarkOutId } from '../../../store/roll/lists'
import { SPACE } from '../../../styles'
import { AditFailure } from '../../../ui'
import { useAttempt } from '../../hooks/useAttempt'
import { JustOutRow, UndoButton, useHasJustAppeared } from '../../roll'

export function LastMarkOut ({ callOut, employeeId }) {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const hasJustAppeared = useHasJustAppeared()
  const name = useSelector((state) => selectPerson(state, { employeeId }).name) ?? t('common.unknownPerson')
  const rollEntryId = useSelector((state) =>
    selectMarkOutId(state, { tunnelId: callOut.tunnelId, callOutId: callOut.id, personId: employeeId }))
  const { run: undo, error } = useAttempt(() => dispatch(undoMarkOut({ person: { employeeId }, rollEntryId })))
  if (!rollEntryId) return null

  return (
    <View style={styles.last}>
      <AditFailure error={error} />
      <JustOutRow name={name} right={<UndoButton name={name} disabled={hasJustAppeared} onPress={undo} />} />
    </View>
  )
}

const styles = StyleSheet.create({
  last: { paddingHorizontal: SPACE, paddingBottom: SPACE, gap: SPACE }
})

import { StyleSheet, View } from 'react-native'
import { useDispatch, useSelector } from 'react-redux'

import { selectMarkOutId, undoMarkOut } from '../../../store/roll'
import { SPACE } from '../../../styles'
import { AditFailure } from '../../../ui'
import { useAttempt } from '../../hooks/useAttempt'
import { useHasJustAppeared } from '../../hooks/useHasJustAppeared'
import { usePersonName } from '../../hooks/usePersonName'
import { JustOutRow, UndoButton } from '../../roll'

export function LastMarkOut ({ callOut, employeeId }) {
  const dispatch = useDispatch()
  const hasJustAppeared = useHasJustAppeared()
  const name = usePersonName({ employeeId })
  const rollEntryId = useSelector((state) =>
    selectMarkOutId(state, { tunnelId: callOut.tunnelId, callOutId: callOut.id, personId: employeeId }))
  const { run: undo, error } = useAttempt(() => dispatch(undoMarkOut({ person: { employeeId }, rollEntryId })))
  if (!rollEntryId) return null

  return (
    <View style={styles.last}>
      <AditFailure error={error} />
      <JustOutRow name={name} undoButton={<UndoButton name={name} disabled={hasJustAppeared} onPress={undo} />} />
    </View>
  )
}

const styles = StyleSheet.create({
  last: { paddingHorizontal: SPACE, paddingBottom: SPACE, gap: SPACE }
})

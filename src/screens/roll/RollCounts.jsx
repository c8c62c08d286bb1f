import { StyleSheet, View } from 'react-native'
import { useSelector } from 'react-redux'

import { LISTS, selectRoll } from '../../store/roll'
import { useIsCramped } from '../../ui'
import { CountPlate } from './CountPlate'

/** The three counts, from edge to edge. With `onPick`, a tap on one answers with its list. */
export function RollCounts ({ callOut, onPick }) {
  const isCramped = useIsCramped()
  const roll = useSelector((state) => selectRoll(state, callOut.tunnelId, callOut.id))

  return (
    <View style={[styles.plates, !isCramped && styles.sideBySide]}>
      {LISTS.map((list) => (
        <CountPlate key={list} list={list} count={roll[list].length} onPress={onPick && (() => onPick(list))} />
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  plates: { gap: 2, paddingTop: 2 },
  sideBySide: { flexDirection: 'row' }
})

import { useRecyclingState } from '@shopify/flash-list'
import { memo, useEffect } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useSelector } from 'react-redux'

import { selectRecordsOfPerson } from '../../../store/records'
import { markOut, selectMarkOutId, selectStanding, undoMarkOut } from '../../../store/roll'
import { AditStatus, useIsCramped } from '../../../ui'
import { STRAY_TAP_MS } from '../../hooks/useHasJustAppeared'
import { JustOutRow, RollPersonRow, UndoButton } from '../../roll'

const selectIsRefused = (state, personId, rollEntryId) =>
  selectRecordsOfPerson(state, 'roll-entries', personId).some(({ id, syncError }) => id === rollEntryId && syncError)

/** A row's fields come as separate props, so that it renders again only when one of them, or its own person, changes. */
export const RollRow = memo(function RollRow ({ tunnelId, callOutId, onSave, ...row }) {
  const { t } = useTranslation()
  const isCramped = useIsCramped()
  const { personId } = row
  const name = row.name ?? t('common.unknownPerson')
  const isOut = useSelector((state) => !selectStanding(state, tunnelId, personId).list)
  const rollEntryId = useSelector((state) => selectMarkOutId(state, { tunnelId, callOutId, personId }))
  const isRefused = useSelector((state) => Boolean(rollEntryId) && selectIsRefused(state, personId, rollEntryId))

  // The second half of a double tap must not take back the first.
  const [wasOut, setWasOut] = useRecyclingState(isOut, [personId, row.list])
  const hasJustChanged = wasOut !== isOut
  useEffect(() => {
    if (!hasJustChanged) return
    const timer = setTimeout(() => setWasOut(isOut), STRAY_TAP_MS)
    return () => clearTimeout(timer)
  }, [hasJustChanged, isOut, setWasOut])

  const mark = () => onSave(markOut({ callOutId, person: row, method: 'manual' }), t('roll.notMarkedOut', { name }))
  const undo = () => onSave(undoMarkOut({ person: row, rollEntryId }), t('roll.notUndone', { name }))
  const undoButton = Boolean(rollEntryId) && <UndoButton name={name} disabled={hasJustChanged} onPress={undo} />

  if (row.list === 'confirmedOut') {
    return (
      <RollPersonRow row={row} right={!isCramped && undoButton}>
        {isRefused && <AditStatus icon='cloud-alert' color='red' label={t('roll.markOutRefused')} />}
        {isCramped && undoButton}
      </RollPersonRow>
    )
  }

  if (!isOut) {
    return <RollPersonRow row={row} aria-label={t('roll.markOut', { name })} disabled={hasJustChanged} onPress={mark} />
  }

  // The old row stays underneath to keep its height, so that the rows below do not move.
  return (
    <View>
      <RollPersonRow row={row} aria-hidden />
      <JustOutRow name={name} undoButton={undoButton} style={styles.cover} />
    </View>
  )
})

const styles = StyleSheet.create({
  cover: { position: 'absolute', width: '100%', height: '100%', overflow: 'hidden' }
})

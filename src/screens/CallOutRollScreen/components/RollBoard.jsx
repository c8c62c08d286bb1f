import { useCallback, useLayoutEffect, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useDispatch, useSelector } from 'react-redux'

import { selectRoll } from '../../../store/roll'
import { SPACE } from '../../../styles'
import { AditList, AditNotice, useIsCramped } from '../../../ui'
import { useVibrateOnOutcome } from '../../hooks/useVibrateOnOutcome'
import { RollCounts, StaleWarning } from '../../roll'
import { useHeldRoll } from '../hooks/useHeldRoll'
import { useListPlace } from '../hooks/useListPlace'
import { useRollLines } from '../hooks/useRollLines'
import { useStrayTapGuard } from '../hooks/useStrayTapGuard'
import { ListHeading } from './ListHeading'
import { NotFound } from './NotFound'
import { NotSavedDialog } from './NotSavedDialog'
import { RollNotices } from './RollNotices'
import { RollRow } from './RollRow'
import { RollTools } from './RollTools'

const keyOf = ({ key }) => key
const typeOf = ({ row }) => row ? 'row' : 'heading'

/** The counts, the search and the three lists. `isCovered` is true while a dialog or another screen is over them. */
export function RollBoard ({ callOut, isCovered, isTyping }) {
  const { id: callOutId, tunnelId } = callOut
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const vibrateOnOutcome = useVibrateOnOutcome()
  const isCramped = useIsCramped()
  const [query, setQuery] = useState('')
  const [unsaved, setUnsaved] = useState(null)

  const { heldRoll, catchUp, holdOn } = useHeldRoll(useSelector((state) => selectRoll(state, tunnelId, callOutId)))
  const { isSettling, hasRefusedTap, noteMove, allowsTap } = useStrayTapGuard()
  const lines = useRollLines(heldRoll, query)
  const { listProps, showList } = useListPlace({ lines, query, onMove: noteMove })
  useLayoutEffect(noteMove, [noteMove, isCovered, unsaved])

  // Not through useAttempt, which would drop a tap on the next name while the last is still being written.
  const save = useCallback(async (action, titleIfUnsaved) => {
    holdOn()
    if (!allowsTap()) return
    try {
      await vibrateOnOutcome(dispatch(action))
    } catch (error) {
      setUnsaved({ title: titleIfUnsaved, error })
    }
  }, [allowsTap, dispatch, holdOn, vibrateOnOutcome])

  const renderLine = useCallback(({ item }) => item.row
    ? <RollRow {...item.row} tunnelId={tunnelId} callOutId={callOutId} onSave={save} />
    : <ListHeading list={item.list} />, [tunnelId, callOutId, save])

  function search (text) {
    setQuery(text)
    catchUp()
  }

  function jumpTo (list) {
    search('')
    showList(list)
    noteMove()
  }

  // Large text would leave no room for names under a summary that stays put, and so would the keyboard.
  const summary = !isTyping && (
    <>
      <RollCounts callOut={callOut} onPick={jumpTo} />
      <StaleWarning />
    </>
  )

  return (
    <>
      <View onLayout={noteMove}>
        {!isCramped && summary}
        <RollTools callOut={callOut} query={query} onSearch={search} />
      </View>
      <View aria-disabled={isSettling} style={styles.lists}>
        <AditList
          {...listProps}
          data={lines}
          keyExtractor={keyOf}
          getItemType={typeOf}
          renderItem={renderLine}
          onScrollBeginDrag={holdOn}
          contentContainerStyle={styles.content}
          ListHeaderComponent={!query && (
            <View onLayout={noteMove}>
              {isCramped && <View style={styles.edgeToEdge}>{summary}</View>}
              <RollNotices callOut={callOut} heldRoll={heldRoll} />
            </View>
          )}
          ListEmptyComponent={query ? <NotFound tunnelId={tunnelId} /> : null}
        />
        {hasRefusedTap && (
          <AditNotice
            tone='danger'
            title={t('roll.tapIgnored')}
            detail={t('roll.tapIgnoredAdvice')}
            style={styles.message}
          />
        )}
      </View>
      {unsaved && <NotSavedDialog {...unsaved} onClose={() => setUnsaved(null)} />}
    </>
  )
}

const styles = StyleSheet.create({
  lists: { flex: 1 },
  content: { paddingHorizontal: 2 * SPACE, paddingBottom: 2 * SPACE },
  edgeToEdge: { marginHorizontal: -2 * SPACE, marginBottom: SPACE },
  message: { position: 'absolute', left: SPACE, right: SPACE, bottom: SPACE, pointerEvents: 'none' }
})

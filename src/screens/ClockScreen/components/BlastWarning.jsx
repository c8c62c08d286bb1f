import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useSelector } from 'react-redux'

import { selectClosingCallOut, selectOpenCallOut } from '../../../store/roll'
import { colors, SPACE } from '../../../styles'
import { AditIcon, AditStripe, AditText } from '../../../ui'

const CLOSED = { words: 'clock.closed', icon: 'minus-circle', fill: 'redFill', ink: 'text' }
const CALLED_OUT = { words: 'clock.callOut', icon: 'bullhorn', fill: 'amberWash', ink: 'amber' }

/** It never scrolls away and nothing covers it, so its words grow less than other text. */
export function BlastWarning ({ tunnelId }) {
  const { t } = useTranslation()
  const isClosed = useSelector((state) => Boolean(selectClosingCallOut(state, tunnelId)))
  const isCalledOut = useSelector((state) => Boolean(selectOpenCallOut(state, tunnelId)))
  if (!isClosed && !isCalledOut) return null

  const { words, icon, fill, ink } = isClosed ? CLOSED : CALLED_OUT

  return (
    <>
      {!isClosed && <AditStripe />}
      <View accessible role='alert' aria-live='polite' style={[styles.band, { backgroundColor: colors[fill] }]}>
        <AditIcon name={icon} color={ink} size={24} />
        <AditText variant='heading' color={ink} maxFontSizeMultiplier={1.15} style={styles.words}>{t(words)}</AditText>
      </View>
    </>
  )
}

const styles = StyleSheet.create({
  band: { flexDirection: 'row', alignItems: 'center', gap: SPACE, padding: 0.75 * SPACE, paddingLeft: 2 * SPACE },
  words: { flex: 1 }
})

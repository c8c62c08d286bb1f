import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { SPACE } from '../../../styles'
import { AditNotice } from '../../../ui'
import { ClearFacts, OccupiedNotice, RefusalNotice } from '../../roll'

/** What stands above the names. It follows `heldRoll`, so that it changes size only when the list moves anyway. */
export function RollNotices ({ callOut, heldRoll }) {
  const { t } = useTranslation()
  const isCleared = callOut.state === 'cleared'
  const count = heldRoll.inside.length + heldRoll.unaccounted.length

  return (
    <View style={styles.notices}>
      {isCleared && <OccupiedNotice count={count} />}
      <RefusalNotice callOut={callOut} />
      {isCleared && <ClearFacts callOut={callOut} />}
      {!isCleared && count === 0 && (
        <AditNotice title={t('roll.underground', { count })} detail={t('roll.byTheRecords')} />
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  notices: { gap: SPACE, paddingBottom: SPACE }
})

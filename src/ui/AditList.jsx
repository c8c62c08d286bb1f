import { FlashList } from '@shopify/flash-list'
import { StyleSheet } from 'react-native'

import { SPACE } from '../styles'
import { AditListGap } from './AditListGap'

// FlashList would keep the old rows in view, and so hide a name that is added at the top.
const STAY_AT_THE_TOP = { disabled: true }

/** A long list, for an AditScreen that does not scroll by itself. It takes FlashList's props. */
export function AditList (props) {
  return (
    <FlashList
      contentContainerStyle={styles.content}
      ItemSeparatorComponent={AditListGap}
      keyboardShouldPersistTaps='handled'
      maintainVisibleContentPosition={STAY_AT_THE_TOP}
      {...props}
    />
  )
}

const styles = StyleSheet.create({
  content: { padding: 2 * SPACE }
})

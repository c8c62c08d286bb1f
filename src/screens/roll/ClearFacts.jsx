import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { SPACE } from '../../styles'
import { AditIcon, AditStatus, AditText } from '../../ui'
import { useActText } from './useActText'

/** That a call-out keeps its tunnel closed, who cleared it, and whether that clear is in doubt. */
export function ClearFacts ({ callOut }) {
  const { t } = useTranslation()
  const cleared = useActText('roll.closed.cleared', { at: callOut.clearedAt, by: callOut.clearedBy })

  return (
    <View style={styles.facts}>
      <View style={styles.heading}>
        <AditIcon name='minus-circle' color='red' />
        <AditText variant='heading' color='red'>{t('roll.closed.title')}</AditText>
      </View>
      <AditText>{cleared}</AditText>
      {callOut.contested && <AditStatus icon='alert-octagon' color='red' label={t('roll.closed.contested')} />}
      {callOut.syncState === 'pending' && (
        <AditStatus icon='cloud-upload-outline' color='amber' label={t('roll.closed.notUploaded')} />
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  facts: { gap: SPACE / 2 },
  heading: { flexDirection: 'row', alignItems: 'center', gap: SPACE }
})

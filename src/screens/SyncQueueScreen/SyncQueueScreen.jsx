import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useDispatch, useSelector } from 'react-redux'

import { selectQueue } from '../../store/records'
import { retryNow } from '../../store/sync'
import { SPACE } from '../../styles'
import { AditButton, AditEmptyState, AditFailure, AditList, AditScreen } from '../../ui'
import { SyncBanner } from '../components/SyncBanner'
import { useAttempt } from '../hooks/useAttempt'
import { DiscardDialog } from './components/DiscardDialog'
import { QueueRow } from './components/QueueRow'
import { SetbackNotice } from './components/SetbackNotice'

export function SyncQueueScreen ({ navigation }) {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const queue = useSelector(selectQueue)
  const [postToDiscard, setPostToDiscard] = useState(null)
  const { run: retry, isBusy, error } = useAttempt(() => dispatch(retryNow()))

  return (
    <AditScreen
      title={t('sync.title')}
      onBack={() => navigation.goBack()}
      scrolls={false}
      footer={<AditButton main icon='refresh' label={t('sync.retryNow')} busy={isBusy} onPress={retry} />}
    >
      <AditList
        data={queue}
        keyExtractor={({ sequence }) => String(sequence)}
        renderItem={({ item }) => <QueueRow post={item} onDiscard={setPostToDiscard} />}
        ListHeaderComponent={
          <View style={styles.status}>
            <SyncBanner />
            {queue.length > 0 && <SetbackNotice />}
            <AditFailure error={error} />
          </View>
        }
        ListEmptyComponent={<AditEmptyState icon='check-all' title={t('sync.empty')} detail={t('sync.emptyDetail')} />}
      />
      {postToDiscard && <DiscardDialog post={postToDiscard} onClose={() => setPostToDiscard(null)} />}
    </AditScreen>
  )
}

const styles = StyleSheet.create({
  status: { gap: SPACE, paddingBottom: 2 * SPACE }
})

import { memo, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useDispatch, useSelector } from 'react-redux'

import { mayBeWithdrawn, selectLeaveRequests, withdrawLeave } from '../../../store/leave'
import { SPACE } from '../../../styles'
import { AditButton, AditEmptyState, AditNotice, AditText } from '../../../ui'
import { ConfirmDialog } from '../../components/ConfirmDialog'
import { RequestRow } from './RequestRow'

const PAGE_SIZE = 20

/** The request that was just filed, `filedId`, leads the list. Typing in the form above does not render it again. */
export const RequestList = memo(function RequestList ({ filedId, isFormBlank }) {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const requests = useSelector(selectLeaveRequests)
  const [shownCount, setShownCount] = useState(PAGE_SIZE)
  const [requestToWithdraw, setRequestToWithdraw] = useState(null)

  const filed = requests.filter(({ id }) => id === filedId)
  const shown = [...filed, ...requests.filter(({ id }) => id !== filedId)].slice(0, shownCount)

  return (
    <View style={styles.list}>
      <AditText variant='title' role='heading'>{t('leave.requests')}</AditText>
      {isFormBlank && filed.some(mayBeWithdrawn) && <AditNotice tone='done' title={t('leave.saved')} />}
      {requests.length === 0 && (
        <AditEmptyState icon='calendar-range' title={t('leave.empty')} detail={t('leave.emptyDetail')} />
      )}
      {shown.map((request) => <RequestRow key={request.id} request={request} onWithdraw={setRequestToWithdraw} />)}
      {requests.length > shownCount && (
        <AditButton label={t('leave.showEarlier')} onPress={() => setShownCount(shownCount + PAGE_SIZE)} />
      )}
      {requestToWithdraw && (
        <ConfirmDialog
          title={t('leave.withdrawTitle')}
          detail={t('leave.withdrawDetail')}
          confirmLabel={t('leave.confirmWithdrawal')}
          declineLabel={t('leave.keep')}
          onConfirm={() => dispatch(withdrawLeave(requestToWithdraw.id))}
          onClose={() => setRequestToWithdraw(null)}
        >
          <RequestRow request={requestToWithdraw} />
        </ConfirmDialog>
      )}
    </View>
  )
})

const styles = StyleSheet.create({
  list: { gap: SPACE, paddingTop: SPACE }
})

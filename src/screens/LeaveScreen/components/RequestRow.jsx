import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { useSelector } from 'react-redux'

import { joinDetails } from '../../../i18n'
import { mayBeWithdrawn } from '../../../store/leave'
import { wasNeverFiled } from '../../../store/records'
import { selectEmployee } from '../../../store/roster'
import { selectAccount } from '../../../store/session'
import { SPACE } from '../../../styles'
import { AditButton, AditRow, AditStatus, AditText } from '../../../ui'
import { SyncStateStatus } from '../../components/SyncStateStatus'
import { countDays, formatDays } from '../days'
import { RefusalNotice } from './RefusalNotice'

const STATUS_LOOKS = {
  pending: { icon: 'timer-sand', color: 'amber' },
  approved: { icon: 'check-bold', color: 'text' },
  rejected: { icon: 'close-thick', color: 'red' },
  withdrawn: { icon: 'undo-variant', color: 'quiet' },
  neverFiled: { icon: 'cloud-alert', color: 'red' }
}

export function RequestRow ({ request, onWithdraw }) {
  const { t } = useTranslation()
  const name = useSelector((state) => selectEmployee(state, request.employeeId)?.fullName)
  const leadsCrew = useSelector((state) => selectAccount(state)?.crewIds.length > 0)

  const { reason, decisionReason } = request
  const status = wasNeverFiled(request) ? 'neverFiled' : request.status
  const dates = formatDays(request)
  const length = t('leave.days', { count: countDays(request) })
  const [title, ...details] = [leadsCrew && name, dates, request.type, length].filter(Boolean)
  const labelOf = (action) => t('leave.actionLabel', { action, name, dates })

  return (
    <AditRow title={title} detail={joinDetails(...details)}>
      {Boolean(reason) && <AditText variant='detail' color='quiet'>{t('leave.ownReason', { reason })}</AditText>}
      <AditStatus {...STATUS_LOOKS[status]} label={t(`leave.statuses.${status}`)} />
      {Boolean(decisionReason) && <AditText variant='detail'>{decisionReason}</AditText>}
      {request.syncState === 'pending' && <SyncStateStatus syncState='pending' />}
      {request.syncError && <RefusalNotice request={request} labelOf={labelOf} style={styles.action} />}
      {onWithdraw && mayBeWithdrawn(request) && (
        <AditButton
          icon='undo-variant'
          label={t('leave.withdraw')}
          aria-label={labelOf(t('leave.withdraw'))}
          style={[styles.action, styles.withdraw]}
          onPress={() => onWithdraw(request)}
        />
      )}
    </AditRow>
  )
}

const styles = StyleSheet.create({
  action: { marginTop: SPACE },
  withdraw: { alignSelf: 'flex-start' }
})

import { saveRecords, selectRecord } from '../../records'

export const acknowledgeAlarms = (alarmIds) => saveRecords(({ state, at, account, change }) => {
  const ringing = alarmIds.map((id) => selectRecord(state, 'alarms', id)).filter((alarm) => alarm && !alarm.acknowledgedAt)
  for (const alarm of ringing) change('alarms', alarm, { acknowledgedAt: at, acknowledgedBy: account.id })
})

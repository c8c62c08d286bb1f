import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'

import { selectRecord } from '../../../store/records'
import { AditFailure, AditNotice } from '../../../ui'

const LOOKS = {
  aim: { tone: 'info', icon: 'line-scan' },
  stale: { tone: 'danger', icon: 'clock-alert' },
  progress: { tone: 'warning', icon: 'progress-download' },
  heard: { tone: 'done' }
}

function stageOf (outcome) {
  if (!outcome) return 'aim'
  if (outcome.isStale) return 'stale'
  return outcome.isComplete ? 'heard' : 'progress'
}

export function ScanOutcome ({ outcome, tunnel }) {
  const { t } = useTranslation()
  const knownName = useSelector((state) => selectRecord(state, 'handsets', outcome?.handsetId)?.name)
  const handset = knownName ?? t('roll.handOver.otherHandset')
  if (outcome?.error) return <AditFailure error={outcome.error} />

  const stage = stageOf(outcome)
  const facts = { tunnel: tunnel.name, handset, read: outcome?.readCount, total: outcome?.count }
  return (
    <AditNotice
      {...LOOKS[stage]}
      title={t(`roll.handOver.${stage}`, facts)}
      detail={t(`roll.handOver.${stage}Advice`, facts)}
    />
  )
}

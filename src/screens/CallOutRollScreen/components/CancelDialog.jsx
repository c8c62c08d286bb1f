import { useTranslation } from 'react-i18next'
import { useDispatch } from 'react-redux'

import { cancelCallOut } from '../../../store/roll'
import { AditText } from '../../../ui'
import { BlastDialog } from '../../roll'

export function CancelDialog ({ callOut, onClose }) {
  const { t } = useTranslation()
  const dispatch = useDispatch()

  return (
    <BlastDialog
      title={t('roll.cancel.title')}
      confirmLabel={t('roll.cancel.confirm')}
      declineLabel={t('roll.cancel.decline')}
      onConfirm={() => dispatch(cancelCallOut(callOut.id))}
      onClose={onClose}
    >
      <AditText color='quiet'>{t('roll.cancel.detail')}</AditText>
    </BlastDialog>
  )
}

import { useTranslation } from 'react-i18next'

import { AditButton, AditDialog, AditIcon, AditRow } from '../../../ui'

export function MoreDialog ({ callOut, tunnel, onGoTo, onOpen, onClose }) {
  const { t } = useTranslation()
  const action = (name, icon, onPress) => (
    <AditRow
      left={<AditIcon name={icon} color='amber' />}
      title={t(`roll.${name}.open`)}
      detail={t(`roll.${name}.purpose`)}
      onPress={onPress}
    />
  )

  return (
    <AditDialog
      title={t('roll.more')}
      onDismiss={onClose}
      actions={<AditButton label={t('roll.backToRoll')} onPress={onClose} />}
    >
      {action('add', 'account-plus', () => onGoTo('AddToRoll'))}
      {action('handOver', 'qrcode', () => onGoTo('HandOver'))}
      {tunnel.isOwn && callOut.state === 'open' && action('cancel', 'cancel', () => onOpen('cancel'))}
    </AditDialog>
  )
}

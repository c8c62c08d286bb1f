import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'

import { selectRoll } from '../../../store/roll'
import { AditButton, AditStatus } from '../../../ui'

/** Enabled once Inside is 0. It turns amber only when nobody is Unaccounted either. */
export function ClearAction ({ callOut, onPress }) {
  const { t } = useTranslation()
  const { inside, unaccounted } = useSelector((state) => selectRoll(state, callOut.tunnelId, callOut.id))

  return (
    <>
      {inside.length === 0 && unaccounted.length > 0 && (
        <AditStatus
          role='alert'
          icon='alert-octagon'
          color='red'
          label={t('roll.stillUnaccounted', { count: unaccounted.length })}
        />
      )}
      <AditButton
        main
        tone={unaccounted.length > 0 ? 'outline' : 'amber'}
        label={t('roll.clear.open')}
        disabled={inside.length > 0}
        onPress={onPress}
      />
    </>
  )
}

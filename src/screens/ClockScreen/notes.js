// What Clock says about a punch or a sighting, as notes of { icon, color, label }.

import { joinDetails } from '../../i18n'
import { geoVerdictOf } from '../../store/punches'
import { SYNC_STATE_LOOKS } from '../components/SyncStateStatus'

export const rollNote = (label, color = 'amber') => ({ icon: 'clipboard-account', color, label })

const flagNote = (label) => ({ icon: 'flag', color: 'amber', label })

export const syncNote = (t, { syncState = 'synced' }) =>
  ({ ...SYNC_STATE_LOOKS[syncState], label: t(`common.syncStates.${syncState}`) })

export function geofenceNote (t, place, site) {
  const label = t(`clock.geo.${geoVerdictOf(place, site)}`, { metres: Math.ceil(place.accuracyM) })
  return place.geoStatus === 'accepted'
    ? { icon: 'map-marker-check', color: 'text', label }
    : { icon: 'map-marker-off', color: 'red', label }
}

export const fixNotes = (t, place) => [
  place.usedMouthFix && { icon: 'tunnel', color: 'quiet', label: t('clock.geo.mouthFix') },
  place.mocked && flagNote(t('clock.geo.mocked'))
]

export function punchNotes (t, punch, { site, isOverturned }) {
  const geofence = geofenceNote(t, punch, site)
  const byWhom = { context: isOverturned ? 'server' : undefined }
  const label = punch.geoStatus === 'accepted'
    ? t('clock.result.accepted', byWhom)
    : joinDetails(t('clock.result.rejected', byWhom), geofence.label)

  return [{ ...geofence, label }, ...fixNotes(t, punch), punch.withoutOpenIn && flagNote(t('clock.result.withoutOpenIn'))]
}

import { recordSighting } from '../../store/roll'
import { useSaveAndVibrate } from '../hooks/useSaveAndVibrate'

/** A function that saves a sighting, and gives `onResult` its { tunnelId, sighting }. It throws if the save fails. */
export function useRecordSighting (onResult) {
  const saveAndVibrate = useSaveAndVibrate()
  return async (seen) => onResult({ tunnelId: seen.tunnelId, sighting: await saveAndVibrate(recordSighting(seen)) })
}

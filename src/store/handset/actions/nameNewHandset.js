import { newUuid, randomBase64 } from '../../../tools/random'
import { selectLastSequence } from '../../records'
import { handsetIdentified } from '../handsetSlice'

export const nameNewHandset = () => (dispatch, getState, { device }) => {
  const state = getState()
  const { handset, clock } = state
  const lastSequence = Math.max(selectLastSequence(state), clock.checkedAtSequence)
  if (handset.id && handset.secret && handset.sequence >= lastSequence) return

  const id = newUuid(device.crypto)
  dispatch(handsetIdentified({
    id,
    secret: randomBase64(device.crypto, 36),
    // A mine buys its phones by the box, so the model alone would name them all.
    name: `${device.name} ${id.slice(0, 4).toUpperCase()}`,
    // Above zero only when the old identity was unreadable. The queue must stay in order even then.
    sequence: lastSequence
  }))
}

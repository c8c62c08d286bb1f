import { useNavigation, usePreventRemove } from '@react-navigation/native'
import { useState } from 'react'

import { UnsavedWorkDialog } from './UnsavedWorkDialog'

/** Asks before the screen is left, by any back button or gesture, while it has unsaved work. */
export function UnsavedWorkGuard ({ hasUnsavedWork }) {
  const navigation = useNavigation()
  const [heldAction, setHeldAction] = useState(null)
  usePreventRemove(hasUnsavedWork, ({ data }) => setHeldAction(data.action))

  if (!heldAction) return null
  function leave () {
    setHeldAction(null)
    navigation.dispatch(heldAction)
  }

  return <UnsavedWorkDialog onLeave={leave} onStay={() => setHeldAction(null)} />
}

import { useEffect, useState } from 'react'
import { Provider } from 'react-redux'

import { StartScreen } from './screens/StartScreen'
import { openStore, runStore } from './store'

// Android may rebuild the screens while JavaScript lives on. Two stores on one storage would overwrite each other.
const openings = new WeakMap()

function openOnce (device) {
  if (!openings.has(device)) openings.set(device, openStore(device))
  return openings.get(device)
}

/** Shows its children once the stored records are open, and keeps the store running while they are shown. */
export function StoreGate ({ device, children }) {
  const [store, setStore] = useState(null)
  const [hasFailed, setHasFailed] = useState(false)

  useEffect(() => {
    if (!hasFailed) openOnce(device).then(setStore, () => setHasFailed(true))
  }, [device, hasFailed])

  useEffect(() => store ? runStore(store, device) : undefined, [store, device])

  function retry () {
    openings.delete(device)
    setHasFailed(false)
  }

  return store ? <Provider store={store}>{children}</Provider> : <StartScreen hasFailed={hasFailed} onRetry={retry} />
}

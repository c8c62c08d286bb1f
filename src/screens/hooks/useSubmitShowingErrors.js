import { useEffect, useEffectEvent, useState } from 'react'
import { Keyboard } from 'react-native'

/** Submits a long `form`, whose errors may be out of sight. `scrollTo` is given the names of the fields that have one. */
export function useSubmitShowingErrors (form, scrollTo) {
  const [tryCount, setTryCount] = useState(0)

  const showErrors = useEffectEvent(() => scrollTo(Object.keys(form.errors)))
  useEffect(() => { showErrors() }, [tryCount])

  return async () => {
    Keyboard.dismiss()
    await form.submit()
    setTryCount((count) => count + 1)
  }
}

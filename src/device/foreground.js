import { AppState } from 'react-native'

// iOS is 'inactive' under a permission dialog or the control centre, where the app is still on screen.
const isInForeground = state => state !== 'background'

export const foreground = {
  watch (listener) {
    let wasInForeground = isInForeground(AppState.currentState)
    const subscription = AppState.addEventListener('change', state => {
      if (isInForeground(state) === wasInForeground) return
      wasInForeground = !wasInForeground
      listener(wasInForeground)
    })
    return () => subscription.remove()
  }
}

import NetInfo from '@react-native-community/netinfo'

import { foreground } from './foreground'

// NetInfo would ask Google whether there is internet. Site Wi-Fi may reach the company's server and nothing else.
NetInfo.configure({ reachabilityShouldRun: () => false })

export const network = {
  fetch (url, init) {
    // The `cache` option only adds a time to the address here. This header keeps answers off an Android's disk, and
    // AppDelegate.swift does that on iOS.
    const headers = new Headers(init?.headers)
    headers.set('Cache-Control', 'no-store')
    return fetch(url, { ...init, headers, cache: undefined, credentials: 'omit' })
  },

  watch (listener) {
    const stopListening = NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false))
    // iOS does not report a change that happened while the app was in the background.
    const stopRefreshing = foreground.watch(isInForeground => isInForeground && NetInfo.refresh())
    return () => {
      stopListening()
      stopRefreshing()
    }
  }
}

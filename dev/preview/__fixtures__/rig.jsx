// Lets a spec mount one stand-in over the app, and see what it reports.

import { flushSync } from 'react-dom'
import { createRoot } from 'react-dom/client'
import { Dimensions, StyleSheet, Text, View } from 'react-native'
import QRCode from 'react-native-qrcode-svg'

import { colors } from '../../../src/styles'
import { createBrowserDevice } from '../device'
import { handsetNumber } from '../handset'

export * as face from '../../../src/face'
export { Dimensions }
// Under a name of its own, so that it has its own storage beside the app's.
export const device = createBrowserDevice(`Rig ${handsetNumber()}`)
export const reports = {}

const PATIENCE_MS = 30_000

const components = { ...device, QRCode, Text }
const root = createRoot(document.body.appendChild(document.createElement('div')))
const waiting = {}

export const nextReport = (callback) => new Promise((resolve, reject) => {
  waiting[callback] = resolve
  setTimeout(reject, PATIENCE_MS, new Error(`${callback} was not called. ${reports.onError ?? ''}`))
})

function listenerFor (callback) {
  reports[callback] = []
  return (value) => {
    reports[callback].push(value)
    waiting[callback]?.(value)
  }
}

/** Each of `callbacks` becomes a prop, and `reports` lists under its name what it has been called with. */
export function mount (name, props, callbacks = []) {
  const Component = components[name]
  const listeners = Object.fromEntries(callbacks.map((callback) => [callback, listenerFor(callback)]))

  flushSync(() => root.render(
    <View key={crypto.randomUUID()} style={styles.cover}><Component style={styles.fill} {...props} {...listeners} /></View>
  ))
}

const styles = StyleSheet.create({
  cover: { ...StyleSheet.absoluteFillObject, backgroundColor: colors.text },
  fill: { flex: 1 }
})

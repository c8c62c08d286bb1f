// Lets a spec mount one stand-in over the app, and see what it reports.

import { createRoot } from 'react-dom/client'
import { StyleSheet, Text, View } from 'react-native'
import QRCode from 'react-native-qrcode-svg'

import * as face from '../../../src/face'
import { colors } from '../../../src/styles'
import { createBrowserDevice } from '../device'

const device = createBrowserDevice()
const components = { ...device, QRCode, Text }
const root = createRoot(document.body.appendChild(document.createElement('div')))

const styles = StyleSheet.create({
  cover: { ...StyleSheet.absoluteFillObject, backgroundColor: colors.text },
  fill: { flex: 1 }
})

/** Each of `callbacks` becomes a prop, and `rig.reports` lists under its name what it has been called with. */
function mount (name, props, callbacks = []) {
  const Component = components[name]
  const reports = Object.fromEntries(callbacks.map((callback) => [callback, []]))
  const listeners = Object.fromEntries(callbacks.map((callback) => [callback, (value) => reports[callback].push(value)]))

  window.rig.reports = reports
  root.render(<View key={crypto.randomUUID()} style={styles.cover}><Component style={styles.fill} {...props} {...listeners} /></View>)
}

window.rig = { device, face, mount }

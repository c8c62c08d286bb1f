import { StyleSheet, View } from 'react-native'

import { useHasJustAppeared } from '../../roll'

/** Takes the alarm's place for a moment, unseen. A tap that was meant for Acknowledge could otherwise mark someone out. */
export function TapShield () {
  return useHasJustAppeared() && <View collapsable={false} style={StyleSheet.absoluteFill} />
}

import { StyleSheet, View } from 'react-native'

import { useHasJustAppeared } from '../../hooks/useHasJustAppeared'

/** Takes the alarm's place for a moment, unseen. A tap meant for Acknowledge could otherwise mark someone out. */
export function TapShield () {
  return useHasJustAppeared() && <View collapsable={false} style={StyleSheet.absoluteFill} />
}

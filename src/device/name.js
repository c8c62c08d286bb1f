import { Platform } from 'react-native'

const { Manufacturer, Model } = Platform.constants

export const name = Platform.select({
  android: `${Manufacturer} ${Model}`,
  ios: Platform.isPad ? 'iPad' : 'iPhone'
})

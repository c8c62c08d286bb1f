import { useWindowDimensions } from 'react-native'
import Svg, { Path, Rect } from 'react-native-svg'

import { colors } from '../styles'

const HEIGHT = 10
const BAR = 14

/** The amber and black band that marks a running call-out. */
export function AditStripe () {
  const { width } = useWindowDimensions()
  const bars = Array.from({ length: Math.ceil(width / (2 * BAR)) }, (_, index) =>
    `M${2 * BAR * index} ${HEIGHT} l${HEIGHT} -${HEIGHT} h${BAR} l-${HEIGHT} ${HEIGHT} z`)

  return (
    <Svg width='100%' height={HEIGHT} aria-hidden>
      <Rect width='100%' height={HEIGHT} fill={colors.ground} />
      <Path d={bars.join(' ')} fill={colors.amber} />
    </Svg>
  )
}

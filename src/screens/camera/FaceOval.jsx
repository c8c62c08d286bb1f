import { StyleSheet } from 'react-native'
import Svg, { Path } from 'react-native-svg'

import { ovalInView } from '../../face'
import { colors } from '../../styles'

/** Draws the oval that faces are judged against over a `view` of the camera's `frame`, and dims the rest. */
export function FaceOval ({ view, frame, color }) {
  const { x, y, width, height } = ovalInView(view, frame)
  const halfTurn = (across) => `a${width / 2} ${height / 2} 0 1 0 ${across} 0`
  const oval = `M${x} ${y + height / 2} ${halfTurn(width)} ${halfTurn(-width)} z`

  return (
    <Svg {...view} style={StyleSheet.absoluteFill} aria-hidden>
      <Path
        d={`M0 0 H${view.width} V${view.height} H0 z ${oval}`}
        fillRule='evenodd'
        fill={colors.ground}
        opacity={0.55}
      />
      <Path d={oval} fill='none' stroke={colors[color]} strokeWidth={4} />
    </Svg>
  )
}

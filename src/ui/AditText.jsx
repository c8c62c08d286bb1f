import { Text } from 'react-native-paper'

import { colors, LARGEST_SCALED_FONT, typeScale } from '../styles'

/** `variant` is a name in the type scale, and `color` a name among the colours. */
export function AditText ({ variant = 'body', color = 'text', style, ...props }) {
  const type = typeScale[variant]
  return (
    <Text
      maxFontSizeMultiplier={Math.max(1, LARGEST_SCALED_FONT / type.fontSize)}
      style={[type, { color: colors[color] }, style]}
      {...props}
    />
  )
}

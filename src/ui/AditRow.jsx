import { StyleSheet, View } from 'react-native'

import { colors, CORNER, SPACE } from '../styles'
import { AditPressable } from './AditPressable'
import { AditText } from './AditText'
import { useIsCramped } from './useIsCramped'

/** A row of a list, which can be tapped if it has `onPress`. `children` go under its title and detail. */
export function AditRow ({ left, title, titleColor, detail, right, onPress, style, children, ...props }) {
  const isCramped = useIsCramped()
  const content = (
    <>
      {!isCramped && left}
      <View style={styles.words}>
        <AditText variant='strong' color={titleColor}>{title}</AditText>
        {Boolean(detail) && <AditText variant='detail' color='quiet'>{detail}</AditText>}
        {children}
      </View>
      {right}
    </>
  )

  return onPress
    ? (
      <AditPressable style={[styles.row, style]} contentStyle={styles.content} onPress={onPress} {...props}>
        {content}
      </AditPressable>
      )
    : <View style={[styles.row, styles.content, style]} {...props}>{content}</View>
}

const styles = StyleSheet.create({
  row: { backgroundColor: colors.panel, borderRadius: CORNER },
  content: { flexDirection: 'row', alignItems: 'center', gap: 1.5 * SPACE, padding: 1.5 * SPACE },
  words: { flex: 1, gap: SPACE / 4 }
})

// react-native-web has no font size setting: its `fontScale` is always 1, and it ignores `allowFontScaling` and
// `maxFontSizeMultiplier`. This gives all three the meaning that they have on a phone.

import { createContext, useContext } from 'react'
import { Dimensions, StyleSheet, Text, TextInput } from 'react-native'

import { controls, useControl } from './controls'

// What a Text hands down to the Texts inside it.
const Inherited = createContext({ allowFontScaling: true, maxFontSizeMultiplier: 0, fontSize: 14 })

const withScaledFont = (render) => function ScaledFont (props, ref) {
  const setting = useControl('fontScale')
  const inherited = useContext(Inherited)
  const { fontSize = inherited.fontSize, lineHeight } = StyleSheet.flatten(props.style)
  const allowFontScaling = props.allowFontScaling ?? inherited.allowFontScaling
  const maxFontSizeMultiplier = props.maxFontSizeMultiplier ?? inherited.maxFontSizeMultiplier

  const scale = allowFontScaling ? Math.min(setting, maxFontSizeMultiplier || Infinity) : 1
  const scaled = { fontSize: fontSize * scale, lineHeight: lineHeight && lineHeight * scale }

  return (
    <Inherited value={{ allowFontScaling, maxFontSizeMultiplier, fontSize }}>
      {render(scale === 1 ? props : { ...props, style: [props.style, scaled] }, ref)}
    </Inherited>
  )
}

function noteFontScale () {
  for (const area of ['window', 'screen']) Dimensions.get(area).fontScale = controls.get('fontScale')
}

export function followFontSize () {
  for (const Component of [Text, TextInput]) Component.render = withScaledFont(Component.render)

  // This listener comes before the app's, which so find the scale in the dimensions that they are given.
  Dimensions.addEventListener('change', noteFontScale)
  controls.watch('fontScale', () => window.visualViewport.dispatchEvent(new Event('resize')))
  noteFontScale()
}

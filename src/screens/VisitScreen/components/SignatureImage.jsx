import { useMemo } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import Svg, { Path } from 'react-native-svg'

import { boxAround, curvesIn } from '../../../store/visits'
import { colors, CORNER, SPACE } from '../../../styles'
import { AditField, AditText } from '../../../ui'

const MARGIN = 2 * SPACE
const PEN_WIDTH = 3

const pair = ({ x, y }) => `${x},${y}`

// The markup is whatever another handset sent, so it is never rendered. Its curves are drawn afresh.
function drawingOf (signatureSvg) {
  const curves = curvesIn(signatureSvg)
  if (curves.length === 0) return null

  const { x, y, width, height } = boxAround(curves)
  return {
    viewBox: `${x - MARGIN} ${y - MARGIN} ${width + 2 * MARGIN} ${height + 2 * MARGIN}`,
    path: curves.map(([from, ...rest]) => `M${pair(from)} C${rest.map(pair).join(' ')}`).join(' ')
  }
}

export function SignatureImage ({ signatureSvg, name }) {
  const { t } = useTranslation()
  const drawing = useMemo(() => drawingOf(signatureSvg), [signatureSvg])

  return (
    <AditField label={t('visitors.signature')}>
      {!drawing && <AditText>{t('visitors.signatureNotShown')}</AditText>}
      {drawing && (
        <View accessible role='img' aria-label={t('visitors.signatureOf', { name })} style={styles.paper}>
          <Svg width='100%' height='100%' viewBox={drawing.viewBox}>
            <Path d={drawing.path} fill='none' stroke={colors.ground} strokeWidth={PEN_WIDTH} strokeLinecap='round' />
          </Svg>
        </View>
      )}
    </AditField>
  )
}

const styles = StyleSheet.create({
  paper: { height: 16 * SPACE, borderRadius: CORNER, backgroundColor: colors.text }
})

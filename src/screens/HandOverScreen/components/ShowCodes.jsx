import { personIdOf } from '@adit/rules'
import { useEffect, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, useWindowDimensions, View } from 'react-native'
import QRCode from 'react-native-qrcode-svg'
import { useDispatch } from 'react-redux'

import { advanceShowing, codeOnShow, startShowing } from '../../../handOver'
import { makeHandOver } from '../../../store/roll'
import { SPACE } from '../../../styles'
import { AditText } from '../../../ui'
import { useIsOnShow } from '../../hooks/useIsOnShow'

const MS_FOR_EACH_CODE = 500
const LARGEST_SIDE = 52 * SPACE

// A code needs a light margin of four squares, and the sparsest of ours is 45 squares a side.
const MARGIN_SHARE = 4 / 45

export function ShowCodes ({ tunnelId }) {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const isOnShow = useIsOnShow()
  const side = Math.min(useWindowDimensions().width - 2 * SPACE, LARGEST_SIDE)
  const [showing, setShowing] = useState(null)

  // Timed from each drawing, so that a slow phone still leaves every code up long enough.
  useEffect(() => {
    if (!isOnShow) return
    if (!showing) return setShowing(startShowing(dispatch(makeHandOver(tunnelId))))
    const showNext = () => setShowing(advanceShowing(showing, dispatch(makeHandOver(tunnelId))))
    const timer = setTimeout(showNext, MS_FOR_EACH_CODE)
    return () => clearTimeout(timer)
  }, [dispatch, isOnShow, showing, tunnelId])

  if (!showing) return null
  const place = t('roll.handOver.code', { number: showing.index + 1, total: showing.pages.length })
  const names = t('roll.handOver.names', { count: new Set(showing.pages.flat().map(personIdOf)).size })

  return (
    <View style={styles.showing}>
      <View accessible role='img' aria-label={t('roll.handOver.codeLabel')}>
        <QRCode value={codeOnShow(showing)} ecl='M' size={side} quietZone={MARGIN_SHARE * side} />
      </View>
      <View style={[styles.caption, { width: side }]}>
        <AditText variant='heading'>{names}</AditText>
        <AditText variant='heading' color='quiet'>{place}</AditText>
      </View>
      <AditText variant='detail' color='quiet' style={{ width: side }}>{t('roll.handOver.showAdvice')}</AditText>
    </View>
  )
}

const styles = StyleSheet.create({
  showing: { alignItems: 'center', gap: SPACE },
  caption: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: SPACE }
})

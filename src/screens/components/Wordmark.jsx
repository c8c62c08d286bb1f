import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import Svg, { Path } from 'react-native-svg'

import { colors, SPACE } from '../../styles'
import { AditText, useIsCramped } from '../../ui'

// The timbered portal of assets/icon.svg.
const PORTAL = 'M37.5 31.5h33v7.5h-33z M43.6 40.5h7.6L41.4 74H33z M64.4 40.5h-7.6L66.6 74H75z ' +
  'M48.8 54h10.4l1.6 5.5H47.2z M52.2 65h1L51.2 74h-2.4z M55.8 65h-1L56.8 74h2.4z'

export function Wordmark () {
  const { t } = useTranslation()
  const isCramped = useIsCramped()
  return (
    <View style={!isCramped && styles.wordmark}>
      <View style={styles.name}>
        <Svg width={64} height={64} viewBox='32 31 44 44' aria-hidden>
          <Path d={PORTAL} fill={colors.amber} />
        </Svg>
        <AditText variant='figure' role='heading'>{t('common.appName')}</AditText>
      </View>
      {!isCramped && <AditText color='quiet'>{t('signIn.purpose')}</AditText>}
    </View>
  )
}

const styles = StyleSheet.create({
  wordmark: { paddingTop: 4 * SPACE, paddingBottom: 2 * SPACE, gap: SPACE },
  name: { flexDirection: 'row', alignItems: 'center', gap: 1.5 * SPACE }
})

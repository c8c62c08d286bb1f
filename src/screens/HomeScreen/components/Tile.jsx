import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useSelector } from 'react-redux'

import { colors, SPACE } from '../../../styles'
import { AditIcon, AditPressable, AditStatus, AditText, useIsCramped } from '../../../ui'

const selectNothing = () => 0

export function Tile ({
  screen, icon, title, detail, warning, selectCount = selectNothing, selectWarningCount = selectNothing, isMain
}) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const isFullWidth = useIsCramped() || isMain
  const count = useSelector(selectCount)
  const warningCount = useSelector(selectWarningCount)

  return (
    <AditPressable
      style={[styles.tile, isFullWidth && styles.fullWidth, isMain && styles.main]}
      contentStyle={styles.content}
      onPress={() => navigation.navigate(screen)}
    >
      <AditIcon name={icon} color={isMain ? 'ground' : 'amber'} size={isMain ? 56 : 36} />
      <View style={styles.words}>
        <AditText variant={isMain ? 'display' : 'title'} color={isMain ? 'ground' : 'text'}>{t(title)}</AditText>
        <AditText variant={isMain ? 'strong' : 'detail'} color={isMain ? 'ground' : 'quiet'}>
          {t(detail, { count })}
        </AditText>
        {warningCount > 0 && <AditStatus icon='clock-alert' color='red' label={t(warning, { count: warningCount })} />}
      </View>
    </AditPressable>
  )
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, flexBasis: '45%', justifyContent: 'flex-start', backgroundColor: colors.panel },
  fullWidth: { flexBasis: '100%' },
  main: { backgroundColor: colors.amber },
  content: { flexDirection: 'column', alignItems: 'flex-start', gap: 2 * SPACE, padding: 1.5 * SPACE },
  words: { alignSelf: 'stretch' }
})

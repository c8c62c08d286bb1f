import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { ScrollView, StyleSheet, View } from 'react-native'
import { useSelector } from 'react-redux'

import { selectSite } from '../../../store/roster'
import { SPACE } from '../../../styles'
import { AditButton, AditIconButton, AditScreen, useIsCramped } from '../../../ui'
import { FaceViewfinder, useRecognition } from '../../camera'
import { UnsavedWorkGuard } from '../../components/UnsavedWorkGuard'
import { DIRECTION_LOOKS } from '../directionLooks'
import { useConfirm } from '../useConfirm'
import { BlastWarning } from './BlastWarning'
import { CrewTally } from './CrewTally'
import { DirectionSwitch } from './DirectionSwitch'
import { LastResult } from './LastResult'
import { MatchCard } from './MatchCard'
import { NoFacesNotice } from './NoFacesNotice'

export function CameraStep ({ tunnel, direction, result, onDirectionChange, onResult, onOpen }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const isCramped = useIsCramped()
  const site = useSelector((state) => selectSite(state, tunnel.siteId))
  const { hint, match, hasNoFaces, onReading, release } = useRecognition()
  const { run: confirm, isBusy } = useConfirm({ match, release, tunnelId: tunnel.id, direction, onResult })
  const { icon, tone, color } = DIRECTION_LOOKS[direction]
  // The card may cover the last result, so it tells of its own person's failed save.
  const matchError = match && result?.employeeId === match.employeeId ? result.error : null
  const lastResult = result && !matchError && <LastResult result={result} site={site} onResult={onResult} />
  // A result takes its room from the camera, so no button moves. In large text, only one that must be read may do so.
  const isResultBelow = isCramped && Boolean(result?.outcome?.isRoutine)

  return (
    <AditScreen
      title={tunnel.name}
      subtitle={site?.name}
      onBack={() => navigation.goBack()}
      headerRight={
        <AditIconButton icon='swap-horizontal' label={t('clock.changeTunnel')} onPress={() => onOpen('tunnel')} />
      }
      scrolls={false}
      footer={
        <AditButton
          main
          icon={icon}
          tone={tone}
          label={t(`clock.confirm.${direction}`)}
          disabled={!match}
          busy={isBusy}
          onPress={confirm}
        />
      }
    >
      <BlastWarning tunnelId={tunnel.id} />
      <View style={styles.belowWarning}>
        <ScrollView contentContainerStyle={styles.content}>
          <DirectionSwitch direction={direction} disabled={isBusy} onChange={onDirectionChange} />
          <View style={styles.tools}>
            <CrewTally direction={direction} onPress={() => onOpen('crew')} />
            <AditButton
              label={t('clock.sighting.pick')}
              tone={hint === 'notRecognised' ? tone : 'outline'}
              style={styles.pickName}
              onPress={() => onOpen('sighting')}
            />
          </View>

          {!isResultBelow && lastResult}
          {hasNoFaces ? <NoFacesNotice /> : <FaceViewfinder hint={hint} ovalColor={color} onReading={onReading} />}
          {isResultBelow && lastResult}
        </ScrollView>

        {match && (
          <MatchCard
            employeeId={match.employeeId}
            tunnel={tunnel}
            direction={direction}
            isBusy={isBusy}
            error={matchError}
            onSwitchToIn={() => onDirectionChange('in')}
            onDismiss={release}
          />
        )}
      </View>
      <UnsavedWorkGuard hasUnsavedWork={Boolean(match && result?.error)} />
    </AditScreen>
  )
}

const styles = StyleSheet.create({
  belowWarning: { flex: 1 },
  content: { flexGrow: 1, paddingHorizontal: 2 * SPACE, paddingVertical: SPACE, gap: SPACE },
  tools: { flexDirection: 'row', gap: SPACE },
  pickName: { flexShrink: 1 }
})

import { StyleSheet, View } from 'react-native'

import { selectLeaveRequests } from '../../../store/leave'
import { selectQueueCounts } from '../../../store/records'
import { selectUndergroundCount } from '../../../store/roll'
import { selectSiteTunnels } from '../../../store/roster'
import { selectOverstayedCount, selectVisitsOnSite } from '../../../store/visits'
import { SPACE } from '../../../styles'
import { Tile } from './Tile'

const CLOCK = { screen: 'Clock', icon: 'face-recognition', title: 'clock.title', detail: 'home.clockDetail' }

const ENROLMENT = { screen: 'Enrolment', icon: 'account-plus', title: 'enrolment.title', detail: 'home.enrolmentDetail' }

const VISITOR_SIGN_IN = {
  screen: 'VisitorSignIn',
  icon: 'draw',
  title: 'visitors.signInTitle',
  detail: 'home.visitorSignInDetail'
}

const CALL_OUTS = {
  screen: 'CallOutList',
  icon: 'bullhorn',
  title: 'roll.tunnels.title',
  detail: 'roll.underground',
  selectCount: (state) => selectSiteTunnels(state).reduce((sum, { id }) => sum + selectUndergroundCount(state, id), 0)
}

const VISITORS = {
  screen: 'VisitorList',
  icon: 'boom-gate',
  title: 'visitors.title',
  detail: 'home.onSite',
  selectCount: (state) => selectVisitsOnSite(state).length,
  warning: 'home.overstayed',
  selectWarningCount: selectOverstayedCount
}

const LEAVE = {
  screen: 'Leave',
  icon: 'calendar-range',
  title: 'leave.title',
  detail: 'home.leavePending',
  selectCount: (state) =>
    selectLeaveRequests(state).filter(({ status, syncError }) => status === 'pending' && !syncError).length
}

const SYNC_QUEUE = {
  screen: 'SyncQueue',
  icon: 'tray-arrow-up',
  title: 'sync.title',
  detail: 'home.queued',
  selectCount: (state) => selectQueueCounts(state).pending + selectQueueCounts(state).failed
}

// The first is the role's main job.
const TILES_BY_ROLE = {
  supervisor: [CLOCK, CALL_OUTS, ENROLMENT, LEAVE, SYNC_QUEUE],
  superintendent: [CALL_OUTS, CLOCK, ENROLMENT, LEAVE, SYNC_QUEUE],
  gate: [VISITOR_SIGN_IN, VISITORS, LEAVE, SYNC_QUEUE],
  employee: [LEAVE, SYNC_QUEUE]
}

export function Tiles ({ role }) {
  return (
    <View style={styles.tiles}>
      {TILES_BY_ROLE[role].map((tile, index) => <Tile key={tile.screen} {...tile} isMain={index === 0} />)}
    </View>
  )
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE }
})

import { clocksCrews, findCallOut, groupBy, HOUR, keepsTunnelClosed, mergeCallOuts } from '@adit/rules'
import { createSelector } from '@reduxjs/toolkit'

import { selectRecords } from '../records'
import { selectSiteTunnels } from '../roster'
import { selectAccount } from '../session/sessionSlice'
import { selectCurrentTime } from '../time'

/** The call-outs of the account's sites, latest first. Merged ones appear as one, with all their `ids`. */
export const selectCallOuts = createSelector(
  [(state) => selectRecords(state, 'call-outs'), selectSiteTunnels, selectAccount],
  (callOuts, tunnels, account) => {
    if (!account || !clocksCrews(account)) return []
    const byTunnel = groupBy(callOuts, (callOut) => callOut.tunnelId)

    return tunnels
      .map((tunnel) => mergeCallOuts(byTunnel.get(tunnel.id) ?? []))
      .flatMap((merged) => merged.filter((callOut) => !callOut.mergedInto).map(({ id }) => findCallOut(merged, id)))
      .sort((a, b) => Date.parse(b.startedAt) - Date.parse(a.startedAt))
  }
)

export const selectCallOut = (state, id) => selectCallOuts(state).find((callOut) => callOut.ids.includes(id))

export const selectOpenCallOut = (state, tunnelId) =>
  selectCallOuts(state).find((callOut) => callOut.tunnelId === tunnelId && callOut.state === 'open')

/** The clear that keeps the tunnel closed, if it is closed. */
export const selectClosingCallOut = (state, tunnelId) =>
  selectCallOuts(state).find((callOut) => callOut.tunnelId === tunnelId && keepsTunnelClosed(callOut))

/** During a call-out, and for the hour after its clear in which an alarm can still stop the blast. */
export const selectIsBlastUnderWay = (state) => selectCallOuts(state).some((callOut) =>
  callOut.state === 'open' ||
  (keepsTunnelClosed(callOut) && selectCurrentTime(state) - Date.parse(callOut.clearedAt) < HOUR))

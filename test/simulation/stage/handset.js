// What people do with a handset, each by the actions that its screen dispatches. All of it is about one tunnel.

import { personIdOf } from '@adit/rules'

import { advanceScan, advanceShowing, codeOnShow, NOTHING_SCANNED, readCode, startShowing } from '../../../src/handOver'
import { confirmPunch, selectOffersSeenOut } from '../../../src/store/punches'
import {
  cancelCallOut, clearTunnel, makeHandOver, markOut, recordSighting, reopenTunnel, selectCallOuts, selectNamedRows,
  selectOpenCallOut, selectRoll, selectSilentHandsets, selectStanding, startCallOut, syncBriefly, takeHandOver,
  undoMarkOut
} from '../../../src/store/roll'
import { readClock } from '../../../src/store/time'
import { signVisitorIn, signVisitorOut } from '../../../src/store/visits'
import { AT_THE_PORTAL } from '../../fakeServer/cannedMine'
import { startPhone } from './phone'

export const NO_FIX = null

const SIGNATURE = '<svg xmlns="http://www.w3.org/2000/svg"><path d="M 0,0 C 30,40 60,0 90,40"/></svg>'

export async function startHandset (stage, particulars) {
  const { tunnelId, siteId } = stage.server.mine
  const phone = await startPhone(stage, particulars)
  const { dispatch, select, world } = phone

  return {
    ...phone,

    clock ({ employeeId }, direction, fix = AT_THE_PORTAL) {
      return dispatch((dispatch) => {
        if (fix) world.sendFix(fix)
        return dispatch(confirmPunch({ employeeId, tunnelId, direction, matchScore: 0.9 }))
      })
    },
    offersSwitchToIn: async (person) => !(await select(selectStanding, tunnelId, personIdOf(person))).list,
    offersSeenOut: (outcome) => select(selectOffersSeenOut, outcome),
    see: (person, direction, reason) => dispatch(recordSighting({ tunnelId, person, direction, reason })),

    startCallOut: () => dispatch(startCallOut(tunnelId)),
    openCallOut: () => select(selectOpenCallOut, tunnelId),
    callOuts: () => select(selectCallOuts),
    roll: (callOut) => select(selectRoll, tunnelId, callOut?.id),
    rows: (callOut) => select((state) => selectNamedRows(state, selectRoll(state, tunnelId, callOut?.id))),
    markOut: (callOut, person) => dispatch(markOut({ callOutId: callOut.id, person, method: 'manual' })),
    undo: (rollEntry) => dispatch(undoMarkOut({ person: rollEntry, rollEntryId: rollEntry.id })),

    openConfirmation: () => dispatch(syncBriefly()),
    silentHandsets: () => select(selectSilentHandsets, tunnelId),

    /** `onCleared` is called at the very moment of the clear, with the handsets that the confirmation named. */
    clear: (callOut, onCleared) => dispatch(async (dispatch, getState) => {
      const shownHandsets = selectSilentHandsets(getState(), tunnelId)
      await dispatch(clearTunnel({ callOutId: callOut.id, shownHandsets }))
      onCleared?.(shownHandsets)
    }),
    cancel: (callOut) => dispatch(cancelCallOut(callOut.id)),
    reopen: () => dispatch(reopenTunnel(tunnelId)),

    /** Reads every code that `other` shows, and answers with the entries in them. */
    async scan (other) {
      const entries = []
      let showing = startShowing(await other.dispatch(makeHandOver(tunnelId)))
      let scan = { scanned: NOTHING_SCANNED }
      do {
        const part = readCode(codeOnShow(showing))
        scan = advanceScan(scan.scanned, part, await dispatch(readClock()))
        await dispatch(takeHandOver(part, scan))
        entries.push(...part.entries)
        showing = advanceShowing(showing, await other.dispatch(makeHandOver(tunnelId)))
      } while (showing.index > 0)
      return entries
    },

    async signVisitorIn (name) {
      const form = { siteId, kind: 'external', name, company: 'Drillco', signatureSvg: SIGNATURE, departure: { hours: 8 } }
      return { name, visitId: (await dispatch(signVisitorIn(form))).id }
    },
    signVisitorOut: ({ visitId }) => dispatch(signVisitorOut(visitId))
  }
}

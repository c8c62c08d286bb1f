import { answersFor, keepsTunnelClosed, SECOND } from '@adit/rules'

import { Failure } from '../../../tools/Failure'
import { saveRecords, selectRecords } from '../../records'
import { selectTunnel } from '../../roster'
import { retryRequested } from '../../runtime'
import { syncOnce } from '../../sync/actions/syncOnce'
import { selectCallOut, selectOpenCallOut } from '../callOuts'
import { selectSilentHandsets, selectUndergroundCount } from '../selectors'

const LAST_SYNC_WAIT_MS = 5 * SECOND

function requireSuperintendent ({ state, account }, tunnelId) {
  if (!answersFor(account, selectTunnel(state, tunnelId))) throw new Failure('notYourTunnel')
}

/** The call-out, if the account may end it and nobody has. */
function requireOpen (save, callOutId) {
  const callOut = selectCallOut(save.state, callOutId)
  if (callOut?.state !== 'open') throw new Failure('callOutEnded')
  requireSuperintendent(save, callOut.tunnelId)
  return callOut
}

// Each merged call-out is ended by name. The server would end only those whose start it can trust.
function end ({ state, change }, callOut, ending) {
  for (const each of selectRecords(state, 'call-outs')) {
    if (callOut.ids.includes(each.id)) change('call-outs', each, ending)
  }
}

/** Answers with the tunnel's open call-out, which is new unless there already was one. */
export const startCallOut = (tunnelId) => saveRecords((save) => {
  requireSuperintendent(save, tunnelId)
  const { state, at, account, make } = save
  return selectOpenCallOut(state, tunnelId) ??
    make('call-outs', { tunnelId, startedAt: at, startedBy: account.id, state: 'open', clearedAt: null, clearedBy: null })
})

/** Syncs, but gives up waiting after 5 s. True if the handset caught up in that time. */
export const syncBriefly = () => async (dispatch) => {
  let timer
  const givingUp = new Promise((resolve) => { timer = setTimeout(resolve, LAST_SYNC_WAIT_MS, false) })
  dispatch(retryRequested())
  return Promise.race([dispatch(syncOnce()), givingUp]).finally(() => clearTimeout(timer))
}

/** Syncs, looks at the roll again, and clears. `shownHandsets` are the silent ones that the confirmation named. */
export const clearTunnel = ({ callOutId, shownHandsets }) => async (dispatch) => {
  await dispatch(syncBriefly())

  return dispatch(saveRecords((save) => {
    const callOut = requireOpen(save, callOutId)
    if (selectUndergroundCount(save.state, callOut.tunnelId) > 0) throw new Failure('rollNotEmpty')

    const isShown = (handset) => shownHandsets.some(({ id }) => id === handset.id)
    if (!selectSilentHandsets(save.state, callOut.tunnelId).every(isShown)) throw new Failure('handsetFellSilent')

    const silentHandsets = shownHandsets.map(({ id, name, lastUserName, lastHeardAt, pending }) =>
      ({ id, name, lastUserName, lastHeardAt, pending }))
    end(save, callOut, { state: 'cleared', clearedAt: save.at, clearedBy: save.account.id, silentHandsets })
  }))
}

export const cancelCallOut = (callOutId) => saveRecords((save) =>
  end(save, requireOpen(save, callOutId), { state: 'cancelled', cancelledAt: save.at, cancelledBy: save.account.id }))

export const reopenTunnel = (tunnelId) => saveRecords((save) => {
  requireSuperintendent(save, tunnelId)
  const clears = selectRecords(save.state, 'call-outs')
    .filter((each) => each.tunnelId === tunnelId && keepsTunnelClosed(each))
  for (const clear of clears) save.change('call-outs', clear, { reopenedAt: save.at, reopenedBy: save.account.id })
})

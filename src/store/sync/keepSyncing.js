import { SECOND } from '@adit/rules'

import { selectIsBlastUnderWay } from '../roll/callOuts'
import { syncOnce } from './actions/syncOnce'

const USUAL_PAUSE_MS = 30 * SECOND
const CALL_OUT_PAUSE_MS = 2 * SECOND

/** Runs a round now, whenever one is asked for, and after each pause. Answers with a function that stops it. */
export function keepSyncing (store) {
  let timer = null
  let isRunning = false
  let isStopped = false
  let servedRequests = null

  const isAskedFor = () => store.getState().runtime.syncRequests !== servedRequests

  async function run () {
    clearTimeout(timer)
    isRunning = true
    servedRequests = store.getState().runtime.syncRequests
    try {
      await store.dispatch(syncOnce())
    } catch (error) {
      // A round that throws must not be the last one.
      console.error(error)
    }
    isRunning = false

    if (isStopped) return
    if (isAskedFor()) run()
    else timer = setTimeout(run, selectIsBlastUnderWay(store.getState()) ? CALL_OUT_PAUSE_MS : USUAL_PAUSE_MS)
  }

  const unsubscribe = store.subscribe(() => {
    if (!isRunning && isAskedFor()) run()
  })
  run()

  return () => {
    isStopped = true
    clearTimeout(timer)
    unsubscribe()
  }
}

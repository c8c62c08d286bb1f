import { selectQueue } from '../../../src/store/records'
import { retryRequested } from '../../../src/store/runtime'
import { selectAccount, signIn, signOut } from '../../../src/store/session'
import { chooseServer, selectServerUrl, syncOnce } from '../../../src/store/sync'
import { AT_THE_PORTAL } from '../../support/smallMine.mjs'
import { createPhone } from './phone'
import { until } from './until'

const WORTH_ANOTHER_TRY = ['notSaved', 'serverNotReachable', 'signInNeedsServer', 'handsetFellSilent']

function falseIfWorthAnotherTry (error) {
  if (!WORTH_ANOTHER_TRY.includes(error.kind)) throw error
  return false
}

async function trySignIn ({ dispatch, getState }, user, password) {
  if (!selectServerUrl(getState())) await dispatch(chooseServer('https://adit.test'))
  if (selectAccount(getState())) await dispatch(signOut())
  await dispatch(signIn({ employeeNumber: user.number, password }))
}

function withSignal (world, work) {
  const { isInFlightMode } = world
  world.isInFlightMode = false
  return work().finally(() => Object.assign(world, { isInFlightMode }))
}

/** A phone in the hands of people who open the app when it has died, sign in when asked, and try again when told to. */
export function createHandset ({ fetch, mine }, options) {
  const phone = createPhone({ fetch, ...options })
  let user = null

  const withSession = (attempt, explain) => until(async () => {
    const store = await phone.open()
    const isSignedIn = () => selectAccount(store.getState())?.id === user.id
    if (!isSignedIn()) {
      await withSignal(phone.world, () => trySignIn(store, user, mine.password)).catch(falseIfWorthAnotherTry)
    }
    if (!isSignedIn() || store !== await phone.open()) return false
    return attempt(store).catch((error) => isSignedIn() && falseIfWorthAnotherTry(error))
  }, explain)

  function handTo (nextUser) {
    user = nextUser
    return withSession(async (store) => store)
  }

  async function trySave (store, action) {
    const { sequence } = store.getState().handset
    phone.world.sendFix(AT_THE_PORTAL)
    try {
      await store.dispatch(action)
      return true
    } catch (error) {
      const reopened = await phone.open()
      if (reopened === store) throw error
      // The app died before it said anything, so its user looks whether the record is there.
      return reopened.getState().handset.sequence > sequence
    }
  }

  /** Resolves once the app has called the deed saved. */
  function perform ({ by, action, facts }) {
    user = by
    return withSession((store) => trySave(store, action), () => `saving "${facts}"`)
  }

  /** Ends the backoff, as returning signal does, until all is sent and the feed is read. It retries no failed post. */
  function catchUp () {
    let queue = []
    return withSession(async ({ dispatch, getState }) => {
      dispatch(retryRequested())
      const hasAll = await dispatch(syncOnce())
      queue = selectQueue(getState())
      return hasAll && queue.length === 0
    }, () => `an empty queue, which has ${queue.length} posts: ${JSON.stringify(queue[0])}`)
  }

  return {
    ...phone,
    handTo,
    perform,
    catchUp,
    async performAll (deeds) {
      for (const deed of deeds) await perform(deed)
    },
    select: async (selector, ...args) => selector((await phone.open()).getState(), ...args)
  }
}

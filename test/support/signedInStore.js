import { openStore } from '../../src/store'
import { signIn } from '../../src/store/session'
import { chooseServer, syncOnce } from '../../src/store/sync'

/** The app's real store on a new device, taken through Server setup, Sign-in and a first sync. No timer runs. */
export async function signedInStore (device, { employeeNumber, password }) {
  const store = await openStore(device)
  await store.dispatch(chooseServer('https://adit.test'))
  await store.dispatch(signIn({ employeeNumber, password }))
  await store.dispatch(syncOnce())
  await store.dispatch((dispatch, getState, { disk }) => disk.flush())
  return store
}

import { combineSlices, configureStore } from '@reduxjs/toolkit'
import pLimit from 'p-limit'
import { persistReducer, persistStore } from 'redux-persist'

import { Failure } from '../tools/Failure'
import { handsetSlice, nameNewHandset } from './handset'
import { locationSlice } from './location'
import { migrate, STORAGE_VERSION } from './migrations'
import { preferencesSlice } from './preferences'
import { recordsSlice } from './records'
import { runtimeSlice } from './runtime'
import { resumeSession, sessionSlice } from './session'
import { readStored } from './storage/readStored'
import { createStorageEngine } from './storage/storageEngine'
import { openVault } from './storage/vault'
import { syncSlice, unreadableEntriesCounted } from './sync'
import { clockSlice, timeSlice } from './time'

const SMALL_SLICES = [handsetSlice, sessionSlice, syncSlice, clockSlice, preferencesSlice]
const STORED_SLICES = [...SMALL_SLICES, recordsSlice]
const PASSING_SLICES = [runtimeSlice, timeSlice, locationSlice]

const persisted = (engine) => persistReducer({
  key: 'adit',
  storage: engine,
  version: STORAGE_VERSION,
  whitelist: STORED_SLICES.map((slice) => slice.name),
  serialize: false,
  deserialize: false,
  timeout: 0
}, combineSlices(...STORED_SLICES, ...PASSING_SLICES))

function withEveryField (state) {
  const slices = SMALL_SLICES.map((slice) => [slice.name, { ...slice.getInitialState(), ...state[slice.name] }])
  return { ...state, ...Object.fromEntries(slices) }
}

/**
 * Reads and migrates what is stored, and only then makes the store. If either step fails, this rejects and nothing is
 * written. Left to do them itself, redux-persist would go on with an empty state and write that over the queue.
 */
export async function openStore (device) {
  const { state: onDisk, unreadableCount } = await readStored(device)
  const startingState = withEveryField(await migrate(onDisk))
  const engine = createStorageEngine(device.storage, { onDisk, startingState })

  let persistor
  const disk = {
    inTurn: pLimit(1),

    /** Resolves once the present state is on disk. */
    flush () {
      persistor.flush()
      return engine.catchUp().catch(() => { throw new Failure('notSaved') })
    },

    /** For what should go on with a full disk. The next write that succeeds carries it. */
    tryFlush: () => disk.flush().catch(() => {})
  }

  const extraArgument = { device, disk, vault: await openVault(device.keychain), syncInTurn: pLimit(1) }
  const store = configureStore({
    reducer: persisted(engine),
    // Both checks walk the whole state after each action, and it holds tens of thousands of records.
    middleware: (defaults) => defaults({ thunk: { extraArgument }, immutableCheck: false, serializableCheck: false }),
    devTools: false
  })
  await new Promise((resolve) => { persistor = persistStore(store, null, resolve) })

  store.dispatch(unreadableEntriesCounted(unreadableCount))
  store.dispatch(nameNewHandset())
  await store.dispatch(resumeSession())
  return store
}

import { createAsyncStorage } from '@react-native-async-storage/async-storage'

import { createBatchedStorage } from '../tools/batchedStorage'

// A named storage is SQLite on both platforms, with a transaction for each call. The default one is files on iOS.
export const storage = createBatchedStorage(createAsyncStorage('adit'))

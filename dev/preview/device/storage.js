const STORE = 'entries'

const databasesOf = (handsetName) => ({ storage: `${handsetName} storage`, keychain: `${handsetName} keychain` })

const resultOf = (request) => new Promise((resolve, reject) => {
  request.onsuccess = () => resolve(request.result)
  request.onerror = () => reject(request.error)
})

/** Each call is one IndexedDB transaction, and answers once all of it is stored. */
function openEntries (database) {
  const openRequest = indexedDB.open(database)
  openRequest.onupgradeneeded = () => openRequest.result.createObjectStore(STORE)
  const opening = resultOf(openRequest)

  async function transact (mode, makeRequests) {
    const transaction = (await opening).transaction(STORE, mode)
    const requests = makeRequests(transaction.objectStore(STORE))
    return new Promise((resolve, reject) => {
      transaction.oncomplete = () => resolve(requests.map((request) => request.result))
      transaction.onabort = () => reject(transaction.error)
    })
  }

  return {
    async readAll () {
      const [keys, values] = await transact('readonly', (store) => [store.getAllKeys(), store.getAll()])
      return Object.fromEntries(keys.map((key, index) => [key, values[index]]))
    },

    async write (entries) {
      await transact('readwrite', (store) => Object.entries(entries).map(([key, value]) => store.put(value, key)))
    },

    async remove (keys) {
      await transact('readwrite', (store) => keys.map((key) => store.delete(key)))
    }
  }
}

export const createStorage = (handsetName) => openEntries(databasesOf(handsetName).storage)

export function createKeychain (handsetName) {
  const entries = openEntries(databasesOf(handsetName).keychain)
  return {
    read: async () => (await entries.readAll()).secret ?? null,
    write: (secret) => entries.write({ secret })
  }
}

/** Waits for as long as the app that uses them is running. */
export const eraseStorageAndKeychain = (handsetName) =>
  Promise.all(Object.values(databasesOf(handsetName)).map((database) => resultOf(indexedDB.deleteDatabase(database))))

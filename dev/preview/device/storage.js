const STORE = 'entries'

const openDatabase = (name) => new Promise((resolve, reject) => {
  const request = indexedDB.open(name)
  request.onupgradeneeded = () => request.result.createObjectStore(STORE)
  request.onsuccess = () => resolve(request.result)
  request.onerror = () => reject(request.error)
})

/** Each call is one IndexedDB transaction, and answers once all of it is stored. */
export function createStorage (name) {
  const opening = openDatabase(name)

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

export function createKeychain (name) {
  const storage = createStorage(name)
  return {
    read: async () => (await storage.readAll()).secret ?? null,
    write: (secret) => storage.write({ secret })
  }
}

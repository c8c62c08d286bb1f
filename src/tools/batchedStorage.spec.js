import { createBatchedStorage } from './batchedStorage'

// AsyncStorage as it is on Android 8 to 11: each call is one transaction of at most 999 keys, and text is UTF-8.
function oldAndroidDatabase () {
  const rows = new Map()
  const database = { rows, changesLeft: Infinity }

  const bind = keys => {
    if (keys.length > 999) throw new Error('too many SQL variables')
    return keys
  }
  const change = (keys, changeRow) => {
    if (database.changesLeft-- <= 0) throw new Error('database or disk is full')
    bind(keys).forEach(changeRow)
  }
  const read = key => {
    if (rows.get(key)?.length > 2_000_000) throw new Error('Row too big to fit into CursorWindow')
    return rows.get(key)?.toString() ?? null
  }

  return Object.assign(database, {
    getAllKeys: async () => [...rows.keys()],
    getItem: async key => read(key),
    getMany: async keys => Object.fromEntries(bind(keys).map(key => [key, read(key)])),
    setMany: async entries => change(Object.keys(entries), key => rows.set(key, Buffer.from(entries[key]))),
    removeMany: async keys => change(keys, key => rows.delete(key))
  })
}

const employees = (count, value) => Object.fromEntries(Array.from({ length: count }, (_, n) => [`employee/${n}`, value]))

describe('batched storage', () => {
  let database, storage

  beforeEach(() => {
    database = oldAndroidDatabase()
    storage = createBatchedStorage(database)
  })

  async function writeUntilDiskIsFull (entries, changes) {
    database.changesLeft = changes
    const wasSaved = await storage.write(entries).then(() => true, () => false)
    database.changesLeft = Infinity
    storage = createBatchedStorage(database)
    return wasSaved
  }

  it.each([1, 999, 1000, 50_000])('reads back a write of %i entries', async count => {
    await storage.write(employees(count, '{"name":"Inés"}'))

    expect(await storage.readAll()).toEqual(employees(count, '{"name":"Inés"}'))
  })

  it('keeps no second copy of a long write', async () => {
    await storage.write(employees(2500, 'new'))

    expect(database.rows.size).toBe(2500)
  })

  it('keeps every character of a write of several megabytes', async () => {
    const entries = employees(2000, `${'👷'.repeat(500)}矿`)

    await storage.write(entries)

    expect(await storage.readAll()).toEqual(entries)
  })

  it('removes more keys than one call can take', async () => {
    await storage.write({ ...employees(2500, 'old'), punch: 'pending' })

    await storage.remove(Object.keys(employees(2500)))

    expect(await storage.readAll()).toEqual({ punch: 'pending' })
  })

  it('reports a long write that could not begin, and keeps none of it', async () => {
    await storage.write(employees(2500, 'old'))

    expect(await writeUntilDiskIsFull(employees(2500, 'new'), 0)).toBe(false)
    expect(await storage.readAll()).toEqual(employees(2500, 'old'))
  })

  it.each([1, 2, 3, 4])('has all of a long write that was cut short after %i of its 5 steps', async changes => {
    await storage.write(employees(2500, 'old'))

    expect(await writeUntilDiskIsFull(employees(2500, 'new'), changes)).toBe(true)
    expect(await storage.readAll()).toEqual(employees(2500, 'new'))
  })

  it('can be read while the disk is still full', async () => {
    await writeUntilDiskIsFull(employees(2500, 'new'), 2)
    database.changesLeft = 0

    expect(await storage.readAll()).toEqual(employees(2500, 'new'))
  })

  it('does not let a write that was cut short undo a later one', async () => {
    await writeUntilDiskIsFull(employees(2500, 'new'), 1)

    await storage.write({ 'employee/7': 'newest' })

    expect((await storage.readAll())['employee/7']).toBe('newest')
  })

  it('does not let a write that was cut short bring back a removed key', async () => {
    await writeUntilDiskIsFull(employees(2500, 'new'), 1)

    await storage.remove(['employee/7'])

    expect((await storage.readAll())['employee/7']).toBeUndefined()
  })

  it('applies overlapping writes in the order that they were made', async () => {
    await Promise.all([storage.write(employees(2500, 'new')), storage.write({ 'employee/2400': 'newest' })])

    expect((await storage.readAll())['employee/2400']).toBe('newest')
  })
})

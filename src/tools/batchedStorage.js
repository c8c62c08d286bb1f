import pLimit from 'p-limit'

// AsyncStorage puts every key of a call into one SQL statement, in `setMany` too, and up to Android 11 SQLite refuses
// a statement with more values than this.
const MAX_KEYS_PER_CALL = 999

// A longer write is first stored whole as a journal, in one call, and then copied to its keys a batch at a time.
// Until the journal is gone it is what counts, so the write is all or nothing wherever the app is killed.
const JOURNAL_KEY = '~journal'
// At three bytes a character this stays under the 2 MB that Android can read back from one entry.
const JOURNAL_PART_LENGTH = 300_000

function slices (sequence, length) {
  const count = Math.ceil(sequence.length / length)
  return Array.from({ length: count }, (_, index) => sequence.slice(index * length, (index + 1) * length))
}

function journalOf (entries) {
  // Half of an emoji would not survive being stored at the end of a part.
  const text = JSON.stringify(entries).replace(/[\ud800-\udfff]/g, half => `\\u${half.charCodeAt(0).toString(16)}`)
  const parts = slices(text, JOURNAL_PART_LENGTH).map((part, index) => [`${JOURNAL_KEY}/${index}`, part])
  return { ...Object.fromEntries(parts), [JOURNAL_KEY]: JSON.stringify(parts.map(([key]) => key)) }
}

/** The device's storage over an AsyncStorage database, for any number of keys. */
export function createBatchedStorage (database) {
  const inTurn = pLimit(1)

  async function readJournal () {
    const listing = await database.getItem(JOURNAL_KEY)
    if (listing === null) return null

    const partKeys = JSON.parse(listing)
    const parts = await database.getMany(partKeys)
    return { partKeys, entries: JSON.parse(partKeys.map(key => parts[key]).join('')) }
  }

  async function finishJournal () {
    const journal = await readJournal()
    if (!journal) return

    for (const batch of slices(Object.entries(journal.entries), MAX_KEYS_PER_CALL)) {
      await database.setMany(Object.fromEntries(batch))
    }
    await database.removeMany([JOURNAL_KEY, ...journal.partKeys])
  }

  async function readAll () {
    const keys = (await database.getAllKeys()).filter(key => !key.startsWith(JOURNAL_KEY))
    const batches = await Promise.all(slices(keys, MAX_KEYS_PER_CALL).map(batch => database.getMany(batch)))
    const journal = await readJournal()
    return Object.assign({}, ...batches, journal?.entries)
  }

  async function write (entries) {
    await finishJournal()
    if (Object.keys(entries).length <= MAX_KEYS_PER_CALL) return database.setMany(entries)

    await database.setMany(journalOf(entries))
    // The write has happened by now. If copying fails, the next change tries again and reports it.
    await finishJournal().catch(() => {})
  }

  async function remove (keys) {
    await finishJournal()
    for (const batch of slices(keys, MAX_KEYS_PER_CALL)) await database.removeMany(batch)
  }

  return {
    readAll: () => inTurn(readAll),
    write: entries => inTurn(write, entries),
    remove: keys => inTurn(remove, keys)
  }
}

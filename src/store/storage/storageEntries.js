// How the state is laid out in storage: one entry for each small slice, and one for each record.

import { changeEntries, NO_SHARDS, shardKeyOf } from '../records/shards'

// Storage can write many entries at once, or remove many, but not both. So a removal is first written, as this.
export const REMOVED = 'null'

const isObject = (value) => typeof value === 'object' && value !== null && !Array.isArray(value)

function addChangedRecords (changed, before = {}, after = {}) {
  for (const route of new Set([...Object.keys(before), ...Object.keys(after)])) {
    const shardsBefore = before[route] ?? NO_SHARDS
    const shardsAfter = after[route] ?? NO_SHARDS
    if (shardsBefore === shardsAfter) continue

    shardsAfter.forEach((shard, index) => {
      const old = shardsBefore[index]
      if (shard === old) return
      for (const id in shard) if (shard[id] !== old[id]) changed[`record/${route}/${id}`] = JSON.stringify(shard[id])
      for (const id in old) if (!shard[id]) changed[`record/${route}/${id}`] = REMOVED
    })
  }
}

/** What must be written to bring storage from one state to another, as { key: text }. */
export function changedEntries (before, { records, ...slices }) {
  const changed = {}
  for (const name in slices) if (slices[name] !== before[name]) changed[`slice/${name}`] = JSON.stringify(slices[name])
  addChangedRecords(changed, before.records, records)
  return changed
}

function readRecordEntry (route, id, entry) {
  const copies = [entry.stored, ...(entry.posts ?? []).map((post) => post.record)].filter((copy) => copy !== undefined)
  const isWhole = (copy) => copy.id === id && typeof shardKeyOf(route, copy) === 'string'
  if (copies.length === 0 || !copies.every(isWhole)) throw new Error('Not the record that its key names')
  return { route, record: copies[0], entry }
}

/** The state that `entries` hold, and the keys of those that could not be read. */
export function stateFromEntries (entries) {
  const state = {}
  const recordItems = []
  const unreadableKeys = []

  for (const key in entries) {
    const [kind, name, id] = key.split('/')
    if (entries[key] === REMOVED || (kind !== 'slice' && kind !== 'record')) continue
    try {
      const value = JSON.parse(entries[key])
      if (!isObject(value)) throw new Error('Not an object')
      if (kind === 'slice') state[name] = value
      else recordItems.push(readRecordEntry(name, id, value))
    } catch {
      unreadableKeys.push(key)
    }
  }

  state.records = Object.freeze(changeEntries({}, recordItems, (held, { entry }) => entry))
  return { state, unreadableKeys }
}

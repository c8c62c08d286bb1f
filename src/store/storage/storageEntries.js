// How the state is laid out in storage: one entry for each small slice, and one for each record. Whatever the server
// could not send again has a second, spare entry.

import { POST_STATES, unsentPosts } from '../records/entries'
import { changeEntries, NO_SHARDS, shardKeyOf } from '../records/shards'

// Storage can write many entries at once, or remove many, but not both. So a removal is first written, as this.
export const REMOVED = 'null'

const spareOf = (key) => `spare/${key}`

const isObject = (value) => typeof value === 'object' && value !== null && !Array.isArray(value)

const hasSpare = (entry) => entry && unsentPosts(entry).length > 0

function addRecord (changed, key, old, entry) {
  changed[key] = entry ? JSON.stringify(entry) : REMOVED
  if (hasSpare(entry)) changed[spareOf(key)] = changed[key]
  else if (hasSpare(old)) changed[spareOf(key)] = REMOVED
}

function addChangedRecords (changed, before = {}, after = {}) {
  for (const route of new Set([...Object.keys(before), ...Object.keys(after)])) {
    const shardsBefore = before[route] ?? NO_SHARDS
    const shardsAfter = after[route] ?? NO_SHARDS
    if (shardsBefore === shardsAfter) continue

    shardsAfter.forEach((shard, index) => {
      const old = shardsBefore[index]
      if (shard === old) return
      const add = (id) => addRecord(changed, `record/${route}/${id}`, old[id], shard[id])
      for (const id in shard) if (shard[id] !== old[id]) add(id)
      for (const id in old) if (!shard[id]) add(id)
    })
  }
}

/** What must be written to bring storage from one state to another, as { key: text }. */
export function changedEntries (before, { records, ...slices }) {
  const changed = {}
  for (const name in slices) {
    const key = `slice/${name}`
    if (slices[name] !== before[name]) changed[key] = changed[spareOf(key)] = JSON.stringify(slices[name])
  }
  addChangedRecords(changed, before.records, records)
  return changed
}

const copiesIn = ({ stored, posts = [] }) => [...stored ? [stored] : [], ...posts.map((post) => post.record)]

function isWholeRecord (entry, route, id) {
  const isWholeCopy = (copy) => copy.id === id && typeof shardKeyOf(route, copy) === 'string'
  const isWholePost = (post) => Number.isInteger(post.sequence) && POST_STATES.includes(post.state)
  const copies = copiesIn(entry)
  return copies.length > 0 && copies.every(isWholeCopy) && (entry.posts ?? []).every(isWholePost)
}

function readOrNull (text, [kind, name, id]) {
  try {
    const value = JSON.parse(text)
    return isObject(value) && (kind === 'slice' || isWholeRecord(value, name, id)) ? value : null
  } catch {
    return null
  }
}

/** The state that `entries` hold. `repairs` has, for each that could not be read, the text to put in its place. */
export function stateFromEntries (entries) {
  const state = {}
  const recordItems = []
  const repairs = {}

  for (const key in entries) {
    const path = key.split('/')
    const [kind, name] = path
    if (entries[key] === REMOVED || (kind !== 'slice' && kind !== 'record')) continue

    let value = readOrNull(entries[key], path)
    if (!value) {
      value = readOrNull(entries[spareOf(key)], path)
      repairs[key] = value ? entries[spareOf(key)] : REMOVED
    }
    if (value && kind === 'slice') state[name] = value
    else if (value) recordItems.push({ route: name, record: copiesIn(value)[0], entry: value })
  }

  state.records = Object.freeze(changeEntries({}, recordItems, (held, { entry }) => entry))
  return { state, repairs }
}

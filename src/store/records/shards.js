// Each route's entries are spread over a fixed number of shards. A save then copies, compares and recomputes one
// small shard, however many records the handset holds.

import { HANDED_OVER, MOVEMENT_ROUTES, personIdOf } from '@adit/rules'

const SHARD_COUNT = 128

export const ROLL_ROUTES = [...MOVEMENT_ROUTES, HANDED_OVER]

export const NO_SHARDS = new Array(SHARD_COUNT).fill({})

export function shardIndexOf (key) {
  let hash = 0
  for (let index = Math.max(0, key.length - 4); index < key.length; index++) hash = hash * 31 + key.charCodeAt(index)
  return hash % SHARD_COUNT
}

/** All that the roll knows of one person, their visit included, falls in the same shard of each route. */
export const shardKeyOf = (route, record) => ROLL_ROUTES.includes(route) ? personIdOf(record) : record.id

/** Replaces the entry of each item, a { route, record }, with `change(entry, item)`. Undefined removes it. */
export function changeEntries (records, items, change) {
  let next = records

  for (const item of items) {
    const { route, record } = item
    const index = shardIndexOf(shardKeyOf(route, record))
    const original = records[route] ?? NO_SHARDS
    const held = next[route]?.[index][record.id]
    const entry = change(held, item)
    if (entry === held) continue

    if (next === records) next = { ...records }
    if (next[route] === records[route]) next[route] = [...original]
    if (next[route][index] === original[index]) next[route][index] = { ...original[index] }

    if (entry) next[route][index][record.id] = entry
    else delete next[route][index][record.id]
  }
  return next
}

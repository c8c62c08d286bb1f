import { mayBeAnEntry, personIdOf } from '@adit/rules'
import { weakMapMemoize } from '@reduxjs/toolkit'

import { recordOf } from './entries'
import { NO_SHARDS, shardIndexOf } from './shards'

export const selectShards = (state, route) => state.records[route] ?? NO_SHARDS

export const recordsInShard = weakMapMemoize((shard, route) =>
  Object.values(shard).map((entry) => recordOf(route, entry)).filter(Boolean))

const recordsInShards = weakMapMemoize((shards, route) => shards.flatMap((shard) => recordsInShard(shard, route)))

/** Every record of a route, in no order. The list is the same object until one of them changes. */
export const selectRecords = (state, route) => recordsInShards(selectShards(state, route), route)

/** Every record of some routes, as { route, record }. */
export const selectItems = (state, routes) =>
  routes.flatMap((route) => selectRecords(state, route).map((record) => ({ route, record })))

/** Not for punches, sightings or roll entries, which are found by their person. */
export function selectRecord (state, route, id) {
  const entry = id && selectShards(state, route)[shardIndexOf(id)][id]
  return entry ? recordOf(route, entry) : undefined
}

export const selectRecordsOfPerson = (state, route, personId) =>
  recordsInShard(selectShards(state, route)[shardIndexOf(personId)], route)
    .filter((record) => personIdOf(record) === personId)

const postsInShard = weakMapMemoize((shard) => Object.values(shard).flatMap((entry) => entry.posts ?? []))

/** Every post that the handset holds, as { route, sequence, record, state, error }, oldest first. */
const postsIn = weakMapMemoize((records) => Object.entries(records)
  .flatMap(([route, shards]) => shards.flatMap((shard) => postsInShard(shard)).map((post) => ({ route, ...post })))
  .sort((a, b) => a.sequence - b.sequence))

export const selectPosts = (state, postState) => postsIn(state.records).filter((post) => post.state === postState)

const queueIn = weakMapMemoize((records) => postsIn(records).filter((post) => post.state !== 'sent'))

/** The posts that are pending or have failed, oldest first. */
export const selectQueue = (state) => queueIn(state.records)

function addUp (tallies) {
  const sum = { pending: 0, failed: 0, entries: 0 }
  tallies.forEach(({ pending, failed, entries }) => {
    sum.pending += pending
    sum.failed += failed
    sum.entries += entries
  })
  return sum
}

const tallyShard = weakMapMemoize((shard, route) => {
  const unsent = postsInShard(shard).filter((post) => post.state !== 'sent')
  const failed = unsent.filter((post) => post.state === 'failed').length
  const entries = unsent.filter((post) => mayBeAnEntry(route, post.record)).length
  return { pending: unsent.length - failed, failed, entries }
})
const tallyRoute = weakMapMemoize((shards, route) => addUp(shards.map((shard) => tallyShard(shard, route))))
const tallyAll = weakMapMemoize((records) =>
  addUp(Object.entries(records).map(([route, shards]) => tallyRoute(shards, route))))

/** How many posts are `pending` and `failed`, and how many of both may be `entries` on a roll. */
export const selectQueueCounts = (state) => tallyAll(state.records)

export const selectLastSequence = (state) => postsIn(state.records).at(-1)?.sequence ?? 0

/** The server refused the record itself, not a later change, so it exists on this handset alone. */
export const wasNeverFiled = (record) => Boolean(record.syncError) && !record.receivedAt

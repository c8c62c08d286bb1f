// An entry is all that the handset knows of one record:
//
//   stored   the server's copy, once there is one
//   posts    each copy that this handset made, as { sequence, record, state, error, sentAt }
//
// A post is 'pending', then 'sent' or 'failed'. A sent post is kept in case the server is restored from a backup.
// It may outlast the server's copy here, and the entry then shows no record.

import { applyPost, mayBeAnEntry } from '@adit/rules'
import { weakMapMemoize } from '@reduxjs/toolkit'

export const POST_STATES = ['pending', 'sent', 'failed']

export const unsentPosts = (entry) => entry.posts?.filter((post) => post.state !== 'sent') ?? []

const withOwnActs = weakMapMemoize((entry, route) => {
  const unsent = unsentPosts(entry)
  if (!entry.stored && unsent.length === 0) return undefined
  const failed = unsent.find((post) => post.state === 'failed')

  // The server's word beats an act that it refused, except that no refusal takes a name off this handset's roll.
  const record = unsent
    .filter((post) => post.state === 'pending' || !entry.stored || mayBeAnEntry(route, post.record))
    .reduce((held, post) => applyPost(route, held, post.record).record, entry.stored ?? entry.posts[0].record)

  if (failed) return { ...record, syncState: 'failed', syncError: failed.error }
  return { ...record, syncState: unsent.length > 0 ? 'pending' : 'synced' }
})

/** The record as screens and rules see it. One that this handset made or changed has a `syncState`. */
export const recordOf = (route, entry) => entry.posts ? withOwnActs(entry, route) : entry.stored

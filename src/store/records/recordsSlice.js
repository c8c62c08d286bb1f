import { HANDED_OVER, mayBeAnEntry } from '@adit/rules'
import { createSlice, original } from '@reduxjs/toolkit'

import { serverChosen } from '../sync/syncSlice'
import { unsentPosts } from './entries'
import { changeEntries } from './shards'

// These reducers copy by hand and return frozen state, which Immer leaves alone. Its drafts would walk every record.
const change = (state, items, changeEntry) => Object.freeze(changeEntries(original(state), items, changeEntry))

const changePost = (entry, sequence, changes) => entry && {
  ...entry,
  posts: entry.posts.map((post) => post.sequence === sequence ? { ...post, ...changes } : post)
}

/** A scanned entry stands in for a record only until the record itself arrives. */
const scannedCopiesOf = (items) => items
  .filter(({ route, record }) => mayBeAnEntry(route, record))
  .map(({ record }) => ({ route: HANDED_OVER, record, isReplaced: true }))

/** What the server has not taken stays whole. Sent posts stay out of sight, except that a face is erased at once. */
function leftWhenDropped (entry, { route }) {
  if (!entry?.posts) return undefined
  if (unsentPosts(entry).length > 0) return entry
  return route === 'face-templates' ? undefined : { posts: entry.posts }
}

/** Every payload is a list of { route, record }. Those about posts also have the post's `sequence`. */
export const recordsSlice = createSlice({
  name: 'records',
  initialState: {},

  reducers: {
    recordsReceived: (state, { payload }) => change(state, [...payload, ...scannedCopiesOf(payload)],
      (entry, { record, isReplaced }) => isReplaced ? undefined : { ...entry, stored: record }),

    recordsDropped: (state, { payload }) => change(state, payload, leftWhenDropped),

    postsQueued: (state, { payload }) => change(state, payload, (entry, { sequence, record }) =>
      ({ ...entry, posts: [...entry?.posts ?? [], { sequence, record, state: 'pending' }] })),

    postsAnswered: (state, { payload }) => change(state, payload, (entry, { sequence, stored, sentAt, error }) => stored
      ? changePost(entry && { ...entry, stored }, sequence, { state: 'sent', sentAt })
      : changePost(entry, sequence, { state: 'failed', error })),

    postsRequeued: (state, { payload }) => change(state, payload,
      (entry, { sequence }) => changePost(entry, sequence, { state: 'pending', error: undefined })),

    postsDoubted: (state, { payload }) => change(state, payload,
      (entry, { sequence, record }) => changePost(entry, sequence, { record: { ...record, timeInDoubt: true } })),

    postsDiscarded: (state, { payload }) => change(state, payload, (entry, { sequence }) => {
      const posts = entry?.posts?.filter((post) => post.sequence !== sequence) ?? []
      if (posts.length > 0) return { ...entry, posts }
      return entry?.stored && { stored: entry.stored }
    })
  },

  extraReducers: (builder) => builder.addCase(serverChosen, (state, { payload }) => payload.isAnotherServer ? {} : state)
})

export const {
  recordsReceived, recordsDropped, postsQueued, postsAnswered, postsRequeued, postsDoubted, postsDiscarded
} = recordsSlice.actions

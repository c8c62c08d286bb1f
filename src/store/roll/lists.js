// The roll as the screens list it.

import { HANDED_OVER, keepsTunnelClosed, personIdOf } from '@adit/rules'
import { createSelector, weakMapMemoize } from '@reduxjs/toolkit'

import { sortByName } from '../../tools/sortByName'
import { selectShards } from '../records'
import { selectPerson, selectRoll } from './selectors'

export const LISTS = ['inside', 'unaccounted', 'confirmedOut']

/** A roll follows its tunnel until the call-out is cancelled or the tunnel is reopened. */
export const hasLiveRoll = (callOut) => callOut.state === 'open' || keepsTunnelClosed(callOut)

const NAMING_ROUTES = ['employees', 'crews', 'visits', 'sightings', HANDED_OVER]

/** The part of the state that names come from. It stays the same object while the clock ticks and punches arrive. */
const selectNamingState = createSelector(
  NAMING_ROUTES.map((route) => (state) => selectShards(state, route)),
  (...shards) => ({ records: Object.fromEntries(NAMING_ROUTES.map((route, index) => [route, shards[index]])) })
)

const rowsOf = (roll, list) => roll[list].map((row) => ({ ...row, list, personId: personIdOf(row) }))

const namedRowsOf = weakMapMemoize((state, roll) => LISTS.flatMap((list) =>
  sortByName(rowsOf(roll, list).map((row) => ({ ...row, ...selectPerson(state, row) })), ({ name }) => name ?? '')))

/** A roll's rows, list after list and in name order. Each has its `list`, its `personId` and what selectPerson knows. */
export const selectNamedRows = (state, roll) => namedRowsOf(selectNamingState(state), roll)

/** The named rows of everyone who is Inside or Unaccounted. */
export const selectUndergroundRows = (state, tunnelId) => selectNamedRows(state, selectRoll(state, tunnelId))

const exitsByPerson = weakMapMemoize((roll) => new Map(roll.confirmedOut.map((row) => [personIdOf(row), row])))

/** A person's row under Confirmed out, if they are there. */
export const selectConfirmedOutRow = (state, { tunnelId, callOutId, personId }) =>
  exitsByPerson(selectRoll(state, tunnelId, callOutId)).get(personId)

/** The id of the roll entry that puts a person under Confirmed out. Any other way of coming out has none to undo. */
export function selectMarkOutId (state, whose) {
  const row = selectConfirmedOutRow(state, whose)
  return ['markedOutByFace', 'markedOutByTap'].includes(row?.reason) ? row.recordId : undefined
}

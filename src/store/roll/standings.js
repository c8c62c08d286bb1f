import { standingsIn } from '@adit/rules'
import { weakMapMemoize } from '@reduxjs/toolkit'

import { recordsInShard, selectShards } from '../records'
import { NO_SHARDS, ROLL_ROUTES, shardIndexOf } from '../records/shards'

const ROUTES = [...ROLL_ROUTES, 'visits']

const NEVER_SEEN = { list: null, openEntries: [], entries: [], exits: [] }

const selectShardsOfEachRoute = (state) => ROUTES.map((route) => selectShards(state, route))

// A person's records share a shard, so a new record sends only that shard's few people through the rule again.
const standingsInShard = weakMapMemoize((tunnelId, ...shardOfEachRoute) => standingsIn(tunnelId,
  ROUTES.flatMap((route, index) => recordsInShard(shardOfEachRoute[index], route).map((record) => ({ route, record })))))

const standingsAt = (tunnelId, shardsOfEachRoute, index) =>
  standingsInShard(tunnelId, ...shardsOfEachRoute.map((shards) => shards[index]))

const standingsInTunnel = weakMapMemoize((tunnelId, ...shardsOfEachRoute) =>
  NO_SHARDS.flatMap((_, index) => standingsAt(tunnelId, shardsOfEachRoute, index)))

export const selectStandings = (state, tunnelId) => standingsInTunnel(tunnelId, ...selectShardsOfEachRoute(state))

/** One person's standing in one tunnel. Its `list` is 'inside', 'unaccounted' or null. */
export const selectStanding = (state, tunnelId, personId) =>
  standingsAt(tunnelId, selectShardsOfEachRoute(state), shardIndexOf(personId))
    .find((standing) => standing.personId === personId) ?? NEVER_SEEN

/** What an exit made now lists in `closes`. */
export const selectOpenEntryIds = (state, tunnelId, personId) =>
  selectStanding(state, tunnelId, personId).openEntries.map(({ id }) => id)

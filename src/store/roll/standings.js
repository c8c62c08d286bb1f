import { groupBy, standingsIn } from '@adit/rules'
import { weakMapMemoize } from '@reduxjs/toolkit'

import { recordsInShard, selectShards } from '../records'
import { NO_SHARDS, ROLL_ROUTES, shardIndexOf } from '../records/shards'

const ROUTES = [...ROLL_ROUTES, 'visits']

const NEVER_SEEN = { list: null, openEntries: [], entries: [], exits: [] }

const selectShardsOfEachRoute = (state) => ROUTES.map((route) => selectShards(state, route))

// A person's records share a shard, so a new record sends only that shard's few people through the rule again.
const standingsByTunnel = weakMapMemoize((...shardOfEachRoute) => {
  const itemsAt = (route) =>
    recordsInShard(shardOfEachRoute[ROUTES.indexOf(route)], route).map((record) => ({ route, record }))
  const visits = itemsAt('visits')
  const itemsByTunnel = groupBy(ROLL_ROUTES.flatMap(itemsAt), ({ record }) => record.tunnelId)
  return new Map([...itemsByTunnel].map(([tunnelId, items]) => [tunnelId, standingsIn(tunnelId, items.concat(visits))]))
})

const standingsAt = (shardsOfEachRoute, index) => standingsByTunnel(...shardsOfEachRoute.map((shards) => shards[index]))

const standingsOfEachShard = weakMapMemoize((...shardsOfEachRoute) =>
  NO_SHARDS.map((_, index) => standingsAt(shardsOfEachRoute, index)))

// With no JIT, concat is many times quicker than flatMap.
const standingsInTunnel = weakMapMemoize((ofEachShard, tunnelId) =>
  [].concat(...ofEachShard.map((byTunnel) => byTunnel.get(tunnelId) ?? [])))

export const selectStandings = (state, tunnelId) =>
  standingsInTunnel(standingsOfEachShard(...selectShardsOfEachRoute(state)), tunnelId)

/** One person's standing in one tunnel. Its `list` is 'inside', 'unaccounted' or null. */
export const selectStanding = (state, tunnelId, personId) =>
  standingsAt(selectShardsOfEachRoute(state), shardIndexOf(personId)).get(tunnelId)
    ?.find((standing) => standing.personId === personId) ?? NEVER_SEEN

/** What an exit made now lists in `closes`. */
export const selectOpenEntryIds = (state, tunnelId, personId) =>
  selectStanding(state, tunnelId, personId).openEntries.map(({ id }) => id)

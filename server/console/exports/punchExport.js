import { groupBy } from '@adit/rules'

import { doubtsAbout } from '../../timesheets/clockings.js'
import { readPunches } from '../../timesheets/readRecords.js'
import { bearsOn, peopleInBatches } from '../../timesheets/readTimesheets.js'
import { wallClock } from '../../timesheets/wallClock.js'
import { CORRECTIONS, DIRECTIONS, GEO_STATUSES, problemsInWords, SOURCES } from '../../timesheets/words.js'
import { asText } from './csv.js'
import { personColumns, yesOrNo } from './personColumns.js'

const NO_MARGIN = 0

async function * punches (db, scope) {
  for await (const people of peopleInBatches(db, scope)) {
    const isWanted = bearsOn(scope, people.map(({ id }) => id), NO_MARGIN)
    const punchesOf = groupBy(await readPunches(db, isWanted), (punch) => punch.employeeId)
    yield people.flatMap((person) => punchesOf.get(person.id)?.map((punch) => ({ person, punch })) ?? [])
  }
}

const flagsOf = (punch) => [...doubtsAbout(punch), ...punch.isUndone ? ['undone'] : []]

/** A row for each punch as it was uploaded, whether or not it counts. */
export function punchExport (db, scope) {
  const { site, tunnelName } = scope
  return {
    batches: punches(db, scope),
    columns: {
      ...personColumns(site),
      Tunnel: ({ punch }) => asText(tunnelName(punch.tunnelId)),
      Direction: ({ punch }) => DIRECTIONS[punch.direction],
      Time: ({ punch }) => wallClock(punch.at, site.timeZone),
      'Time (UTC)': ({ punch }) => punch.at,
      Kind: ({ punch }) => SOURCES[punch.source],
      Geofence: ({ punch }) => GEO_STATUSES[punch.geoStatus],
      Latitude: ({ punch }) => punch.lat,
      Longitude: ({ punch }) => punch.lng,
      'Accuracy (m)': ({ punch }) => punch.accuracyM,
      'Tunnel-mouth fix': ({ punch }) => yesOrNo(punch.usedMouthFix),
      'Match score': ({ punch }) => punch.matchScore,
      Flags: ({ punch }) => problemsInWords(flagsOf(punch)),
      Correction: ({ punch }) => CORRECTIONS[punch.correction],
      'Recorded by': ({ punch }) => punch.capturedByName,
      Handset: ({ punch }) => asText(punch.handsetName),
      Received: ({ punch }) => wallClock(punch.receivedAt, site.timeZone),
      'Punch id': ({ punch }) => punch.id
    }
  }
}

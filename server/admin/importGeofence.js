import { sql } from '../database/index.js'
import { malformed } from '../http/Refusal.js'
import {
  areaInWords, areaOf, AXES, centreOf, matchKey, placeInFigures, placeInWords, Question, readFence, saveFence
} from '../imports/index.js'
import { DRY_RUN, print, printNotes, readNamedFile, section } from './terminal.js'

const UNKNOWN_SITE = { geofence: [] }

function noSuchSite (name, sites) {
  const names = sites.map((site) => site.name).join(', ')
  const known = names ? `The sites are: ${names}.` : 'Add it in the console first.'
  return malformed(`There is no site named "${name}". ${known}`)
}

function offerEachChoice (error) {
  if (!(error instanceof Question)) throw error
  const choices = error.choices.map(({ id, name, note }) => `--${error.option} ${id}  ${name}. ${note}`)
  throw malformed([error.message, ...section('Nothing was changed. To go on, add to the command', choices)].join('\n'))
}

async function run (db, [siteName, path], { 'dry-run': isDryRun, outline, axes }) {
  if (axes && !AXES.includes(axes)) throw malformed(`--axes must be ${AXES.join(' or ')}.`)
  const sites = await db.rows(sql`select id, name, time_zone, geofence from sites order by name`)
  const site = sites.find(({ name }) => matchKey(name) === matchKey(siteName))
  // A dry run first shows what the file holds.
  if (!site && !isDryRun) throw noSuchSite(siteName, sites)

  const { bytes } = await readNamedFile(path)
  const { corners, notes, warnings } = await readFence(bytes, site ?? UNKNOWN_SITE, { outline, axes })
    .catch(offerEachChoice)
  const centre = centreOf(corners)

  print(
    section(`${corners.length} corners (latitude, longitude)`, corners.map(placeInFigures)),
    `Centre: ${placeInFigures(centre)} (${placeInWords(centre)})`,
    `Area: ${areaInWords(areaOf(corners))}`,
    ''
  )
  printNotes(notes)
  if (!site) throw noSuchSite(siteName, sites)
  print(warnings, isDryRun ? DRY_RUN : await saveFence(db, site.id, corners))
}

export const IMPORT_GEOFENCE = {
  name: 'import-geofence',
  operands: ['SITE_NAME', 'FILE'],
  options: {
    'dry-run': { type: 'boolean' },
    outline: { type: 'string', takes: 'NUMBER' },
    axes: { type: 'string', takes: AXES.join('|') }
  },
  run
}

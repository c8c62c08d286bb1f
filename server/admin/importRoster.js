import { plural } from '../format.js'
import { malformed } from '../http/Refusal.js'
import { BadRows, importRoster, lineOnCrew, lineOnEmployee, previewRoster, totalsOf } from '../imports/index.js'
import { DRY_RUN, print, printNotes, readNamedFile, section } from './terminal.js'

function nameEachBadRow (error, isDryRun) {
  if (!(error instanceof BadRows)) throw error
  if (isDryRun) print(section('Read', error.people.map(lineOnEmployee)))
  const rows = error.problems.map(({ place, message }) => `${place}: ${message}`)
  printNotes(error.notes)
  throw malformed([error.message, ...rows].join('\n  '))
}

function outcomeOf (plan, isDryRun) {
  if (isDryRun) return `An import would give: ${totalsOf(plan)}.\n${DRY_RUN}`
  return `${plan.toWrite.length > 0 ? 'Imported' : 'Nothing to change'}: ${totalsOf(plan)}.`
}

async function run (db, [path], { 'dry-run': isDryRun }) {
  const file = await readNamedFile(path)
  const plan = await (isDryRun ? previewRoster(db, file.bytes) : importRoster(db, file))
    .catch((error) => nameEachBadRow(error, isDryRun))

  print(
    section('Unchanged', isDryRun ? plan.unchanged.map(lineOnEmployee) : []),
    section(isDryRun ? 'To add' : 'Added', plan.added.map(lineOnEmployee)),
    section(isDryRun ? 'To change' : 'Changed', plan.changed.map(lineOnEmployee)),
    section('New crews', plan.newCrews.map(lineOnCrew)),
    plan.absent > 0 ? `Not in the file, and left as they are: ${plural(plan.absent, 'active employee')}.` : [],
    plan.warnings,
    outcomeOf(plan, isDryRun)
  )
  printNotes(plan.notes)
}

export const IMPORT_ROSTER = {
  name: 'import-roster',
  operands: ['FILE'],
  options: { 'dry-run': { type: 'boolean' } },
  run
}

import { createHash } from 'node:crypto'

import { plural } from '../../format.js'
import { logChange } from '../../console/log/logChange.js'
import { columns, insertInto, sql } from '../../database/index.js'
import { Refusal } from '../../http/Refusal.js'
import { slicesOf } from '../../slicesOf.js'
import { lineOnCrew, lineOnEmployee, totalsOf } from './describePlan.js'
import { crewKey, planRoster } from './planRoster.js'
import { readRoster } from './readRoster.js'

const CHANGEABLE_FIELDS = ['fullName', 'homeSiteId', 'crewId', 'isContractor', 'active']
const ROWS_PER_STATEMENT = 2000

/** `problems` names each bad row, and `people` are those whose own cells could be read. */
export class BadRows extends Refusal {
  constructor (remedy, problems, { entries, notes }) {
    super(422, 'badRows', `Nothing was imported. ${remedy}, and try again.`)
    const people = entries.filter(({ faults }) => faults.length === 0).map(({ person }) => person)
    Object.assign(this, { problems, people, notes })
  }
}

export class OutdatedPreview extends Refusal {
  constructor (plan) {
    super(409, 'outdatedPreview', 'The roster has changed since the preview, so nothing was imported. Check it again.')
    this.plan = plan
  }
}

async function readMine (db) {
  return {
    sites: await db.rows(sql`select id, name from sites`),
    crews: await db.rows(sql`select id, site_id, name from crews`),
    employees: await db.rows(sql`
      select employees.id, number, full_name, home_site_id, sites.name as site, crews.name as crew, is_contractor, active
      from employees join sites on sites.id = home_site_id left join crews on crews.id = crew_id`)
  }
}

function checkedPlan (roster, mine) {
  if (mine.sites.length === 0) throw new BadRows('There is no site yet. Add each site in the console', [], roster)

  const { problems, notes, ...plan } = planRoster(roster.entries, mine)
  if (problems.length > 0) throw new BadRows(`Correct ${plural(problems.length, 'row')} of the file`, problems, roster)

  const toWrite = [...plan.added, ...plan.changed]
  const fingerprint = toWrite.reduce((hash, employee) => hash.update(JSON.stringify(employee)), createHash('sha256'))
  return { ...plan, toWrite, notes: [...roster.notes, ...notes], fingerprint: fingerprint.digest('hex') }
}

async function write (tx, { newCrews, toWrite }, mine) {
  const madeCrews = await tx.rows(sql`${insertInto('crews', ['siteId', 'name'], newCrews)} returning id, site_id, name`)
  const crewIds = new Map([...mine.crews, ...madeCrews].map(({ id, siteId, name }) => [crewKey(siteId, name), id]))
  const withCrewId = (employee) =>
    ({ ...employee, crewId: employee.crew && crewIds.get(crewKey(employee.homeSiteId, employee.crew)) })

  for (const employees of slicesOf(toWrite, ROWS_PER_STATEMENT)) {
    await tx.row(sql`
      ${insertInto('employees', ['number', ...CHANGEABLE_FIELDS], employees.map(withCrewId))}
      on conflict (lower(number)) do update set (${columns(CHANGEABLE_FIELDS)}) =
        (excluded.full_name, excluded.home_site_id, excluded.crew_id, excluded.is_contractor, excluded.active)`)
  }
}

/** What importing the file would do (see planRoster), with a `fingerprint` of exactly that. */
export async function previewRoster (db, bytes) {
  return checkedPlan(await readRoster(bytes), await readMine(db))
}

/** Imports all of the file or none of it. Given a preview's `fingerprint`, it does what that preview listed or nothing. */
export async function importRoster (db, { filename, bytes }, { administrator = null, fingerprint } = {}) {
  const roster = await readRoster(bytes)

  return db.transaction(async (tx) => {
    // Other changes to the roster wait. Reading it does not, and nor do punches.
    await tx.row(sql`lock table employees, crews in share row exclusive mode`)
    const mine = await readMine(tx)
    const plan = checkedPlan(roster, mine)
    if (plan.toWrite.length === 0) return plan
    if (fingerprint && fingerprint !== plan.fingerprint) throw new OutdatedPreview(plan)

    await write(tx, plan, mine)
    await logChange(tx, administrator, `Imported the roster from ${filename}: ${totalsOf(plan)}`, [
      ...plan.newCrews.map((crew) => `Added the crew ${lineOnCrew(crew)}`),
      ...plan.changed.map((employee) => `Changed ${lineOnEmployee(employee)}`),
      ...plan.added.map((employee) => `Added ${lineOnEmployee(employee)}`)
    ])
    return plan
  })
}

import { groupBy } from '@adit/rules'

import { plural } from '../../format.js'
import { differences } from '../../console/log/logChange.js'
import { listed, quoted } from '../wording.js'
import { titleOf } from './header.js'
import { matchKey } from './personIn.js'

const CHANGEABLE = ['fullName', 'site', 'crew', 'isContractor', 'active']
const LABELS = Object.fromEntries(CHANGEABLE.map((field) => [field, titleOf(field)]))

const indexed = (rows, keyOf) => new Map(rows.map((row) => [keyOf(row), row]))
const withoutZeros = (number) => matchKey(number).replace(/^0+/, '')
const hasSameName = (one, other) => matchKey(one.fullName) === matchKey(other.fullName)

export const crewKey = (siteId, name) => `${siteId} ${matchKey(name)}`

function lookUpsFor ({ sites, crews, employees }, entries) {
  return {
    sites: indexed(sites, (site) => matchKey(site.name)),
    crews: indexed(crews, (crew) => crewKey(crew.siteId, crew.name)),
    employees: indexed(employees, (employee) => matchKey(employee.number)),
    lookAlikes: groupBy(employees, (employee) => withoutZeros(employee.number)),
    entries: groupBy(entries, ({ person }) => matchKey(person.number))
  }
}

// 00417 and 417 are two people. But when the name is the same too, a spreadsheet has dropped the zeros.
function likelyMeant (person, lookUp) {
  const held = lookUp.employees.get(matchKey(person.number))
  if (held && hasSameName(held, person)) return null
  return lookUp.lookAlikes.get(withoutZeros(person.number))
    ?.find((employee) => hasSameName(employee, person) && !lookUp.entries.has(matchKey(employee.number)))
}

function faultsAgainstTheMine (person, first, lookUp) {
  const isKnownSite = lookUp.sites.has(matchKey(person.site))
  const meant = likelyMeant(person, lookUp)
  const differsFromFirst = CHANGEABLE.some((field) => person[field] !== first.person[field])
  return [
    !isKnownSite && `There is no site named ${quoted(person.site)}. Correct it, or add the site first.`,
    differsFromFirst && `The number ${person.number} is also on ${first.place.replace('Row', 'row')}, with other details.`,
    meant && `${meant.fullName} is on the roster as ${meant.number}, not ${person.number}. Check the leading zeros.`
  ].filter(Boolean)
}

function employeeAfter (person, held, lookUp) {
  const site = lookUp.sites.get(matchKey(person.site))
  // A crew belongs to one site, so whoever moves leaves theirs.
  const crewName = person.crew ?? (held?.homeSiteId === site.id ? held.crew : null)
  const key = crewName && crewKey(site.id, crewName)
  if (key && !lookUp.crews.has(key)) lookUp.crews.set(key, { siteId: site.id, site: site.name, name: crewName })

  return {
    id: held?.id,
    number: held?.number ?? person.number,
    fullName: person.fullName,
    homeSiteId: site.id,
    site: site.name,
    crew: key ? lookUp.crews.get(key).name : null,
    isContractor: person.isContractor ?? held?.isContractor ?? false,
    active: person.active ?? held?.active ?? true
  }
}

const warningOn = (leavers) =>
  `This makes ${plural(leavers, 'employee')} inactive, which also disables any account that they have.`

/**
 * What a file's entries would do to the mine's { sites, crews, employees }.
 *
 * added, changed, unchanged   employees as they would be. The changed have `changes`, a line for each field.
 * absent                      how many active employees the file does not name. They stay as they are.
 * problems                    { place, message } for each bad row. With any, nothing may be imported.
 */
export function planRoster (entries, mine) {
  const lookUp = lookUpsFor(mine, entries)
  const plan = { added: [], changed: [], unchanged: [], problems: [] }
  const repeats = []
  let leavers = 0

  function sort (person) {
    const held = lookUp.employees.get(matchKey(person.number))
    const employee = employeeAfter(person, held, lookUp)
    if (held?.active && !employee.active) leavers++
    if (!held) plan.added.push(employee)
    else if (CHANGEABLE.every((field) => employee[field] === held[field])) plan.unchanged.push(employee)
    else plan.changed.push({ ...employee, changes: differences(LABELS, held, employee) })
  }

  for (const entry of entries) {
    const [first] = lookUp.entries.get(matchKey(entry.person.number))
    const faults = entry.faults.length > 0 ? entry.faults : faultsAgainstTheMine(entry.person, first, lookUp)

    if (faults.length > 0) plan.problems.push({ place: entry.place, message: faults.join(' ') })
    else if (entry !== first) repeats.push(entry.place)
    else sort(entry.person)
  }

  return {
    ...plan,
    newCrews: [...lookUp.crews.values()].filter((crew) => !crew.id),
    absent: [...lookUp.employees].filter(([key, { active }]) => active && !lookUp.entries.has(key)).length,
    notes: repeats.length > 0 ? [`Passed over as exact repeats: ${listed(repeats)}.`] : [],
    warnings: leavers > 0 ? [warningOn(leavers)] : []
  }
}

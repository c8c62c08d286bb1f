import { quoted, unreadable } from '../wording.js'

export const HEADER_WITHIN_ROWS = 50

const pairs = (firsts, seconds) => firsts.flatMap((first) => seconds.map((second) => `${first} ${second}`))
const EMPLOYEE = ['employee', 'emp', 'staff', 'personnel', 'worker']
const NUMBER = ['number', 'no', 'nr', 'num', 'id', 'code']

// A column's own title wins over one that means the same, and that over one that only may. "No." is left out because it
// counts rows, and "ID number" because it is the national one.
const COLUMNS = {
  number: {
    title: 'Employee number',
    same: pairs(EMPLOYEE, NUMBER).filter((title) => title !== 'employee number'),
    may: ['number', 'id', ...pairs(['payroll', 'badge', 'clock'], NUMBER), 'company number', 'company no', 'coy no']
  },
  fullName: {
    title: 'Full name',
    same: [...pairs(EMPLOYEE, ['name', 'full name']), 'name and surname', 'name surname'],
    may: ['name', 'names', 'full names', 'employee']
  },
  firstName: { title: 'First name', same: ['first names', 'given name', 'given names', 'forename', 'forenames'] },
  surname: { title: 'Surname', same: ['last name', 'family name'] },
  site: { title: 'Site', same: ['home site', 'site name', 'mine site'], may: ['mine', 'location'] },
  crew: { title: 'Crew', same: ['crew name'], may: ['team', 'gang'] },
  isContractor: { title: 'Contractor', same: ['is contractor'] },
  active: { title: 'Active', same: ['is active'], may: ['status'] }
}

export const REQUIRED_FIELDS = ['number', 'fullName', 'site']

export const titleOf = (field) => COLUMNS[field].title

const LONGEST_TITLE = 60

/** The same for "Employee No.", "employee_no" and "EMPLOYEE # (required)". */
const keyOf = (title) => title.slice(0, LONGEST_TITLE).normalize('NFKC').toLowerCase()
  .replace(/\(.*\)|y(es)? ?\/ ?no?\b/g, '')
  .replace(/#\W*$/, 'no')
  .replace(/[^a-z\d]/g, '')

const MAY_MEAN = 2
const MEANINGS = new Map(Object.entries(COLUMNS).flatMap(([field, { title, same, may = [] }]) =>
  [[title], same, may].flatMap((titles, doubt) => titles.map((text) => [keyOf(text), { field, doubt }]))))

/** Each field that the row has a title for, with the columns whose titles fit it best. */
function candidatesIn (cells) {
  const candidates = {}
  cells.forEach((title, index) => {
    const { field, doubt } = (typeof title === 'string' && MEANINGS.get(keyOf(title))) || {}
    if (!field) return
    const columns = [...candidates[field] ?? [], { index, title: title.trim(), doubt }]
    candidates[field] = columns.filter((column) => columns.every((other) => column.doubt <= other.doubt))
  })
  return withOneKindOfName(candidates)
}

function withOneKindOfName ({ fullName, firstName, surname, ...others }) {
  const isSurelyFull = fullName?.[0].doubt < MAY_MEAN
  // Beside a Surname column, "Name" is the first name.
  if (!isSurelyFull && surname && (firstName || fullName)) return { ...others, firstName: firstName ?? fullName, surname }
  // Beside a First name column, "Name" may be the surname or the whole name.
  return isSurelyFull || (fullName && !firstName) ? { ...others, fullName } : others
}

/** The required fields that a row has no title for. The header is the row with none. */
export function fieldsMissingFrom (cells) {
  const candidates = candidatesIn(cells)
  return REQUIRED_FIELDS.filter((field) => !candidates[field] && !(field === 'fullName' && candidates.surname))
}

/** The header's columns by field, each as { index, title, doubt }. `doubt` is 0 for the field's own title. */
export function columnsOf (cells) {
  return Object.fromEntries(Object.entries(candidatesIn(cells)).map(([field, [column, rival]]) => {
    if (!rival) return [field, column]
    throw unreadable(`Two columns, ${quoted(column.title)} and ${quoted(rival.title)}, could each be ${titleOf(field)}. ` +
      `Give the title "${titleOf(field)}" to the right one only.`)
  }))
}

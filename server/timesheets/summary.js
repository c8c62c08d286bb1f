import { peopleInBatches, readTimesheets } from './readTimesheets.js'

const FIGURES = ['minutes', 'shifts', 'leaveDays', 'toDecide']

const rowOf = ({ person, minutes, shifts, leaveDays, exceptions, toDecide }) => ({
  person,
  minutes,
  shifts: shifts.length,
  leaveDays: leaveDays.length,
  toDecide: toDecide.length,
  problems: [...new Set(toDecide.flatMap(({ problems }) => problems))],
  isStillIn: exceptions.some(({ problems }) => problems.includes('stillIn'))
})

/** A row of figures for each person, and their `totals`. No one's punches are kept once their row is made. */
export async function readSummary (db, scope) {
  const rows = []
  for await (const people of peopleInBatches(db, scope)) {
    rows.push(...(await readTimesheets(db, scope, people)).map(rowOf))
  }
  const totalOf = (figure) => [figure, rows.reduce((sum, row) => sum + row[figure], 0)]
  return { rows, totals: { people: rows.length, ...Object.fromEntries(FIGURES.map(totalOf)) } }
}

/** One page of the exceptions that the summary's `rows` count. Only the people on that page are read again. */
export async function readExceptions (db, scope, rows, { skipped, size }) {
  const people = []
  let passedOver = 0
  let counted = 0
  for (const { person, toDecide } of rows) {
    if (counted + toDecide <= skipped) passedOver += toDecide
    else if (toDecide > 0 && counted < skipped + size) people.push(person)
    counted += toDecide
  }

  return (await readTimesheets(db, scope, people))
    .flatMap(({ person, toDecide }) => toDecide.map((line) => ({ person, ...line })))
    .slice(skipped - passedOver, skipped - passedOver + size)
}

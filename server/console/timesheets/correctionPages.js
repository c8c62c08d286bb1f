import { HOUR, LONGEST_SHIFT_MS, toInstant } from '@adit/rules'

import { sql } from '../../database/index.js'
import { malformed } from '../../http/Refusal.js'
import { doubtsAbout } from '../../timesheets/clockings.js'
import { readRecord } from '../../timesheets/readRecords.js'
import { readPeople } from '../../timesheets/readTimesheets.js'
import { dayAt, timesShowing } from '../../timesheets/wallClock.js'
import { CORRECTIONS, DIRECTIONS } from '../../timesheets/words.js'
import { nameOf } from '../employees/employees.js'
import { found } from '../errors.js'
import { dateTime } from '../../format.js'
import { field, FieldRefusal, formPage, readForm } from '../forms/index.js'
import { addClocking, readCorrection, ruleOn, takeBack } from './corrections.js'
import { readScope } from './scope.js'

// What a link from an exception fills in. `partner` is the time of the In or Out that lacks one.
const SUGGESTED = {
  direction: field.oneOf(Object.keys(DIRECTIONS)),
  tunnelId: field.id,
  partner: field.optional(field.wholeNumber(0, Date.UTC(3000)))
}
const USUAL_SHIFT_MS = 8 * HOUR

export const readPerson = async (db, { params }) => found((await readPeople(db, sql`id = ${params.employeeId}`))[0])

function timeOfDay (sent) {
  if (!/^([01]\d|2[0-3]):[0-5]\d$/.test(sent)) throw malformed('Give a time such as 06:00.')
  return sent
}

function timeMeant ({ day, time, pass }, site) {
  const times = timesShowing(day, time, site.timeZone)
  if (times.length === 0) throw new FieldRefusal('time', 'The clocks went forward that night and skipped this time.')
  if (times.length > 1 && !pass) {
    throw new FieldRefusal('pass', 'The clocks went back that night, so this time came twice. Choose which.')
  }

  const meant = pass === 'second' ? times.at(-1) : times[0]
  if (meant > Date.now()) throw new FieldRefusal('time', 'This time has not come yet.')
  return meant
}

// A wrong day, or a.m. for p.m., would otherwise be kept for good and turn one exception into two.
function checkMakesAShift (direction, time, partner) {
  const length = direction === 'out' ? time - partner : partner - time
  if (length > 0 && length < LONGEST_SHIFT_MS) return

  const where = direction === 'out' ? 'after the In' : 'before the Out'
  const rule = `To make a shift, this must be in the ${LONGEST_SHIFT_MS / HOUR} hours ${where}.`
  throw new FieldRefusal('time', `${rule} Check the date and the time.`)
}

export async function correctionPages (app, { db }) {
  /** `correct` stores the correction, and answers with the `clocking` that it is about and a `verb` for the log. */
  const correctionPage = (path, { view, fields, load, correct }) => formPage(app, db, `/timesheets/:employeeId${path}`, {
    view,
    fields: { ...fields, reason: field.lines() },

    async load (db, request) {
      const person = await readPerson(db, request)
      const scope = await readScope(db, request, person.homeSiteId)
      const back = { href: `/console/timesheets/${person.id}?${scope.query}`, label: person.fullName }
      return { person, scope, back, ...await load(db, request, scope) }
    },

    async save (tx, values, data, administrator) {
      const { person, scope, back } = data
      const { verb, clocking } = await correct(tx, values, data, { authorId: administrator.id, reason: values.reason })
      const when = dateTime(clocking.at, scope.site.timeZone)
      return {
        summary: `${verb} the ${DIRECTIONS[clocking.direction]} of ${nameOf(person)} on ${when}`,
        details: [`Reason: ${values.reason}`],
        next: back.href
      }
    }
  })

  correctionPage('/add', {
    view: 'timesheets/add',
    fields: {
      ...SUGGESTED,
      day: field.day,
      time: timeOfDay,
      pass: field.optional(field.oneOf(['first', 'second']))
    },
    load (db, request, { site }) {
      const { direction, tunnelId, partner } = readForm(request, SUGGESTED).values
      const likelyTime = partner + (direction === 'in' ? -USUAL_SHIFT_MS : USUAL_SHIFT_MS)
      return { partner, typed: { direction, tunnelId, day: partner && dayAt(likelyTime, site.timeZone) } }
    },
    async correct (tx, { direction, tunnelId, partner, ...when }, { person, scope }, why) {
      if (!scope.tunnelName(tunnelId)) throw new FieldRefusal('tunnelId', `Choose a tunnel of ${scope.site.name}.`)
      const time = timeMeant(when, scope.site)
      if (partner) checkMakesAShift(direction, time, partner)

      const clocking = { employeeId: person.id, tunnelId, direction, at: toInstant(time) }
      await addClocking(tx, clocking, why)
      return { verb: CORRECTIONS.add, clocking }
    }
  })

  correctionPage('/records/:id', {
    view: 'timesheets/record',
    fields: { kind: field.oneOf(['count', 'setAside']) },
    async load (db, { params }) {
      const record = found(await readRecord(db, params))
      return { record, doubts: doubtsAbout(record) }
    },
    async correct (tx, { kind }, { record }, why) {
      await ruleOn(tx, record, kind, why)
      return { verb: CORRECTIONS[kind], clocking: record }
    }
  })

  correctionPage('/corrections/:id/take-back', {
    view: 'timesheets/takeBack',
    load: async (db, { params }) => ({ correction: await readCorrection(db, params) }),
    async correct (tx, values, { correction }, why) {
      await takeBack(tx, correction, why)
      return { verb: 'Took back the correction to', clocking: correction }
    }
  })
}

import { doubtsAbout } from '../../timesheets/clockings.js'
import { periodOf } from '../../timesheets/period.js'
import { wallClock } from '../../timesheets/wallClock.js'
import { problemsInWords } from '../../timesheets/words.js'
import { beganAt, selectVisits, stateOf } from '../visitors/visitLog.js'
import { asText } from './csv.js'
import { yesOrNo } from './personColumns.js'

async function * visitsByDay (db, { site, period }) {
  for (const day of period.days) yield db.rows(selectVisits(beganAt(site, periodOf(day, day, site.timeZone))))
}

export function visitorExport (db, scope) {
  const { site } = scope
  const local = (instant) => instant && wallClock(instant, site.timeZone)
  return {
    batches: visitsByDay(db, scope),
    columns: {
      Site: () => asText(site.name),
      Name: (visit) => visit.name,
      Company: (visit) => asText(visit.company),
      Kind: (visit) => visit.kind === 'employee' ? 'Company employee' : 'External',
      'Employee number': (visit) => asText(visit.employeeNumber),
      Vehicle: (visit) => asText(visit.vehicle),
      Host: (visit) => visit.hostName,
      In: (visit) => local(visit.inAt),
      'Expected out': (visit) => local(visit.expectedOutAt),
      Out: (visit) => local(visit.outAt),
      State: (visit) => stateOf(visit, Date.now()).label,
      'Signed in by': (visit) => visit.signedInByName,
      'Signed out by': (visit) => visit.signedOutByName,
      Signature: (visit) => yesOrNo(visit.hasSignature),
      Flags: (visit) => problemsInWords(doubtsAbout(visit))
    }
  }
}

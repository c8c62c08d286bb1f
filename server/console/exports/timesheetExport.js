import { peopleInBatches, readTimesheets } from '../../timesheets/readTimesheets.js'
import { entriesOf } from '../../timesheets/timesheet.js'
import { wallClock } from '../../timesheets/wallClock.js'
import { problemsInWords, SOURCES } from '../../timesheets/words.js'
import { asText } from './csv.js'
import { personColumns, yesOrNo } from './personColumns.js'

async function * entries (db, scope) {
  for await (const people of peopleInBatches(db, scope)) {
    const sheets = await readTimesheets(db, scope, people)
    yield sheets.flatMap((sheet) => entriesOf(sheet).map((entry) => ({ person: sheet.person, ...entry })))
  }
}

/** A row for each shift, day of leave and exception. Only a shift has hours, so the column can be summed as it is. */
export function timesheetExport (db, scope) {
  const { site, tunnelName } = scope
  const timeIf = (direction, clocking) =>
    clocking?.direction === direction ? wallClock(clocking.time, site.timeZone).slice(0, 16) : null

  return {
    batches: entries(db, scope),
    columns: {
      ...personColumns(site),
      Date: ({ day }) => day,
      Entry: ({ shift, exception }) => (shift && 'Shift') ?? (exception && 'Exception') ?? 'Leave',
      In: ({ shift, exception }) => timeIf('in', shift?.start ?? exception?.clocking),
      Out: ({ shift, exception }) => timeIf('out', shift?.end ?? exception?.clocking),
      Tunnel: ({ shift, exception }) =>
        asText(shift?.tunnelIds.map(tunnelName).join(', ') ?? tunnelName(exception?.clocking.tunnelId)),
      Minutes: ({ shift }) => shift?.minutes,
      Hours: ({ shift }) => shift && Number((shift.minutes / 60).toFixed(2)),
      'Ended by': ({ shift }) => SOURCES[shift?.end.source],
      Corrected: ({ shift }) => shift && yesOrNo(shift.isCorrected),
      'Leave type': ({ leaveType }) => asText(leaveType),
      Exception: ({ exception }) => exception && problemsInWords(exception.problems)
    }
  }
}

// What the pages and the exports call things.

export const DIRECTIONS = { in: 'In', out: 'Out' }

export const SOURCES = { punch: 'Punch', markOut: 'Mark-out', sighting: 'Sighting', added: 'Added' }

export const GEO_STATUSES = { accepted: 'Accepted', rejected: 'Rejected', noFix: 'No fix' }

export const CORRECTIONS = { add: 'Added', count: 'Counted', setAside: 'Set aside', takeBack: 'Taken back' }

export const PROBLEMS = {
  noOut: 'No Out',
  noIn: 'Out with no In',
  rejected: 'Rejected by the geofence',
  noFix: 'No fix',
  sightingOnly: 'Sighting only',
  moved: 'Changed tunnel with no Out',
  onLeave: 'Worked during approved leave',
  mocked: 'Mocked position',
  timeInDoubt: 'Time in doubt',
  inactiveEmployee: 'Deactivated employee',
  rightsLost: 'Maker lost rights',
  stillIn: 'Still clocked in',
  undone: 'Mark-out undone',
  setAside: 'Set aside'
}

export const problemsInWords = (problems) => problems.map((problem) => PROBLEMS[problem]).join(', ')

export function partInShift ({ clocking, shift, isRepeat }) {
  if (isRepeat) return 'Repeat'
  if (!shift) return ''
  if (clocking === shift.start) return 'Starts a shift'
  if (clocking === shift.end) return 'Ends a shift'
  return [...shift.ins, ...shift.outs].includes(clocking) ? 'Change of tunnel' : 'Changes no hours'
}

import { coversDay, HOUR, MINUTE } from '@adit/rules'

import { blastAt } from './blast.mjs'
import { calendarOf } from './calendar.mjs'
import { NORTH_REEF, SOUTH_DECLINE } from './places.mjs'
import { portalOf } from './portal.mjs'

const QUEUE_MS = 10 * MINUTE
// What is left of the eight hours is for blasting.
const UNDERGROUND_MS = 7 * HOUR + 15 * MINUTE
const WEEK = [0, -1, -2, -3, -4, -5, -6, -7]
const NO_FIX = { lat: null, lng: null, accuracyM: null }

// How one person's way in and way out were recorded.
const USUAL = {
  in: (portal, person, time) => portal.punch(person, 'in', time),
  out: (portal, person, time) => portal.punch(person, 'out', time)
}
const NO_OUT_PUNCH = { out: (portal, person, time) => portal.sighting(person, 'out', time) }
const NOT_RECOGNISED = {
  in: (portal, person, time) => portal.sighting(person, 'in', time, 'notRecognised'),
  ...NO_OUT_PUNCH
}
const IN_OUTSIDE_THE_FENCE = { in: (portal, person, time) => portal.punch(person, 'in', time, portal.site.outside) }
const IN_WITH_MOCKED_FIX = { in: (portal, person, time) => portal.punch(person, 'in', time, { mocked: true }) }
const OUT_WITH_NO_FIX = {
  out: (portal, person, time) => [portal.punch(person, 'out', time, NO_FIX), portal.sighting(person, 'out', time + 8000)]
}

// Tunnel B's shifts are counted back from the one that is underground now, which is 0.
const EXCEPTION_OF_SHIFT = {
  0: NOT_RECOGNISED,
  3: OUT_WITH_NO_FIX,
  6: NO_OUT_PUNCH,
  7: IN_WITH_MOCKED_FIX,
  9: IN_OUTSIDE_THE_FENCE,
  14: NOT_RECOGNISED
}
const SHIFT_BEFORE_THE_BLAST = 2
const MARKED_OUT_AT_THE_BLAST = 6

/** When each shift of the past week began, latest first. A shift counts once its queue at the portal is over. */
function shiftStarts (site, hours, now) {
  const calendar = calendarOf(site, now)
  return WEEK.flatMap((day) => hours.map((hour) => calendar.time(day, hour)))
    .filter((start) => start + QUEUE_MS + MINUTE < now)
    .sort((a, b) => b - a)
}

function whoWorks (crew, site, start, { mine, leave }) {
  const date = calendarOf(site, start).date()
  const weekday = new Date(date).getUTCDay()
  const isOnLeave = (person) =>
    leave.some((request) => request.employeeId === person.id && request.status === 'approved' && coversDay(request, date))

  return mine.employees
    .filter((person) => person.crewId === crew.id)
    .filter((person, index) => index % 7 !== weekday && !isOnLeave(person))
}

function shiftActs ({ portal, people, start, isOver, exception, markedOut = [] }, between) {
  return people.flatMap((person) => {
    const way = { ...USUAL, ...(person === people.at(-1) && exception) }
    const wayIn = way.in(portal, person, start + between(0, QUEUE_MS))
    if (!isOver || markedOut.includes(person)) return wayIn
    return [wayIn, way.out(portal, person, start + UNDERGROUND_MS + between(0, QUEUE_MS))].flat()
  })
}

// Three crews work round the clock. Stoping has whichever shift is on now, so it is underground at any hour.
function shiftsInTunnelB (week) {
  const { mine: { accounts, crews, handsets, tunnels }, now, between } = week
  const rota = [[crews.stoping, accounts[2002]], [crews.haulage, accounts[1001]], [crews.support, accounts[1002]]]

  return shiftStarts(NORTH_REEF, [6, 14, 22], now).flatMap((start, shift) => {
    const [crew, account] = rota[shift % rota.length]
    const portal = portalOf({ site: NORTH_REEF, tunnel: tunnels.b, account, handset: handsets.portalB }, between)
    const people = whoWorks(crew, NORTH_REEF, start, week)
    const worked = { portal, people, start, isOver: shift > 0, exception: EXCEPTION_OF_SHIFT[shift] }
    if (shift !== SHIFT_BEFORE_THE_BLAST) return shiftActs(worked, between)

    const markedOut = people.slice(0, MARKED_OUT_AT_THE_BLAST)
    return [...shiftActs({ ...worked, markedOut }, between), ...blastAt(start + UNDERGROUND_MS, portal, markedOut)]
  })
}

function shiftsInTunnelC (week) {
  const { mine: { accounts, crews, handsets, tunnels }, now, between } = week
  const account = accounts[5001]
  const portal = portalOf({ site: SOUTH_DECLINE, tunnel: tunnels.c, account, handset: handsets.portalC }, between)

  return shiftStarts(SOUTH_DECLINE, [7], now).flatMap((start) => {
    const people = whoWorks(crews.decline, SOUTH_DECLINE, start, week)
    return shiftActs({ portal, people, start, isOver: start + UNDERGROUND_MS + QUEUE_MS + MINUTE < now }, between)
  })
}

export const shiftHistory = (week) => [...shiftsInTunnelB(week), ...shiftsInTunnelC(week)]

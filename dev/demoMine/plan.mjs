import { randomUUID } from 'node:crypto'

import { HANDSET_LOGINS } from './logins.mjs'
import { australianNames, southAfricanNames } from './names.mjs'
import { NORTH_REEF, SOUTH_DECLINE } from './places.mjs'

const LEAVE_TYPES = ['Annual', 'Sick', 'Family responsibility', 'Study', 'Unpaid']

const TUNNELS = {
  a: { name: 'Tunnel A', siteId: NORTH_REEF.id, superintendent: '1001' },
  b: { name: 'Tunnel B', siteId: NORTH_REEF.id, superintendent: '1002' },
  c: { name: 'Tunnel C', siteId: SOUTH_DECLINE.id }
}

const CREWS = {
  development: { name: 'Development', size: 24, leader: '2001', named: ['Ana Ruvo', 'Eileen Coetzee', 'Grace Harper'] },
  stoping: { name: 'Stoping', size: 25, leader: '2002', member: '4001', named: ['Inés Muñoz'] },
  haulage: { name: 'Haulage', size: 24 },
  support: { name: 'Rock support', size: 22, isContractor: true },
  workshop: { name: 'Workshop', size: 28, member: '4002' },
  decline: { name: 'Decline', size: 18, leader: '5001', siteId: SOUTH_DECLINE.id },
  geology: { name: 'Geology', size: 4, siteId: SOUTH_DECLINE.id }
}

const FIRST_CREW_NUMBER = 60001

const withId = (row) => ({ id: randomUUID(), ...row })
const mapValues = (object, change) =>
  Object.fromEntries(Object.entries(object).map(([key, value]) => [key, change(value)]))

function planCrews () {
  const names = { [NORTH_REEF.id]: southAfricanNames(), [SOUTH_DECLINE.id]: australianNames() }
  let nextNumber = FIRST_CREW_NUMBER

  return mapValues(CREWS, ({ size, named = [], isContractor = false, siteId = NORTH_REEF.id, ...particulars }) => {
    const crew = withId({ siteId, ...particulars })
    const people = Array.from({ length: size }, (_, index) => withId({
      number: String(nextNumber++),
      fullName: named[index] ?? names[siteId].next().value,
      homeSiteId: siteId,
      crewId: crew.id,
      isContractor
    }))
    return { ...crew, people }
  })
}

function planAccount ({ number, fullName, role, disabled = false }, crews) {
  const led = crews.filter((crew) => crew.leader === number)
  const homeSiteId = led[0]?.siteId ?? NORTH_REEF.id
  const crewId = crews.find((crew) => crew.member === number)?.id
  const employee = withId({ number, fullName, homeSiteId, crewId, isContractor: false })
  const rights = { role, disabled, siteIds: [homeSiteId], crewIds: led.map((crew) => crew.id) }
  return withId({ employee, employeeId: employee.id, ...rights })
}

/** What an administrator would have set up. `accounts` are keyed by employee number. */
export function planMine () {
  const crews = planCrews()
  const accounts = Object.fromEntries(
    HANDSET_LOGINS.map((login) => [login.number, planAccount(login, Object.values(crews))])
  )

  return {
    crews,
    accounts,
    tunnels: mapValues(TUNNELS, (tunnel) => withId({ ...tunnel, superintendentId: accounts[tunnel.superintendent]?.id })),
    leaveTypes: LEAVE_TYPES.map((name) => ({ name })),
    employees: [
      ...Object.values(accounts).map((account) => account.employee),
      ...Object.values(crews).flatMap((crew) => crew.people)
    ],
    handsets: {
      portalB: withId({ name: 'Tunnel B portal' }),
      portalC: withId({ name: 'Tunnel C portal' }),
      gate: withId({ name: 'Main gate' }),
      personal: withId({ name: "Eli's phone" })
    }
  }
}

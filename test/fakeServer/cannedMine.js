import { randomUUID } from 'node:crypto'
import { FACE_MODEL_ID, FACE_VECTOR_LENGTH } from '@adit/rules'

let lastId = 0
const withId = (fields) => ({ id: `00000000-0000-4000-8000-${String(++lastId).padStart(12, '0')}`, ...fields })

export const PASSWORD = randomUUID()

export const AT_THE_PORTAL = { lat: -26.205, lng: 27.405, accuracyM: 8 }
export const OUTSIDE_BY_500_M = { lat: -26.1955, lng: 27.405, accuracyM: 8 }

const FENCE = [[-26.21, 27.4], [-26.21, 27.41], [-26.2, 27.41], [-26.2, 27.4]].map(([lat, lng]) => ({ lat, lng }))

export const north = withId({ name: 'North Reef', geofence: FENCE, toleranceM: 30 })
export const south = withId({ name: 'South Decline', geofence: [], toleranceM: 30 })
export const drillers = withId({ siteId: north.id, name: 'Drillers' })
export const fitters = withId({ siteId: north.id, name: 'Fitters' })

export const newEmployee = (fullName, particulars) => withId({
  number: `E${lastId}`, fullName, homeSiteId: north.id, crewId: null, active: true, isContractor: false, ...particulars
})

export const ana = newEmployee('Ana Ruvo', { crewId: drillers.id })
export const ben = newEmployee('Ben Okoro', { crewId: drillers.id })
export const carl = newEmployee('Carl Joubert', { crewId: drillers.id })
export const dineo = newEmployee('Dineo Phiri', { crewId: fitters.id })
export const ines = newEmployee('Inés Muñoz', { homeSiteId: south.id })

function newUser (fullName, role, crewIds = []) {
  const employee = newEmployee(fullName)
  const rights = { role, siteIds: [north.id], tunnelIds: [], crewIds }
  return { employee, account: withId({ employeeId: employee.id, ...rights, disabled: false, credentialVersion: 1 }) }
}

export const supervisor = newUser('Sipho Dube', 'supervisor', [drillers.id])
export const otherSupervisor = newUser('Lena Kruger', 'supervisor', [fitters.id])
export const superintendentA = newUser('Thandi Mokoena', 'superintendent')
export const superintendentB = newUser('Pieter Nel', 'superintendent')
export const gateOfficer = newUser('Gift Banda', 'gate')
export const otherGateOfficer = newUser('Naledi Sithole', 'gate')
export const worker = newUser('Eli Moyo', 'employee')
const USERS = [supervisor, otherSupervisor, superintendentA, superintendentB, gateOfficer, otherGateOfficer, worker]

function newTunnel (name, { account }) {
  const tunnel = withId({ siteId: north.id, name, superintendentId: account.id })
  account.tunnelIds.push(tunnel.id)
  return tunnel
}

export const tunnelA = newTunnel('Tunnel A', superintendentA)
export const tunnelB = newTunnel('Tunnel B', superintendentB)

/** A made-up face, unlike that of any other employee here. */
export const faceOf = ({ id }) =>
  Array.from({ length: FACE_VECTOR_LENGTH }, (_, index) => index === Number(id.slice(-12)) % FACE_VECTOR_LENGTH ? 1 : 0)

const LONG_AGO = '2020-01-06T08:00:00.000Z'
const templateOf = (employee) => withId({
  employeeId: employee.id,
  vector: faceOf(employee),
  version: 1,
  modelId: FACE_MODEL_ID,
  enrolledAt: LONG_AGO,
  receivedAt: LONG_AGO
})

/** What the fake server starts with, by route. Carl has no face enrolled. */
export const CANNED_RECORDS = {
  sites: [north, south],
  crews: [drillers, fitters],
  tunnels: [tunnelA, tunnelB],
  employees: [ana, ben, carl, dineo, ines, ...USERS.map(({ employee }) => employee)],
  accounts: USERS.map(({ account }) => account),
  'leave-types': ['Annual', 'Sick'].map((name) => withId({ name, active: true })),
  'face-templates': [ana, ben, dineo].map(templateOf)
}

import { randomUUID } from 'node:crypto'

import { hashPassword, newToken } from '../../server/auth/secrets.js'
import { insertInto } from '../../server/database/index.js'

const square = (lat, lng) =>
  [{ lat, lng }, { lat, lng: lng + 0.01 }, { lat: lat + 0.01, lng: lng + 0.01 }, { lat: lat + 0.01, lng }]

export const AT_THE_PORTAL = { lat: -26.205, lng: 27.405, accuracyM: 8 }
export const OUTSIDE_THE_FENCE = { lat: -26.1955, lng: 27.405, accuracyM: 8 }

/** Two sites, three tunnels, a few people and an account of each role. Every account has the `password` returned. */
export async function loadSmallMine (db) {
  const password = newToken()
  const passwordHash = await hashPassword(password)

  async function insert (table, row) {
    await db.row(insertInto(table, Object.keys(row), [row]))
    return row
  }
  const add = (table, row) => insert(table, { id: randomUUID(), ...row })

  const north = await add('sites', { name: 'North', timeZone: 'Africa/Johannesburg', geofence: square(-26.21, 27.4) })
  const south = await add('sites', { name: 'South', timeZone: 'Australia/Sydney', geofence: square(-32, 141.4) })
  const drillers = await add('crews', { siteId: north.id, name: 'Drillers' })
  const fitters = await add('crews', { siteId: north.id, name: 'Fitters' })
  for (const name of ['Annual', 'Sick']) await add('leave_types', { name })

  let lastNumber = 100
  const addEmployee = (fullName, { site = north, crew } = {}) =>
    add('employees', { number: `E${++lastNumber}`, fullName, homeSiteId: site.id, crewId: crew?.id })

  async function addAccount (fullName, role, { site = north, crew, leads } = {}) {
    const employee = await addEmployee(fullName, { site, crew })
    const { id } = await add('accounts', { employeeId: employee.id, role, passwordHash })
    await insert('account_sites', { accountId: id, siteId: site.id })
    if (leads) await insert('account_crews', { accountId: id, crewId: leads.id })
    return { id, role, employeeId: employee.id, number: employee.number, fullName }
  }

  const accounts = {
    superintendentA: await addAccount('Thandi Mokoena', 'superintendent'),
    superintendentB: await addAccount('Pieter Nel', 'superintendent'),
    supervisor: await addAccount('Sipho Dube', 'supervisor', { leads: drillers }),
    otherSupervisor: await addAccount('Lena Kruger', 'supervisor', { leads: fitters }),
    gate: await addAccount('Gift Banda', 'gate'),
    otherGate: await addAccount('Naledi Sithole', 'gate'),
    employee: await addAccount('Eli Moyo', 'employee', { crew: drillers }),
    southSupervisor: await addAccount('Bree Walsh', 'supervisor', { site: south })
  }

  /** An empty tunnel at North, under the superintendent of Tunnel A. */
  const addTunnel = () =>
    add('tunnels', { siteId: north.id, name: `Tunnel ${randomUUID()}`, superintendentId: accounts.superintendentA.id })

  return {
    password,
    accounts,
    north,
    south,
    drillers,
    fitters,
    tunnelA: await add('tunnels', { siteId: north.id, name: 'Tunnel A', superintendentId: accounts.superintendentA.id }),
    tunnelB: await add('tunnels', { siteId: north.id, name: 'Tunnel B', superintendentId: accounts.superintendentB.id }),
    tunnelC: await add('tunnels', { siteId: south.id, name: 'Tunnel C' }),
    ana: await addEmployee('Ana Ruvo', { crew: drillers }),
    ben: await addEmployee('Ben Okoro', { crew: drillers }),
    ines: await addEmployee('Inés Muñoz', { crew: fitters }),
    addEmployee,
    addAccount,
    addTunnel
  }
}

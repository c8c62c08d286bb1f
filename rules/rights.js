export const ROLES = ['supervisor', 'superintendent', 'gate', 'employee']

export const clocksCrews = (account) => account.role === 'supervisor' || account.role === 'superintendent'
export const keepsGate = (account) => account.role === 'gate'
export const seesVisits = (account) => keepsGate(account) || clocksCrews(account)

export const mayClockAt = (account, siteId) => clocksCrews(account) && account.siteIds.includes(siteId)
export const mayKeepGateAt = (account, siteId) => keepsGate(account) && account.siteIds.includes(siteId)

/** Only this one account starts, clears and cancels the tunnel's call-outs, and reopens it. */
export const answersFor = (account, tunnel) =>
  account.role === 'superintendent' && tunnel.superintendentId === account.id && mayClockAt(account, tunnel.siteId)

export const handlesLeaveOf = (account, employee) =>
  employee.id === account.employeeId || account.crewIds.includes(employee.crewId)

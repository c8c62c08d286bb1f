// Plain data, which the preview reads too.

export const PASSWORD = 'adit-dev-password'

export const HANDSET_LOGINS = [
  { number: '1001', fullName: 'Thandi Mokoena', role: 'superintendent', about: 'Superintendent of Tunnel A' },
  { number: '1002', fullName: 'Pieter Nel', role: 'superintendent', about: 'Superintendent of Tunnel B' },
  { number: '2001', fullName: 'Sipho Dube', role: 'supervisor', about: 'Supervisor of a fresh crew' },
  { number: '2002', fullName: 'Lena Kruger', role: 'supervisor', about: 'Supervisor of the crew underground' },
  { number: '3001', fullName: 'Gift Banda', role: 'gate', about: 'Gate officer' },
  { number: '3002', fullName: 'Naledi Sithole', role: 'gate', about: 'Gate officer' },
  { number: '4001', fullName: 'Eli Moyo', role: 'employee', about: 'Employee' },
  { number: '4002', fullName: 'Warren Pillay', role: 'employee', about: 'Disabled account', disabled: true },
  { number: '5001', fullName: 'Bree Walsh', role: 'supervisor', about: 'Supervisor at South Decline' }
]

export const ADMINISTRATOR = { number: '9001', fullName: 'Farah Ismail', about: 'Administrator (console only)' }

export const LOGINS = [...HANDSET_LOGINS, ADMINISTRATOR]

import { at, timeAt } from './__fixtures__/shift.js'
import { silentHandsets } from './silentHandsets.js'

function isNamedAt1425 (particulars) {
  const handset = { clockingSiteIds: ['North'], lastHeardAt: at('14:24'), pending: 0, ...particulars }
  return silentHandsets([handset], 'North', timeAt('14:25')).length === 1
}

describe('the confirmation of a clear at 14:25', () => {
  it.each([
    ['was last heard at 05:40', { lastHeardAt: at('05:40') }],
    ['was last heard 2 minutes ago', { lastHeardAt: at('14:23') }],
    ['has never been heard', { lastHeardAt: null, pending: null }],
    ['still had an entry waiting', { pending: 1 }],
    ['did not say whether it had an entry waiting', { pending: null }],
    ['seems to have been heard in the future, which shows that this clock is wrong', { lastHeardAt: at('15:00') }]
  ])('names a handset that %s', (_, particulars) => {
    expect(isNamedAt1425(particulars)).toBe(true)
  })

  it.each([
    ['was just heard with nothing waiting', {}],
    ['clocks only at another site', { clockingSiteIds: ['South'], lastHeardAt: at('05:40') }],
    ['has been revoked', { revokedAt: at('06:00'), lastHeardAt: at('05:40') }]
  ])('leaves out a handset that %s', (_, particulars) => {
    expect(isNamedAt1425(particulars)).toBe(false)
  })
})

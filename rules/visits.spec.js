import { isOverstayed, visitProblems } from './visits.js'

const visit = {
  kind: 'external',
  name: 'Vera Lund',
  company: 'Lund Pumps',
  signatureSvg: '<svg><path d="M 0 0 L 0 40"/></svg>',
  inAt: '2027-03-03T22:00:00+02:00',
  expectedOutAt: '2027-03-04T02:00:00+02:00'
}

describe('a visit', () => {
  it('may run past midnight, and needs no vehicle', () => {
    expect(visitProblems(visit)).toEqual({})
  })

  it('may last exactly 24 hours', () => {
    expect(visitProblems({ ...visit, expectedOutAt: '2027-03-04T20:00:00Z' })).toEqual({})
  })

  it('by a company employee needs no signature', () => {
    expect(visitProblems({ ...visit, kind: 'employee', employeeId: 'ana', signatureSvg: null })).toEqual({})
  })

  it('by a company employee needs one picked from the roster', () => {
    expect(visitProblems({ ...visit, kind: 'employee' })).toEqual({ employeeId: 'employeeMissing' })
  })

  it.each([
    ['a blank name', 'name', '  ', 'nameMissing'],
    ['no company', 'company', undefined, 'companyMissing'],
    ['no signature', 'signatureSvg', null, 'signatureMissing'],
    ['a signature that is not SVG', 'signatureSvg', 'data:image/png;base64,AAAA', 'signatureNotSvg'],
    ['a signature of over 200 KB, counted in bytes', 'signatureSvg', `<svg>${'é'.repeat(102_400)}`, 'signatureTooLarge'],
    ['no departure', 'expectedOutAt', null, 'departureMissing'],
    ['a departure at the moment of arrival', 'expectedOutAt', '2027-03-03T20:00:00Z', 'departureTooEarly'],
    ['a departure over 24 hours away', 'expectedOutAt', '2027-03-04T20:00:01Z', 'stayTooLong']
  ])('is refused with %s', (_, field, value, problem) => {
    expect(visitProblems({ ...visit, [field]: value })).toEqual({ [field]: problem })
  })
})

describe('a visitor', () => {
  const expectedOutTime = Date.parse(visit.expectedOutAt)

  it('has not overstayed at the expected time', () => {
    expect(isOverstayed(visit, expectedOutTime)).toBe(false)
  })

  it('has overstayed a moment later', () => {
    expect(isOverstayed(visit, expectedOutTime + 1)).toBe(true)
  })

  it('has not overstayed once signed out, however late', () => {
    expect(isOverstayed({ ...visit, outAt: '2027-03-04T09:00:00Z' }, Date.parse('2027-03-05T00:00:00Z'))).toBe(false)
  })
})

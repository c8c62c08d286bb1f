import { randomUUID } from 'node:crypto'
import { HOUR, MINUTE, toInstant } from '@adit/rules'

import { calendarOf } from './calendar.mjs'
import { NORTH_REEF, SOUTH_DECLINE } from './places.mjs'
import { signatureOf } from './signature.mjs'

const external = (name, company, vehicle) => ({ kind: 'external', name, company, vehicle })

const EARLIER_VISITORS = [
  external('Yusuf Adams', 'Reefside Hydraulics', 'HT 42 KL GP'),
  external('Carol Naidoo', 'Mine health inspectorate', 'DW 18 RN GP'),
  external('Jabu Mahlangu', 'Far West Diesel', 'KLM 204 NW'),
  external('Melanie Fortuin', 'Clearair Ventilation'),
  external('Stefan Brits', 'Brits Conveyor Belting', 'FZ 77 BC GP'),
  external('Precious Maluleke', 'Lamproom Safety Supplies', 'JP 05 XS GP'),
  external('Daniel Oosthuizen', 'Datum Mine Survey', 'HRD 661 NW')
]

// Hours from now.
const stayingNow = ({ crews: { geology: { people: [colleague] } } }) => [
  { visitor: external('Marius Steyn', 'Steyn Pump Repairs', 'CX 93 MV GP'), from: -4.75, until: -0.75 },
  { visitor: external('Priya Govender', 'Strata Rock Engineering', 'LB 26 TF GP'), from: -2.2, until: 5.8 },
  { visitor: external('Tendai Chikore', 'Winder & Hoist Services'), from: -0.6, until: 3.4 },
  {
    visitor: { kind: 'employee', employeeId: colleague.id, name: colleague.fullName, company: SOUTH_DECLINE.name },
    from: -1.4,
    until: 6.6
  }
]

export function visitHistory ({ mine, now, between }) {
  const { accounts, handsets } = mine
  const hosts = [1001, 1002, 2002].map((number) => accounts[number].employeeId)
  const atGate = (number, time, record) =>
    ({ time, account: accounts[number], handset: handsets.gate, route: 'visits', record })

  const signIn = (visitor, time, expectedOutTime) => atGate(3001, time, {
    id: randomUUID(),
    siteId: NORTH_REEF.id,
    ...visitor,
    hostId: hosts[between(0, hosts.length - 1)],
    signatureSvg: visitor.kind === 'external' ? signatureOf(visitor.name) : null,
    inAt: toInstant(time),
    expectedOutAt: toInstant(expectedOutTime)
  })

  const calendar = calendarOf(NORTH_REEF, now)
  const arrivals = [-6, -5, -4, -3, -2, -1].flatMap((day) => [calendar.time(day, 8), calendar.time(day, 12)])

  const earlier = arrivals.flatMap((hour, index) => {
    const time = hour + between(0, 90) * MINUTE
    const signedIn = signIn(EARLIER_VISITORS[index % EARLIER_VISITORS.length], time, time + 4 * HOUR)
    const outTime = time + between(50, 230) * MINUTE
    return [signedIn, atGate(index % 2 ? 3002 : 3001, outTime, { ...signedIn.record, outAt: toInstant(outTime) })]
  })

  const onSite = stayingNow(mine)
    .map(({ visitor, from, until }) => signIn(visitor, now + from * HOUR, now + until * HOUR))

  return [...earlier, ...onSite]
}

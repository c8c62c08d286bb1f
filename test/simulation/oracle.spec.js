// An oracle that excused too much would pass any roll.

import { beforeEach, it } from 'node:test'
import { expect } from 'expect'

import { createOracle } from './shift/oracle'
import { timeOf } from './stage/timeline'

const [ana, H1, S] = ['Ana', 'H1', 'S'].map((name) => ({ name }))
let oracle, now

beforeEach(() => { oracle = createOracle(() => now) })

/** Ana really goes `direction`, and H1 makes a punch whose id is the time. */
function cross (time, direction, says = direction) {
  now = timeOf(time)
  oracle.crossed(ana, direction)
  oracle.noted(ana, { id: time, says, isPunch: true, madeOn: H1 })
}

const sendToS = (...ids) => ids.forEach((id) => oracle.downloaded(S, { id }))
const evidenceOnS = () => oracle.evidenceOf(ana, S).evidence

it('places an In elsewhere until it has reached the handset', () => {
  cross('05:50', 'in')

  expect(oracle.evidenceOf(ana, S)).toMatchObject({ evidence: 'elsewhere', missing: [{ madeOn: H1 }] })
})

it('takes a scanned In as held', () => {
  cross('05:50', 'in')
  oracle.scanned(S, { id: '05:50' })

  expect(evidenceOnS()).toBe('held')
})

it('takes the latest In as held, whatever is missing before it', () => {
  cross('05:50', 'in')
  oracle.crossed(ana, 'out')
  cross('10:30', 'in')
  sendToS('10:30')

  expect(evidenceOnS()).toBe('held')
})

it('takes an Out made on the way in as held only beside the Out before it', () => {
  cross('05:50', 'in')
  cross('10:00', 'out')
  cross('10:30', 'in', 'out')
  sendToS('05:50', '10:30')
  expect(evidenceOnS()).toBe('elsewhere')

  sendToS('10:00')

  expect(evidenceOnS()).toBe('held')
})

it('finds no evidence in an Out made on the way in, if nobody recorded the way out', () => {
  cross('05:50', 'in')
  oracle.crossed(ana, 'out')
  cross('10:30', 'in', 'out')
  sendToS('05:50', '10:30')

  expect(evidenceOnS()).toBe('readsAsAnExit')
})

it('excuses a mis-tap only until its undoing has reached the handset', () => {
  cross('05:50', 'in')
  const undo = oracle.misTapped(ana, { id: 'tap', madeOn: H1 })
  sendToS('05:50', 'tap')
  expect(evidenceOnS()).toBe('misTapped')

  undo()
  oracle.downloaded(S, { id: 'tap', undoneAt: '14:06' })

  expect(evidenceOnS()).toBe('held')
})

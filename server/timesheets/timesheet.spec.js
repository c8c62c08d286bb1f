import { describe, it } from 'node:test'
import { HOUR, LONGEST_SHIFT_MS, MINUTE, SECOND } from '@adit/rules'
import { expect } from 'expect'
import fc from 'fast-check'

import { at, punchIn, punchOut, setAside, sheetOf, ZONE } from './__fixtures__/records.js'
import { dayAfter, periodOf } from './period.js'
import { MARGIN_MS } from './timesheet.js'

const check = (...args) => fc.assert(fc.property(...args), { seed: 20270309, numRuns: 300 })

const mostly = (usual, ...others) => fc.oneof({ weight: 3, arbitrary: fc.constant(usual) }, fc.constantFrom(...others))
const upTo = (max) => fc.noBias(fc.integer({ min: 0, max }))

const step = fc.record({
  gap: fc.oneof(upTo(150 * SECOND), upTo(6 * HOUR), upTo(18 * HOUR)),
  source: mostly('punch', 'markOut', 'sighting'),
  direction: fc.constantFrom('in', 'out'),
  tunnelId: fc.constantFrom('A', 'A', 'B', 'C'),
  geoStatus: mostly('accepted', 'rejected', 'noFix'),
  isUndone: mostly(false, true)
})

const histories = fc.array(step, { maxLength: 30, size: 'max' }).map((steps) => {
  let time = at('03-02 00:00')
  return steps.map(({ gap, ...record }, index) => {
    time += gap
    const ofItsSource = record.source === 'markOut' ? { direction: 'out' } : { isUndone: false }
    return { ...record, ...ofItsSource, id: `record ${index}`, time }
  })
})

const spansOf = (sheet) => sheet.shifts.map(({ day, start, end }) => [day, start.id, end.id])
const exceptionsOf = (sheet) => sheet.exceptions.map(({ clocking, problems }) => `${clocking.id} ${problems}`)

describe('any timesheet', () => {
  it('has every record in a shift or in an exception', () => check(histories, (records) => {
    const { lines, exceptions } = sheetOf(records)
    const isListed = (line) => exceptions.includes(line)
    const repeatsOneListed = ({ clocking, isRepeat }) => isRepeat && exceptions.some((other) =>
      other.clocking.direction === clocking.direction && Math.abs(other.clocking.time - clocking.time) < 10 * MINUTE)

    expect(lines.filter((line) => line.shift || isListed(line) || repeatsOneListed(line))).toHaveLength(records.length)
  }))

  it('pays only from an accepted In to an accepted Out under 16 hours later', () => check(histories, (records) => {
    const payable = records.filter((one) => one.source !== 'sighting' && one.geoStatus === 'accepted' && !one.isUndone)
    const directionOf = ({ id }) => payable.find((record) => record.id === id)?.direction

    for (const { start, end, minutes } of sheetOf(records).shifts) {
      expect([directionOf(start), directionOf(end)]).toEqual(['in', 'out'])
      expect(minutes).toBeGreaterThanOrEqual(0)
      expect(end.time - start.time).toBeLessThan(LONGEST_SHIFT_MS)
    }
  }))

  it('pays no minute twice', () => check(histories, (records) => {
    const edges = sheetOf(records).shifts.flatMap(({ start, end }) => [start.time, end.time])

    expect(edges).toEqual(edges.toSorted((a, b) => a - b))
  }))

  it('is the same in whatever order the records were uploaded', () => {
    const shuffled = histories.chain((records) =>
      fc.tuple(fc.constant(records), fc.shuffledSubarray(records, { minLength: records.length })))

    check(shuffled, ([records, reordered]) => { expect(spansOf(sheetOf(reordered))).toEqual(spansOf(sheetOf(records))) })
  })

  it('is the sum of its days, each worked out from the records near it alone', () => {
    const days = Array.from({ length: 25 }, (_, index) => dayAfter('2027-03-01', index))
    const periods = days.map((day) => periodOf(day, day, ZONE))
    const isNear = (period) => ({ time }) => time >= period.startTime - MARGIN_MS && time < period.endTime + MARGIN_MS

    check(histories, (records) => {
      const daily = periods.map((period) => sheetOf(records.filter(isNear(period)), { period }))

      expect(daily.flatMap(spansOf)).toEqual(spansOf(sheetOf(records)))
      expect(daily.flatMap(exceptionsOf).sort()).toEqual(exceptionsOf(sheetOf(records)).sort())
    })
  })

  it('pays as if a record that is set aside had never been made', () => check(histories, fc.nat(), (records, pick) => {
    fc.pre(records.length > 0)
    const unwanted = records[pick % records.length]

    expect(spansOf(sheetOf(records, { corrections: [setAside(unwanted)] })))
      .toEqual(spansOf(sheetOf(records.filter((record) => record !== unwanted))))
  }))

  it('pays well-clocked shifts in full, whichever punches a second handset repeats', () => {
    const minutes = fc.noBias(fc.integer({ min: 5, max: 959 }))
    const rota = fc.array(fc.record({ rest: minutes, work: minutes, isRepeated: fc.boolean() }))

    check(rota, (shifts) => {
      let time = at('03-02 00:00')
      const punchesAfter = (wait, punch, isRepeated) => {
        time += wait * MINUTE
        return (isRepeated ? [0, 90 * SECOND] : [0]).map((delay) => punch('00:00', { time: time + delay }))
      }
      const records = shifts.flatMap(({ rest, work, isRepeated }) =>
        [...punchesAfter(rest, punchIn, isRepeated), ...punchesAfter(work, punchOut, isRepeated)])

      expect(sheetOf(records)).toMatchObject({ minutes: shifts.reduce((sum, { work }) => sum + work, 0), exceptions: [] })
    })
  })
})

import { setImmediate as nextTurn } from 'node:timers/promises'
import { SECOND } from '@adit/rules'
import { createClock } from '@sinonjs/fake-timers'

const timersOf = ({ setTimeout, clearTimeout, setInterval, clearInterval }) =>
  ({ setTimeout, clearTimeout, setInterval, clearInterval })

const REAL_TIMERS = timersOf(globalThis)

/** A time of day, such as '05:50', on Monday 1 March 2027. */
export const timeOf = (timeOfDay) => Date.parse(`2027-03-01T${timeOfDay}Z`)

/**
 * The true time, for handsets and server alike. It moves only when everything has come to rest, and then straight to
 * the next moment that the story waits for. The app's timers that fell due on the way fire once, as on a phone that wakes.
 */
export function createTimeline () {
  const clock = createClock(timeOf('05:00'))
  const appointments = []
  const errands = []

  const until = (time) => new Promise((resolve) => {
    appointments.splice(appointments.findLastIndex((other) => other.time <= time) + 1, 0, { time, resolve })
  })
  const wait = (ms) => until(clock.now + ms)

  /** Does real `work`, such as a request to the server, while time stands still. One at a time, so that nothing races. */
  const outside = (work) => new Promise((resolve) => errands.push({ work, resolve }))

  /** Lets the seconds pass until `promise` settles, for it may be waiting on one of the app's timers. */
  async function waitFor (promise) {
    const hasSettled = promise.then(() => true, () => true)
    await wait(0)
    while (!await Promise.race([hasSettled, false])) await wait(SECOND)
    return promise
  }

  async function step () {
    if (errands.length > 0) {
      const { work, resolve } = errands.shift()
      Object.assign(globalThis, REAL_TIMERS)
      resolve(await work())
      Object.assign(globalThis, timersOf(clock))
    } else if (appointments.length === 0) {
      throw new Error('The story is waiting for something that will never happen.')
    } else if (appointments[0].time > clock.now) {
      clock.jump(appointments[0].time - clock.now)
    } else {
      appointments.shift().resolve()
    }
  }

  async function run (story) {
    Object.assign(globalThis, timersOf(clock))
    try {
      const telling = story()
      const isOver = telling.then(() => true, () => true)
      while (!await Promise.race([isOver, nextTurn(false)])) await step()
      return await telling
    } finally {
      Object.assign(globalThis, REAL_TIMERS)
    }
  }

  return { now: () => clock.now, until, wait, waitFor, outside, run }
}

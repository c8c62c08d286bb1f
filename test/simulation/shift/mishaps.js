// What befalls a handset during a shift.

import { DAY, HOUR, MINUTE, SECOND } from '@adit/rules'

import { AT_THE_PORTAL, OUTSIDE_BY_500_M } from '../../fakeServer/cannedMine'
import { ANSWER_LOST, AT_ONCE, NO_FIX, REQUEST_LOST, timeOf } from '../stage'
import { RATES } from './rates'

const BAD_FIXES = [NO_FIX, OUTSIDE_BY_500_M, { ...AT_THE_PORTAL, accuracyM: 120 }]

// Trouble starts just before or during the times when people pass the portal, since that is when it can do harm.
const BUSY_TIMES = [['05:10', '05:50'], ['10:45', '11:20'], ['13:20', '14:00'], ['14:00', '14:25']]
const LAST_TROUBLE_ENDS = timeOf('16:00')

const aBadMoment = ({ chance, sometime }) => sometime(...chance.pick(BUSY_TIMES))

const aWhile = ({ chance, timeline }) =>
  timeline.until(Math.min(timeline.now() + chance.span(2 * MINUTE, 10 * HOUR), LAST_TROUBLE_ENDS))

const anError = ({ chance }) => chance.pick([-1, 1]) * chance.span(10 * SECOND, DAY)

function fateOnPoorSignal (chance) {
  if (chance.of(RATES.requestLostOnPoorSignal)) return REQUEST_LOST
  if (chance.of(RATES.answerLostOnPoorSignal)) return ANSWER_LOST
  return { upMs: chance.span(100, 25 * SECOND), downMs: chance.span(100, 25 * SECOND) }
}

async function troubleSignal (shift, handset) {
  const { chance, meanwhile, sometime } = shift
  const spells = { noConnection: 0, deadLink: 0, poorSignal: 0 }

  async function spell (kind, start, end) {
    await start
    if (spells[kind]++ === 0 && kind === 'noConnection') handset.world.setFlightMode(true)
    await end(shift)
    if (--spells[kind] === 0 && kind === 'noConnection') handset.world.setFlightMode(false)
  }

  handset.link.fateOf = ({ method }) => {
    if (spells.deadLink) return REQUEST_LOST
    if (method === 'POST' && chance.of(RATES.appIsKilledDuringUpload)) {
      meanwhile(handset.kill())
      return ANSWER_LOST
    }
    return spells.poorSignal ? fateOnPoorSignal(chance) : AT_ONCE
  }

  const anOutage = () => chance.pick(['noConnection', 'deadLink'])
  await Promise.all([
    chance.of(RATES.losesSignal) && spell(anOutage(), aBadMoment(shift), aWhile),
    chance.of(RATES.hasPoorSignal) && spell('poorSignal', aBadMoment(shift), aWhile),
    chance.of(RATES.hasNoSignalAtTheBlast) && spell(anOutage(), sometime('13:20', '14:15'), () => sometime('14:30', '16:00'))
  ])
}

async function failGps (shift, handset) {
  await aBadMoment(shift)
  shift.gpsFixes.set(handset, shift.chance.pick(BAD_FIXES))
  await aWhile(shift)
  shift.gpsFixes.set(handset, AT_THE_PORTAL)
}

async function killApp (shift, handset) {
  await aBadMoment(shift)
  await handset.kill()
  await shift.timeline.wait(shift.chance.span(5 * SECOND, 30 * MINUTE))
  await handset.open()
}

/** An app that was closed for this stays closed until someone next needs it. */
async function moveClock ({ chance, timeline }, handset, ms) {
  if (chance.of(RATES.clockChangesWhileAppIsClosed)) await handset.kill()
  handset.world.clockErrorMs += ms
  // One that is open sees the new time at its next tick.
  await timeline.wait(SECOND)
}

async function jumpClock (shift, handset) {
  const jumpMs = anError(shift)
  await aBadMoment(shift)
  await moveClock(shift, handset, jumpMs)
  if (!shift.chance.of(RATES.clockIsPutRight)) return

  await aWhile(shift)
  await moveClock(shift, handset, -jumpMs)
}

export function sufferMishaps (shift, handset) {
  const { chance } = shift
  if (chance.of(RATES.clockStartsWrong)) handset.world.clockErrorMs = anError(shift)

  return Promise.all([
    troubleSignal(shift, handset),
    chance.of(RATES.gpsFails) && failGps(shift, handset),
    chance.of(RATES.appIsKilled) && killApp(shift, handset),
    chance.of(RATES.clockJumps) && jumpClock(shift, handset)
  ])
}

// What the handsets show once a shift's troubles are over.

import { MINUTE } from '@adit/rules'

import { selectQueue } from '../../../src/store/records'
import { selectRingingAlarms } from '../../../src/store/roll'
import { AT_ONCE } from '../stage'

async function rollsOn (handset) {
  const rolls = []
  for (const callOut of await handset.callOuts()) {
    const { state, startedAt, clearedAt, reopenedAt } = callOut
    const rows = (await handset.rows(callOut)).map(({ list, name, reason, since }) => [list, name, reason, since].join(' '))
    rolls.push({ callOut: [state, startedAt, clearedAt, reopenedAt].join(' '), rows })
  }
  return rolls
}

/** The apps are opened, with good signal, and left for longer than the longest backoff. Nobody presses "Retry now". */
export async function aftermathOf ({ handsets, timeline }) {
  for (const handset of handsets) {
    handset.link.fateOf = () => AT_ONCE
    await handset.open()
  }
  for (let round = 0; round < 4; round++) await timeline.wait(5 * MINUTE)

  const onEach = (look) => Promise.all(handsets.map(look))
  const queues = await onEach((handset) => handset.select(selectQueue))
  const alarms = await handsets[0].select(selectRingingAlarms)
  return {
    stillQueued: queues.flat().map(({ route, state, error }) => [route, state, error?.code].join(' ')),
    rollsByHandset: await onEach(rollsOn),
    namedInAlarms: alarms.flatMap(({ people }) => people.map(({ name }) => name))
  }
}

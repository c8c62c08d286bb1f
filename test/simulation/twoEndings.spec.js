// The superintendent's two handsets both know a call-out, and then each acts on it with no signal.

import { MINUTE } from '@adit/rules'
import { expect } from 'expect'

import { selectQueue } from '../../src/store/records'
import { selectClosingCallOut } from '../../src/store/roll'
import { alarmsOn, loseSignal, regainSignal, scenario } from './scenario'

async function startOnBoth ({ S, spare, at }) {
  await at('14:00')
  const callOut = await S.startCallOut()
  await at('14:01')
  loseSignal(S, spare)
  return callOut
}

scenario('a clear is kept, and contested, though the other handset has cancelled the call-out', async (stage) => {
  const { H1, S, spare, ana, at } = stage
  const callOut = await startOnBoth(stage)
  await H1.clock(ana, 'in')
  await at('14:25')
  await spare.clear(callOut)
  await at('14:40')
  regainSignal(S)
  await S.cancel(callOut)

  regainSignal(spare)
  await at('14:45')

  expect(await spare.select(selectQueue)).toEqual([])
  expect(await alarmsOn(H1)).toEqual([{ contested: ['Ana Ruvo'] }])
})

scenario('two clears of one call-out are both kept', async (stage) => {
  const { S, spare, at, stored } = stage
  const callOut = await startOnBoth(stage)
  await at('14:25')
  await S.clear(callOut)
  await at('14:30')
  await spare.clear(callOut)

  regainSignal(S, spare)
  await at('14:45')

  expect(await stored('call_outs'))
    .toMatchObject([{ clearedAt: '2027-03-01T14:25:00.000Z' }, { clearedAt: '2027-03-01T14:30:00.000Z' }])
})

scenario('a call-out that only the spare clears stays one record, even on a clock that has jumped', async (stage) => {
  const { spare, at, stored } = stage
  const callOut = await startOnBoth(stage)
  spare.world.clockErrorMs = -90 * MINUTE
  await at('14:25')
  await spare.clear(callOut)

  regainSignal(spare)
  await at('14:45')

  expect(await stored('call_outs')).toMatchObject([{ id: callOut.id, state: 'cleared' }])
})

scenario('a tunnel that is reopened on both handsets is open, and neither is refused', async (stage) => {
  const { H1, S, spare, at, mine } = stage
  const callOut = await startOnBoth(stage)
  regainSignal(S, spare)
  await spare.clear(callOut)
  await at('15:00')
  loseSignal(S, spare)
  await S.reopen()
  await at('15:05')
  await spare.reopen()

  regainSignal(S, spare)
  await at('15:10')

  expect(await H1.select(selectClosingCallOut, mine.tunnelId)).toBeUndefined()
  expect([...await S.select(selectQueue), ...await spare.select(selectQueue)]).toEqual([])
})

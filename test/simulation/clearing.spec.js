import { expect } from 'expect'

import { alarmsOn, loseSignal, namesOn, regainSignal, scenario, serverRoll } from './scenario'

scenario('an In that reaches the server while the confirmation is open stops the clear', async ({ H1, S, ana, at }) => {
  await at('14:00')
  const callOut = await S.startCallOut()
  await S.openConfirmation()
  await H1.clock(ana, 'in')
  expect(await namesOn(S)).toEqual({})

  await expect(S.clear(callOut)).rejects.toThrow('rollNotEmpty')

  expect(await S.callOuts()).toMatchObject([{ state: 'open' }])
  expect(await namesOn(S)).toEqual({ inside: ['Ana Ruvo'] })
})

scenario('the confirmation names H2, its user and 05:40, when it was last heard', async ({ H2, S, at, stored }) => {
  await at('05:40')
  loseSignal(H2)
  await at('14:00')
  const callOut = await S.startCallOut()
  await S.openConfirmation()

  const named = [
    { id: H2.id, name: expect.stringMatching(/^H2 /), lastUserName: 'Lena Kruger', lastHeardAt: '2027-03-01T05:40:00.000Z' }
  ]
  expect(await S.silentHandsets()).toMatchObject(named)
  await S.clear(callOut)
  expect(await stored('call_outs')).toMatchObject([{ state: 'cleared', silentHandsets: named }])
})

scenario('scanning H2 twice with no signal puts its In on the roll once, and counts as hearing it', async (stage) => {
  const { H1, H2, S, spare, ana, at, stored } = stage
  await at('05:40')
  loseSignal(H1, H2, S, spare)
  await at('05:50')
  await H2.clock(ana, 'in')
  await at('14:00')
  await S.startCallOut()

  await S.scan(H2)
  await S.scan(H2)

  expect(await namesOn(S)).toEqual({ inside: ['Ana Ruvo'] })
  expect(await S.silentHandsets()).toMatchObject([{ id: H1.id }, { id: spare.id }])

  regainSignal(S, H2)
  await at('14:30')
  expect(await stored('punches')).toMatchObject([{ handsetId: H2.id }])
  expect(await stored('sightings')).toEqual([])
  expect(await namesOn(S)).toEqual({ inside: ['Ana Ruvo'] })
})

scenario('call-outs started offline on S and a spare are one once both sync', async ({ H1, S, spare, at }) => {
  loseSignal(S, spare)
  await at('14:00')
  const first = await S.startCallOut()
  await at('14:03')
  const second = await spare.startCallOut()

  regainSignal(spare, S)
  await at('14:05')

  const merged = { state: 'open', startedAt: first.startedAt, ids: [second.id, first.id] }
  for (const handset of [S, spare, H1]) expect(await handset.callOuts()).toMatchObject([merged])
  expect((await serverRoll(S, first)).callOut).toMatchObject({ id: second.id, startedAt: first.startedAt })
})

scenario("a clear from 14:25 that syncs at 22:05 leaves a spare's 22:00 call-out open", async ({ H1, S, spare, at }) => {
  loseSignal(S)
  await at('14:00')
  const afternoon = await S.startCallOut()
  await at('14:25')
  await S.clear(afternoon)
  await at('22:00')
  const night = await spare.startCallOut()
  await at('22:05')
  regainSignal(S)
  await at('22:06')

  for (const handset of [S, spare, H1]) {
    expect(await handset.callOuts()).toMatchObject([{ id: night.id, state: 'open' }, { id: afternoon.id, state: 'cleared' }])
  }
})

scenario('an In from 14:12 that arrives after an offline clear contests it, with an alarm', async ({ H1, H2, S, ana, at }) => {
  await at('14:00')
  const callOut = await S.startCallOut()
  loseSignal(S, H2)
  await at('14:12')
  await H2.clock(ana, 'in')
  await at('14:25')
  await S.clear(callOut)
  await at('14:40')
  regainSignal(S)
  await at('14:50')
  expect(await alarmsOn(S)).toEqual([])

  regainSignal(H2)
  await at('14:50:02')

  expect(await S.callOuts()).toMatchObject([{ state: 'cleared', contested: true }])
  for (const handset of [S, H1, H2]) expect(await alarmsOn(handset)).toEqual([{ contested: ['Ana Ruvo'] }])
})

scenario('a mark-out on S, and an offline Out on H1 ten minutes later, sound no alarm', async ({ H1, S, ana, at }) => {
  await at('05:50')
  await H1.clock(ana, 'in')
  loseSignal(H1)
  await at('14:00')
  const callOut = await S.startCallOut()
  await S.markOut(callOut, ana)
  await S.clear(callOut)
  await at('14:10')
  await H1.clock(ana, 'out')

  regainSignal(H1)
  await at('14:15')

  expect(await alarmsOn(S)).toEqual([])
  expect(await namesOn(S)).toEqual({ confirmedOut: ['Ana Ruvo'] })
})

scenario('an In three minutes after the clear is saved, and sounds the alarm', async ({ H1, H2, S, ana, at, stored }) => {
  await at('14:00')
  const callOut = await S.startCallOut()
  await at('14:25')
  await S.clear(callOut)
  await at('14:28')
  await H1.clock(ana, 'in')
  await at('14:28:02')

  expect(await stored('punches')).toMatchObject([{ direction: 'in', geoStatus: 'accepted' }])
  for (const handset of [S, H1, H2]) expect(await alarmsOn(handset)).toEqual([{ enteredClosed: ['Ana Ruvo'] }])
})

import { createChance } from './chance'
import { startHandset } from './handset'
import { createTimeline } from './timeline'

export { NO_FIX } from './handset'
export * from './link'
export * from './servers'
export { timeOf } from './timeline'

/** Tells a `story` that starts at 05:00, with four handsets signed in, online and in step with the server. */
export async function play (serverToOpen, story, seed = 0) {
  const timeline = createTimeline()
  const server = await serverToOpen.open(timeline.now)
  const stage = { timeline, server, chance: createChance(seed) }
  const { supervisor, otherSupervisor, superintendentA, gate } = server.mine.users
  const start = (name, user) => startHandset(stage, { name, user })

  return timeline.run(async () => story({
    ...stage,
    H1: await start('H1', supervisor),
    H2: await start('H2', otherSupervisor),
    S: await start('S', superintendentA),
    spare: await start('Spare', superintendentA),
    startGate: () => start('Gate', gate)
  }))
}

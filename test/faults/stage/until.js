import { setTimeout as sleep } from 'node:timers/promises'
import { MINUTE } from '@adit/rules'

// Only a test that is going to fail waits this long.
const PATIENCE_MS = 3 * MINUTE

/** Repeats `attempt` until it answers with something true, and answers with that. */
export async function until (attempt, explain = () => String(attempt)) {
  const deadline = Date.now() + PATIENCE_MS
  for (let tries = 0; Date.now() < deadline; tries++) {
    const outcome = await attempt()
    if (outcome) return outcome
    await sleep(Math.min(tries * 5, 100))
  }
  throw new Error(`Gave up waiting for: ${explain()}`)
}

import { once } from 'node:events'
import { Worker } from 'node:worker_threads'

const THREADS = [0, 1]

// A shift's garbage dies young, and with this much room it is seldom copied.
const resourceLimits = { maxYoungGenerationSizeMb: 192 }

export const seedsUpTo = (last) => Array.from({ length: last }, (_, index) => index + 1)

/** Plays shifts against the fake server. Answers with a function from a fact to the seeds that showed it. */
export async function runShifts (seeds) {
  const messages = await Promise.all(THREADS.map((thread) => {
    const workerData = seeds.filter((seed) => seed % THREADS.length === thread)
    return once(new Worker(require.resolve('./worker'), { workerData, resourceLimits }), 'message')
  }))

  const found = messages.flat(2).sort((a, b) => a.seed - b.seed)
  return (wanted) => found.filter(({ fact }) => fact === wanted).map(({ seed }) => seed)
}

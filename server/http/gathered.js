import { setTimeout as sleep } from 'node:timers/promises'
import DataLoader from 'dataloader'

// So that one slow call holds up no other.
const LONGEST_WAIT_MS = 100

/**
 * Turns a function from many inputs to as many results into a function of one input. Requests that arrive while a call
 * is under way share the next one, and so one query and one commit. No result is used twice.
 */
export function gathered (handleMany) {
  let lastCall
  const lastCallEnded = () => Promise.race([Promise.allSettled([lastCall]), sleep(LONGEST_WAIT_MS)])

  const loader = new DataLoader((inputs) => (lastCall = handleMany(inputs)), {
    cache: false,
    maxBatchSize: 200,
    batchScheduleFn: (startCall) => lastCallEnded().then(() => setImmediate(startCall))
  })
  return (input) => loader.load(input)
}

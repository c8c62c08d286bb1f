import { parentPort, workerData as seeds } from 'node:worker_threads'

import { factsOf } from './shift/facts'
import { runShift } from './shift/runShift'
import { fakeServer } from './stage'

async function main () {
  const found = []
  for (const seed of seeds) {
    const result = await runShift(fakeServer, seed)
      .catch((cause) => { throw new Error(`Shift ${seed} broke off.`, { cause }) })
    found.push(...factsOf(result).map((fact) => ({ fact, seed })))
  }
  parentPort.postMessage(found)
}

main()

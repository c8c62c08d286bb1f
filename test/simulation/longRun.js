// npm run test:simulation:long [-- FIRST_SEED LAST_SEED]

import { runShifts, seedsUpTo } from './runShifts'
import { VERDICTS } from './shift/verdict'

const LINES = {
  endedInAClear: 'Shifts that ended in a clear',
  queueLeft: 'Shifts that left something in a queue',
  rollsDiffer: 'Shifts that left handsets with different rolls',
  clearOverNobody: 'Clears with nobody inside',
  clearOverSomeone: 'Clears with someone inside, of which:',
  ...Object.fromEntries(Object.entries(VERDICTS).map(([verdict, words]) => [verdict, `  ${words}`]))
}

const FAILURES = ['held', 'queueLeft', 'rollsDiffer']

async function main ([first = 1, last = 10_000]) {
  const seeds = seedsUpTo(last).filter((seed) => seed >= first)
  if (seeds.length === 0) throw new Error('Give the first seed and the last, as whole numbers from 1.')
  const seedsWith = await runShifts(seeds)

  const print = (count, words) => console.log(`${String(count).padStart(6)}  ${words}`)
  print(seeds.length, 'Shifts')
  for (const [fact, words] of Object.entries(LINES)) {
    const found = seedsWith(fact)
    print(found.length, found.length > 0 ? `${words} (first in ${found.slice(0, 5).join(', ')})` : words)
  }

  if (FAILURES.some((fact) => seedsWith(fact).length > 0)) process.exitCode = 1
}

main(process.argv.slice(2).map(Number))

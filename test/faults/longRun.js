// npm run test:faults:long -- [FIRST_SEED]

import { SECOND } from '@adit/rules'

import { FAULT_NAMES, NO_FINDINGS, runShifts } from './stage/runShifts'
import { startServers } from './stage/servers'

const LEAST_RECORDS = 100_000
const LEAST_FAULTS = 1000
const SHIFTS = { crewCount: 4, crewSize: 240, stretchLength: 200 }

const printCount = (count, what) => console.log(`${String(count).padStart(7)}  ${what}`)

async function runSeed (seed) {
  const servers = await startServers(2)
  return runShifts(servers, { ...SHIFTS, seed }).finally(servers.stop)
}

async function main (firstSeed) {
  const runs = []
  const struck = []
  let recordCount = 0

  for (let seed = firstSeed; recordCount < LEAST_RECORDS || struck.length < LEAST_FAULTS; seed++) {
    const run = await runSeed(seed)
    runs.push(run)
    struck.push(...run.struck)
    recordCount += run.recordCount
    console.log(`Seed ${seed}: ${run.recordCount} records, ${run.struck.length} faults, ${JSON.stringify(run.findings)}`)
  }

  console.log()
  for (const name of FAULT_NAMES) printCount(struck.filter((each) => each === name).length, name)
  console.log()
  printCount(struck.length, 'faults')
  printCount(recordCount, 'records')
  for (const kind in NO_FINDINGS) {
    const { length } = runs.flatMap(({ findings }) => findings[kind])
    printCount(length, kind)
    if (length > 0) process.exitCode = 1
  }
  printCount(Math.round(performance.now() / SECOND), 'seconds')
}

main(Number(process.argv[2] ?? 1))

import { spawn } from 'node:child_process'
import { once } from 'node:events'
import { mkdtemp, rm, writeFile } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { text } from 'node:stream/consumers'
import { fileURLToPath } from 'node:url'

const MAIN = fileURLToPath(new URL('../main.js', import.meta.url))
const REPORT_MEMORY = new URL('reportMemory.js', import.meta.url).href
const NODE = [process.execPath, '--max-old-space-size=512', '--import', REPORT_MEMORY]

// A process inherits its parent's peak memory, so a small shell stands between the test and the command.
const THROUGH_A_SHELL = ['-c', '"$@"; exit $?', 'sh']

/** Runs the command as npm would for a user whose folder holds `files`, under a memory cap of 512 MB. */
export async function runAdmin (databaseUrl, args, { files = {}, input = '', env } = {}) {
  const folder = await mkdtemp(join(tmpdir(), 'adit-admin-'))
  for (const [name, bytes] of Object.entries(files)) await writeFile(join(folder, name), bytes)

  const child = spawn('sh', [...THROUGH_A_SHELL, ...NODE, MAIN, ...args], {
    env: { ...process.env, DATABASE_URL: databaseUrl, INIT_CWD: folder, ...env },
    stdio: ['pipe', 'pipe', 'pipe', 'pipe']
  })
  child.stdin.end(input)
  const [[status], output, errors, peakKb] = await Promise.all([once(child, 'close'), ...child.stdio.slice(1).map(text)])

  await rm(folder, { recursive: true })
  return { status, output, errors, peakMb: parseInt(peakKb) / 1024 }
}

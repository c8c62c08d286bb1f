import { spawnSync } from 'node:child_process'
import { once } from 'node:events'
import { createServer } from 'node:net'
import { describe, it } from 'node:test'
import { fileURLToPath } from 'node:url'
import { expect } from 'expect'

import { freePort, LOOPBACK } from './stack/ports.mjs'

const START = fileURLToPath(new URL('start.mjs', import.meta.url))

async function startWithNoDatabase (settings) {
  const DATABASE_URL = `postgres://${LOOPBACK}:${await freePort()}/adit_dev`
  const env = { ...process.env, DATABASE_URL, PORT: '0', RCT_METRO_PORT: '0', PREVIEW_PORT: '0', ...settings }
  const { status, stdout, stderr } = spawnSync(process.execPath, [START], { env, encoding: 'utf8' })
  return { status, lines: (stdout + stderr).trim().split('\n') }
}

describe('npm run dev', () => {
  it('says in one line that PostgreSQL is not there', async () => {
    expect(await startWithNoDatabase()).toEqual({ status: 1, lines: [expect.stringMatching(/^PostgreSQL .* Start it/)] })
  })

  it('says in one line which port is taken, and how to choose another', async (test) => {
    const other = createServer().listen(0, LOOPBACK)
    test.after(() => other.close())
    await once(other, 'listening')
    const { port } = other.address()

    expect(await startWithNoDatabase({ PREVIEW_PORT: port }))
      .toEqual({ status: 1, lines: [`Port ${port} is in use. Set PREVIEW_PORT to a free port.`] })
  })
})

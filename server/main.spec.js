import { spawn } from 'node:child_process'
import { once } from 'node:events'
import { connect } from 'node:net'
import { text } from 'node:stream/consumers'
import { after, describe, it } from 'node:test'
import { fileURLToPath } from 'node:url'
import { expect } from 'expect'

import { recordsFor, signatureOf } from '../test/support/apiRecords.mjs'
import { loadSmallMine } from '../test/support/smallMine.mjs'
import { createTestDatabase } from '../test/support/testDatabase.mjs'

const { db, url, drop } = await createTestDatabase()
const mine = await loadSmallMine(db)

// Half of a 512 MB machine, which is what Node gives its heap there. Running out would end the process.
const server = spawn(process.execPath, ['--max-old-space-size=256', fileURLToPath(new URL('main.js', import.meta.url))], {
  env: { ...process.env, DATABASE_URL: url, PORT: '0', TLS_CERT_FILE: '', TLS_KEY_FILE: '' },
  stdio: ['ignore', 'pipe', 'inherit']
})
const exit = once(server, 'exit')
after(() => {
  server.kill('SIGKILL')
  return drop()
})
const address = new URL(/http:\S+/.exec(await once(server.stdout, 'data'))[0])

async function post (path, body, token) {
  const headers = { 'content-type': 'application/json', authorization: `Bearer ${token}` }
  const answer = await fetch(new URL(path, address), { method: 'POST', headers, body })
  return { status: answer.status, body: await answer.json() }
}

const credentials = { employeeNumber: mine.accounts.gate.number, password: mine.password }
const { accessToken } = (await post('/auth/login', JSON.stringify(credentials))).body

const largeVisit = () => ({ route: 'visits', record: recordsFor(mine).visit({ signatureSvg: signatureOf(200_000) }) })
const LARGE_BATCH = new Blob([JSON.stringify({ items: Array.from({ length: 25 }, largeVisit) })])

/** Announces a batch, and sends none of it. */
function announceBatch (bytes) {
  const socket = connect(address.port, address.hostname)
  socket.write(`POST /batch HTTP/1.1\r\nHost: adit\r\nAuthorization: Bearer ${accessToken}\r\n` +
    `Content-Type: application/json\r\nContent-Length: ${bytes}\r\n\r\n`)
  return socket
}

/** Starts more large uploads than there is room for, and lets them all stall. */
async function stallUploads () {
  const sockets = [announceBatch(5e6), announceBatch(5e6), announceBatch(5e6)]
  await Promise.race(sockets.map((socket) => once(socket, 'data')))
  return sockets
}

describe('the server, with little memory,', { timeout: 120_000 }, () => {
  it('stores some of 100 batches of 5 MB that come at once, and answers 503 to the rest', async () => {
    const answers = await Promise.all(Array.from({ length: 100 }, () => post('/batch', LARGE_BATCH, accessToken)))

    expect(new Set(answers.map(({ status }) => status))).toEqual(new Set([200, 503]))
  })

  it('refuses a body of 10 GB without waiting for it', async () => {
    expect(await text(announceBatch(10e9))).toMatch(/^HTTP\/1.1 413 .*limit of 5120 KB/s)
  })

  it('has room again after large uploads break off', async () => {
    for (const socket of await stallUploads()) socket.destroy()

    expect((await post('/batch', LARGE_BATCH, accessToken)).status).toBe(200)
  })

  it('stops cleanly when it is asked to, though uploads have stalled', async () => {
    await stallUploads()
    server.kill('SIGTERM')

    expect(await exit).toEqual([0, null])
  })
})

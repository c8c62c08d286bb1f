import { X509Certificate } from 'node:crypto'
import { mkdtemp, readFile, rm } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import path from 'node:path'
import { afterEach, beforeEach, describe, it } from 'node:test'
import { expect } from 'expect'

import { ensureCertificate } from './certificate.mjs'

describe('the local certificate', () => {
  let folder
  beforeEach(async () => { folder = await mkdtemp(path.join(tmpdir(), 'adit-certificate-')) })
  afterEach(() => rm(folder, { recursive: true }))

  const certificateAtStart = async () => new X509Certificate(await readFile((await ensureCertificate(folder)).certFile))

  it('is good for this computer, also as an Android emulator sees it', async () => {
    expect((await certificateAtStart()).subjectAltName).toBe('DNS:localhost, IP Address:127.0.0.1, IP Address:10.0.2.2')
  })

  it('stays the same from one start to the next, so that a phone keeps trusting it', async () => {
    expect((await certificateAtStart()).fingerprint256).toBe((await certificateAtStart()).fingerprint256)
  })

  it('is made anew once it has expired', async (test) => {
    const expiry = Date.parse((await certificateAtStart()).validTo)
    test.mock.method(Date, 'now', () => expiry)

    expect(Date.parse((await certificateAtStart()).validTo)).toBeGreaterThan(expiry)
  })
})

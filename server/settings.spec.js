import { describe, it } from 'node:test'
import { fileURLToPath } from 'node:url'
import { expect } from 'expect'

import { settingsFrom } from './settings.js'

const DATABASE_URL = 'postgres://localhost/adit'
const anyFile = fileURLToPath(import.meta.url)
const WITH_TLS = { DATABASE_URL, TLS_CERT_FILE: anyFile, TLS_KEY_FILE: anyFile }

describe('the server\'s settings', () => {
  it('need the address of the database', () => {
    expect(() => settingsFrom({})).toThrow('Set DATABASE_URL')
  })

  it('keep plain HTTP on the loopback, whatever HOST says', () => {
    expect(settingsFrom({ DATABASE_URL, HOST: '0.0.0.0' })).toMatchObject({ host: '127.0.0.1', port: 8080, https: null })
  })

  it('open every address once there is a certificate', () => {
    expect(settingsFrom(WITH_TLS)).toMatchObject({ host: '0.0.0.0', port: 8443, https: { cert: expect.any(Buffer) } })
  })

  it('take HOST and PORT', () => {
    expect(settingsFrom({ ...WITH_TLS, HOST: '10.0.0.5', PORT: '443' })).toMatchObject({ host: '10.0.0.5', port: 443 })
  })

  it('believe a forwarded address only from a proxy on the same machine', () => {
    expect([{ DATABASE_URL }, WITH_TLS].map((env) => settingsFrom(env).trustProxy)).toEqual(['127.0.0.1', false])
  })

  it('refuse a certificate with no key', () => {
    expect(() => settingsFrom({ DATABASE_URL, TLS_CERT_FILE: anyFile })).toThrow('Set both TLS_CERT_FILE and TLS_KEY_FILE')
  })

  it('refuse a port that is no number', () => {
    expect(() => settingsFrom({ DATABASE_URL, PORT: 'https' })).toThrow('PORT must be a number')
  })
})

import { readFileSync } from 'node:fs'

const LOOPBACK = '127.0.0.1'

export function databaseUrlFrom (env) {
  if (!env.DATABASE_URL) {
    throw new Error('Set DATABASE_URL to the address of PostgreSQL, such as postgres://adit@localhost/adit')
  }
  return env.DATABASE_URL
}

function portFrom (text, usualPort) {
  if (!text) return usualPort
  if (!/^\d+$/.test(text) || Number(text) > 65535) throw new Error(`PORT must be a number up to 65535, not "${text}"`)
  return Number(text)
}

export function settingsFrom (env) {
  const { TLS_CERT_FILE, TLS_KEY_FILE, HOST, PORT } = env
  if (Boolean(TLS_CERT_FILE) !== Boolean(TLS_KEY_FILE)) {
    throw new Error('Set both TLS_CERT_FILE and TLS_KEY_FILE, or neither')
  }
  const databaseUrl = databaseUrlFrom(env)

  // Plain HTTP is only for a TLS proxy on the same machine, whatever HOST says.
  if (!TLS_CERT_FILE) return { databaseUrl, host: LOOPBACK, port: portFrom(PORT, 8080), https: null, trustProxy: LOOPBACK }

  const https = { cert: readFileSync(TLS_CERT_FILE), key: readFileSync(TLS_KEY_FILE) }
  return { databaseUrl, host: HOST || '0.0.0.0', port: portFrom(PORT, 8443), https, trustProxy: false }
}

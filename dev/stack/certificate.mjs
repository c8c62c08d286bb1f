import { X509Certificate } from 'node:crypto'
import { existsSync } from 'node:fs'
import { mkdir, readFile, writeFile } from 'node:fs/promises'
import path from 'node:path'
import { DAY } from '@adit/rules'
import { generate } from 'selfsigned'

// iOS refuses a server's certificate that lasts over 825 days.
const LIFE_DAYS = 800
const [DNS_NAME, IP_ADDRESS] = [2, 7]
const HOST_SEEN_FROM_ANDROID_EMULATOR = '10.0.2.2'

const AUTHORITY = [
  { name: 'basicConstraints', cA: true, critical: true },
  { name: 'keyUsage', keyCertSign: true, cRLSign: true, critical: true }
]

const SERVER = [
  { name: 'basicConstraints', cA: false, critical: true },
  { name: 'keyUsage', digitalSignature: true, critical: true },
  { name: 'extKeyUsage', serverAuth: true },
  {
    name: 'subjectAltName',
    altNames: [
      { type: DNS_NAME, value: 'localhost' },
      { type: IP_ADDRESS, ip: '127.0.0.1' },
      { type: IP_ADDRESS, ip: HOST_SEEN_FROM_ANDROID_EMULATOR }
    ]
  }
]

const issue = (commonName, extensions, ca) => generate([{ name: 'commonName', value: commonName }], {
  keyType: 'ec',
  algorithm: 'sha256',
  // A phone's clock may be behind this computer's.
  notBeforeDate: new Date(Date.now() - DAY),
  notAfterDate: new Date(Date.now() + LIFE_DAYS * DAY),
  extensions,
  ca
})

async function isUsable (files) {
  if (!Object.values(files).every(existsSync)) return false
  return Date.parse(new X509Certificate(await readFile(files.certFile)).validTo) > Date.now() + DAY
}

/**
 * Makes a certificate authority and a certificate for this computer in `folder`, unless they are there.
 * The authority's key is never saved, so a device that trusts it trusts this one certificate and no other.
 */
export async function ensureCertificate (folder) {
  const files = {
    authorityFile: path.join(folder, 'authority.crt'),
    certFile: path.join(folder, 'server.crt'),
    keyFile: path.join(folder, 'server-key.pem')
  }
  if (await isUsable(files)) return files

  const authority = await issue('Adit development authority', AUTHORITY)
  const server = await issue('localhost', SERVER, { key: authority.private, cert: authority.cert })

  await mkdir(folder, { recursive: true })
  await writeFile(files.authorityFile, authority.cert)
  await writeFile(files.keyFile, server.private, { mode: 0o600 })
  await writeFile(files.certFile, server.cert)
  return files
}

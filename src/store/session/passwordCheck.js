// What the keychain holds so that a password can be checked with no signal. The password itself is never kept.

import { fromByteArray, toByteArray } from 'base64-js'

import { randomBase64 } from '../../tools/random'

const ITERATIONS = 600_000

async function stretch ({ subtle }, password, salt) {
  const key = await subtle.importKey('raw', new TextEncoder().encode(password), 'PBKDF2', false, ['deriveBits'])
  const algorithm = { name: 'PBKDF2', hash: 'SHA-256', salt: toByteArray(salt), iterations: ITERATIONS }
  const bits = await subtle.deriveBits(algorithm, key, 256)
  return fromByteArray(new Uint8Array(bits))
}

export async function makePasswordCheck (crypto, password) {
  const salt = randomBase64(crypto, 16)
  return { salt, stretched: await stretch(crypto, password, salt) }
}

export const passesCheck = async (crypto, password, { salt, stretched }) =>
  await stretch(crypto, password, salt) === stretched

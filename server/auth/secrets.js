import { createHash, randomBytes } from 'node:crypto'
import { hash, verify } from '@node-rs/argon2'

export const newToken = () => randomBytes(32).toString('base64url')

/** Tokens and handset secrets are long and random, so a quick hash is enough to store them. */
export const hashToken = (token) => createHash('sha256').update(token).digest()

export const hashPassword = (password) => hash(password)

/** Takes as long with no `passwordHash`, so that the delay does not tell which accounts exist. */
export async function isRightPassword (password, passwordHash) {
  if (passwordHash) return verify(passwordHash, password)
  await hash(password)
  return false
}

import { createHash, randomBytes } from 'node:crypto'
import { hash, verify } from '@node-rs/argon2'

export const newToken = () => randomBytes(32).toString('base64url')

/** Tokens and handset secrets are long and random, so a quick hash is enough to store them. */
export const hashToken = (token) => createHash('sha256').update(token).digest()

export const hashPassword = (password) => hash(password)

const hashOfNobodysPassword = hashPassword(newToken())

/** Does the same work with no `passwordHash`, so that the delay does not tell which accounts exist. */
export const isRightPassword = async (password, passwordHash) =>
  verify(passwordHash ?? await hashOfNobodysPassword, password)

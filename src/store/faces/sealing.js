// A template's vector is encrypted before it enters the state, so it reaches storage only as `sealedVector`.

import { fromByteArray, toByteArray } from 'base64-js'
import { weakMapMemoize } from '@reduxjs/toolkit'

import { randomBytes } from '../../tools/random'

const importKey = weakMapMemoize((crypto, key) =>
  crypto.subtle.importKey('raw', toByteArray(key), 'AES-GCM', false, ['encrypt', 'decrypt']))

const keyIn = ({ device, vault }) => importKey(device.crypto, vault.secrets().templateKey)

/** Any other record passes through as it is. */
export async function sealRecord (extra, record) {
  if (!record.vector) return record
  const { vector, ...template } = record
  const { crypto } = extra.device

  const iv = randomBytes(crypto, 12)
  const data = await crypto.subtle.encrypt({ name: 'AES-GCM', iv }, await keyIn(extra), new Float32Array(vector))
  return { ...template, sealedVector: { iv: fromByteArray(iv), data: fromByteArray(new Uint8Array(data)) } }
}

export async function sealChanges (extra, changes) {
  const sealed = [...changes]
  const sealAt = async (index) => {
    sealed[index] = { ...changes[index], record: await sealRecord(extra, changes[index].record) }
  }
  await Promise.all(changes.flatMap(({ record }, index) => record.vector ? [sealAt(index)] : []))
  return sealed
}

/** A Float32Array, or null if the key that sealed it is lost. */
export async function openVector (extra, { iv, data }) {
  try {
    const cipher = { name: 'AES-GCM', iv: toByteArray(iv) }
    return new Float32Array(await extra.device.crypto.subtle.decrypt(cipher, await keyIn(extra), toByteArray(data)))
  } catch {
    return null
  }
}

/** The record as the server takes it, or null if the key that sealed it is lost. */
export async function unsealRecord (extra, record) {
  if (!record.sealedVector) return record
  const { sealedVector, ...template } = record
  const vector = await openVector(extra, sealedVector)
  // Five decimals move no score that matters, and more than halve what every handset downloads.
  return vector && { ...template, vector: Array.from(vector, (value) => Number(value.toFixed(5))) }
}

import { fromByteArray } from 'base64-js'
import uuid from 'react-native-uuid'

export const randomBytes = (crypto, count) => crypto.getRandomValues(new Uint8Array(count))

export const randomBase64 = (crypto, byteCount) => fromByteArray(randomBytes(crypto, byteCount))

// Left to itself, the library takes its bytes from Math.random.
export const newUuid = (crypto) => uuid.v4({ random: randomBytes(crypto, 16) })

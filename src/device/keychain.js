import { ACCESSIBLE, getGenericPassword, setGenericPassword, STORAGE_TYPE } from 'react-native-keychain'

const service = 'com.adit.handset'

export const keychain = {
  async read () {
    const entry = await getGenericPassword({ service })
    return entry ? entry.password : null
  },

  async write (text) {
    await setGenericPassword('adit', text, {
      service,
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      // A shared handset, held in gloves, cannot ask for a fingerprint.
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH
    })
  }
}

import QuickCrypto from 'react-native-quick-crypto'

export const crypto = { getRandomValues: QuickCrypto.getRandomValues, subtle: QuickCrypto.subtle }

import pLimit from 'p-limit'

const EMPTY = { templateKey: null, users: {} }

/**
 * The secrets, kept as one keychain item: the key that seals face templates, and by account id each user's
 * { accessToken, passwordCheck, credentialVersion }.
 *
 * A keychain that fails stops no work. The secrets then last until the app closes, and the user signs in again.
 */
export async function openVault (keychain) {
  const inTurn = pLimit(1)
  let secrets = null

  async function read () {
    secrets ??= await keychain.read().then((text) => ({ ...EMPTY, ...JSON.parse(text) })).catch(() => null)
    return secrets ?? EMPTY
  }

  async function change (changesFor) {
    const held = await read()
    secrets = { ...held, ...changesFor(held) }
    await keychain.write(JSON.stringify(secrets)).catch(() => {})
  }

  await read()
  return {
    secrets: () => secrets ?? EMPTY,
    retryRead: () => inTurn(read),
    change: (changesFor) => inTurn(change, changesFor)
  }
}

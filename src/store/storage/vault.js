const EMPTY = { templateKey: null, users: {} }

/**
 * The secrets, kept as one keychain item: the key that seals face templates, and each user's token and password check.
 *
 * A keychain that fails stops no work. The secrets then last until the app closes, and the user signs in again.
 */
export async function openVault (keychain) {
  const read = () => keychain.read().then((text) => ({ ...EMPTY, ...JSON.parse(text) })).catch(() => null)
  let secrets = await read()

  return {
    secrets: () => secrets ?? EMPTY,

    async retryRead () {
      secrets ??= await read()
    },

    async change (changesFor) {
      await this.retryRead()
      secrets = { ...this.secrets(), ...changesFor(this.secrets()) }
      await keychain.write(JSON.stringify(secrets)).catch(() => {})
    }
  }
}

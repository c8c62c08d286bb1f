import { useTranslation } from 'react-i18next'

/** Why the server refused a post: its own words, if it gave any. */
export function useRefusalText (syncError) {
  const { t } = useTranslation()
  return syncError && (syncError.message ?? t(`sync.errors.${syncError.code}`, syncError))
}

import { createInstance } from 'i18next'

import account from './en/account.json'
import common from './en/common.json'
import failures from './en/failures.json'
import home from './en/home.json'
import signIn from './en/signIn.json'
import sync from './en/sync.json'

const translation = { account, common, failures, home, signIn, sync }

export const i18n = createInstance()

i18n.init({
  lng: 'en',
  resources: { en: { translation } },
  initAsync: false,
  // React Native draws text as text, and escaping would show an apostrophe in a name as an entity.
  interpolation: { escapeValue: false }
})

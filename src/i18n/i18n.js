import { createInstance } from 'i18next'

import account from './en/account.json'
import camera from './en/camera.json'
import clock from './en/clock.json'
import common from './en/common.json'
import enrolment from './en/enrolment.json'
import failures from './en/failures.json'
import home from './en/home.json'
import leave from './en/leave.json'
import roll from './en/roll.json'
import signIn from './en/signIn.json'
import sync from './en/sync.json'
import visitors from './en/visitors.json'

const translation = { account, camera, clock, common, enrolment, failures, home, leave, roll, signIn, sync, visitors }

export const i18n = createInstance()

i18n.init({
  lng: 'en',
  resources: { en: { translation } },
  initAsync: false,
  // React Native draws text as text, and escaping would show an apostrophe in a name as an entity.
  interpolation: { escapeValue: false }
})

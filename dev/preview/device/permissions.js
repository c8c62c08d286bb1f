import { controls } from '../controls'

export const permissions = {
  async check (name) {
    const choice = controls.get(`${name}Permission`)
    return choice === 'unasked' ? 'denied' : choice
  },

  // Someone who has not been asked yet says yes.
  async request (name) {
    if (controls.get(`${name}Permission`) === 'unasked') controls.set(`${name}Permission`, 'granted')
    return permissions.check(name)
  },

  openSettings: async () => controls.set('foreground', false)
}

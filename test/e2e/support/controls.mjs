import { CHOICES } from '../../../dev/preview/choices.mjs'

const CHOSEN_FROM_DISK = { photo: 'camera', picture: 'scanner' }

/** Works the controls beside the phone, as a person would. */
export function controlsOf (page) {
  function option (name, value) {
    const text = CHOICES[name]?.options.get(value)
    if (!text) throw new Error(`The preview has no control "${name}" with the value ${value}.`)
    return page.getByRole('radiogroup', { name: CHOICES[name].label, exact: true }).getByLabel(text, { exact: true })
  }

  async function setOne (name, value) {
    if (name in CHOSEN_FROM_DISK) {
      await option(CHOSEN_FROM_DISK[name], name).check()
      return page.getByLabel(`Choose a ${name}`).setInputFiles(value)
    }
    await option(name, value).click()
    // The app is in the background for a moment, as if the permission had been changed in Settings.
    if (name.endsWith('Permission')) await option('foreground', true).and(page.locator(':checked')).waitFor()
  }

  return {
    /** `choices` are as in dev/preview/choices.mjs, or a file's path as `photo` or `picture`. */
    async set (choices) {
      for (const [name, value] of Object.entries(choices)) await setOne(name, value)
    },

    /** Each 'saved', 'refused' or 'alarm' since the page was loaded. */
    vibrations: () => page.getByLabel('Vibrations').locator('li').allTextContents(),

    isKeptAwake: () => page.getByText('Screen kept awake').isVisible()
  }
}

import { PASSWORD } from '../../../dev/demoMine/logins.mjs'
import { controlsOf } from './controls.mjs'

// Shares of the pad's width and height.
const SCRAWL = [[0.15, 0.7], [0.25, 0.25], [0.3, 0.7], [0.42, 0.45], [0.5, 0.68], [0.62, 0.35], [0.68, 0.66], [0.85, 0.5]]

let handsetCount = 0

function collectErrors (page) {
  const errors = []
  page.on('pageerror', (error) => errors.push(error.stack))
  page.on('console', (message) => {
    // The browser logs every refused or failed request, which the app is meant to meet.
    if (message.type() === 'error' && !message.text().startsWith('Failed to load resource')) errors.push(message.text())
  })
  return errors
}

/** A fresh install in a new tab of the stack's preview. `choices` are its controls' first values. */
export async function openHandset ({ context, previewAddress, serverAddress }, choices = {}) {
  const page = await context.newPage()
  const errors = collectErrors(page)
  const screen = page.locator('iframe')
  const app = screen.contentFrame()
  const controls = controlsOf(page)

  const button = (name) => app.getByRole('button', { name, exact: true })
  const field = (name) => app.getByRole('textbox', { name, exact: true })
  const hasStarted = () => app.locator('#root > *').waitFor().catch((error) => {
    throw new Error(`The app did not start. ${errors.join('\n')}`, { cause: error })
  })

  const number = ++handsetCount
  await page.goto(`${previewAddress}?handset=${number}`)
  await hasStarted()
  await controls.set(choices)

  return {
    name: `Handset ${number}`,
    page,
    app,
    errors,
    button,
    field,
    ...controls,

    tap: (name, role = 'button') => app.getByRole(role, { name }).click(),
    sees: (text) => app.getByText(text).filter({ visible: true }).waitFor(),

    /** From Server setup or Sign-in, to Home. */
    async signIn (employeeNumber, password = PASSWORD) {
      await field('Server address').or(field('Employee number')).waitFor()
      if (await field('Server address').isVisible()) {
        await field('Server address').fill(serverAddress)
        await button('Connect').click()
      }
      await field('Employee number').fill(String(employeeNumber))
      await field('Password').fill(password)
      await button('Sign in').click()
      await field('Employee number').waitFor({ state: 'hidden' })
    },

    /** Ends the app with no warning, and starts it again. */
    async reload () {
      await page.reload()
      await hasStarted()
    },

    /** Answers the open date or time picker, with such as '2027-03-05' or '14:30'. */
    async pick (value) {
      await app.locator('.picker input').fill(value)
      await app.locator('.picker [type=submit]').click()
    },

    /** Draws one stroke on the signature pad. */
    async draw ([first, ...rest] = SCRAWL) {
      const pad = app.locator('.signature-pad')
      await pad.evaluate((element) => element.scrollIntoView({ block: 'center' }))
      const { x, y, width, height } = await pad.boundingBox()
      const moveTo = ([across, down]) => page.mouse.move(x + across * width, y + down * height)

      await moveTo(first)
      await page.mouse.down()
      for (const point of rest) await moveTo(point)
      await page.mouse.up()
    },

    screenshot: (path) => screen.screenshot({ path })
  }
}

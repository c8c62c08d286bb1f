import { PASSWORD } from '../../../dev/demoMine/logins.mjs'

/** A page of the stack's console, such as '/leave', as the demo mine's administrator sees it. */
export async function openConsole ({ browser, serverAddress }, path) {
  const page = await browser.newPage({ ignoreHTTPSErrors: true })
  await page.goto(`${serverAddress}/console`)
  await page.getByLabel('Administrator number').fill('9001')
  await page.getByLabel('Password').fill(PASSWORD)
  await page.getByRole('button', { name: 'Sign in' }).click()
  await page.getByLabel('Administrator number').waitFor({ state: 'detached' })
  await page.goto(`${serverAddress}/console${path}`)
  return page
}

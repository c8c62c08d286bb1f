import { launchBrowser } from './browser.mjs'

/** Serves a console from startConsole on a free port. Each `newPage` is a Chromium tab with its administrator signed in. */
export async function serveToChromium (server) {
  const baseURL = await server.app.listen({ host: '127.0.0.1', port: 0 })
  const chromium = await launchBrowser()

  async function newPage () {
    const context = await chromium.newContext({ baseURL })
    await context.addCookies([...server.browser.cookies.values()].map(({ name, value }) => ({ name, value, url: baseURL })))
    return context.newPage()
  }
  return { baseURL, newPage, close: () => chromium.close() }
}

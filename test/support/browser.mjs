import { existsSync } from 'node:fs'
import path from 'node:path'
import { chromium } from 'playwright-core'

const USUAL_NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'google-chrome-stable']

// Left alone, the browser calls Google at every start.
const NO_BACKGROUND_NETWORKING = [
  '--disable-background-networking', '--disable-component-update', '--disable-quic', '--disable-sync', '--no-first-run'
]

function findBrowser ({ CHROMIUM, PATH }) {
  const names = CHROMIUM ? [CHROMIUM] : USUAL_NAMES
  const folders = PATH.split(path.delimiter)
  const found = names.flatMap((name) => folders.map((folder) => path.resolve(folder, name))).find(existsSync)
  if (!found) throw new Error(`Could not find ${names.join(' or ')}. Install it, or set CHROMIUM to its full path.`)
  return found
}

/** A headless Chromium or Chrome, as a Playwright `Browser`. `args` are added to its command line. */
export function launchBrowser ({ args = [] } = {}) {
  return chromium.launch({
    executablePath: findBrowser(process.env),
    args: [...NO_BACKGROUND_NETWORKING, '--disable-gpu', ...args]
  })
}

import { mkdtemp, rm } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import path from 'node:path'
import { build, createServer, mergeConfig, preview } from 'vite'

import { loadDemoMine } from '../../../dev/demoMine/index.mjs'
import { NORTH_REEF } from '../../../dev/demoMine/places.mjs'
import { ensureCertificate } from '../../../dev/stack/certificate.mjs'
import { previewConfig } from '../../../dev/stack/previewConfig.mjs'
import { startServer } from '../../../dev/stack/programs.mjs'
import { launchBrowser } from '../../support/browser.mjs'
import { createTestDatabase } from '../../support/testDatabase.mjs'

// At North Reef, and tall enough to show the largest phone at its full size.
const WINDOW = {
  viewport: { width: 1360, height: 940 }, deviceScaleFactor: 2, timezoneId: NORTH_REEF.timeZone, locale: 'en-ZA'
}

async function serveBuilt (config) {
  await build(config)
  return preview(config)
}

const serveLive = async (config) => (await createServer(config)).listen()

/**
 * The demo mine in a database of its own, the real server over https, the preview and a browser, on free ports.
 * The preview is bundled, which makes each handset quicker to open. `isLive` serves it as `npm run dev` does.
 */
export async function startStack ({ isLive = false, browserArgs } = {}) {
  const cleanUps = []
  async function stop () {
    while (cleanUps.length > 0) await cleanUps.pop()()
  }

  try {
    const folder = await mkdtemp(path.join(tmpdir(), 'adit-stack-'))
    cleanUps.push(() => rm(folder, { recursive: true }))
    const certificate = await ensureCertificate(folder)

    const { db, url: databaseUrl, drop } = await createTestDatabase()
    cleanUps.push(drop)
    await loadDemoMine(db)

    const { address: serverAddress, stop: stopServer } = await startServer({ databaseUrl, certificate, port: 0 })
    cleanUps.push(stopServer)

    const config = mergeConfig(previewConfig({ serverAddress, certificate, port: 0 }), {
      logLevel: 'silent',
      cacheDir: path.join(folder, 'cache'),
      build: { outDir: path.join(folder, 'preview') },
      // A file that is saved during a test must not reload its page.
      server: { watch: { ignored: '**' } }
    })
    const site = await (isLive ? serveLive(config) : serveBuilt(config))
    cleanUps.push(() => site.close())

    const browser = await launchBrowser({ args: browserArgs })
    cleanUps.push(() => browser.close())
    const context = await browser.newContext(WINDOW)

    return { db, databaseUrl, serverAddress, previewAddress: site.resolvedUrls.local[0], browser, context, stopServer, stop }
  } catch (error) {
    await stop()
    throw error
  }
}

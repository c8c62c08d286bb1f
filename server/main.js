import { buildServer } from './buildServer.js'
import { migrate, openDatabase } from './database/index.js'
import { keepHouse } from './housekeeping.js'
import { settingsFrom } from './settings.js'

const STOP_GRACE_MS = 5000

function stop (app) {
  // An upload from a handset that has lost its signal would hold the server open for good.
  setTimeout(() => app.server.closeAllConnections(), STOP_GRACE_MS).unref()
  return app.close()
}

async function start () {
  const { databaseUrl, host, port, https, trustProxy } = settingsFrom(process.env)
  await migrate(databaseUrl)

  const db = openDatabase(databaseUrl)
  const app = buildServer(db, { https, trustProxy, logger: { level: process.env.LOG_LEVEL || 'warn' } })
  const stopKeepingHouse = keepHouse(db, app.log)
  app.addHook('onClose', () => stopKeepingHouse().then(db.close))
  for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => stop(app))

  console.log(`Adit is listening at ${await app.listen({ host, port })}`)
}

start().catch((error) => {
  console.error(`Adit could not start: ${error.message || error.code}`)
  process.exit(1)
})

import { devDatabaseUrl, prepareDatabase } from './stack/database.mjs'

try {
  const isNew = await prepareDatabase(devDatabaseUrl(process.env))
  console.log(isNew ? 'Loaded the demo mine.' : 'The demo mine is already loaded.')
} catch (error) {
  console.error(error.message)
  process.exitCode = 1
}

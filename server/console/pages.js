import { existsSync, readdirSync } from 'node:fs'

const files = readdirSync(new URL('.', import.meta.url))
  .map((folder) => new URL(`${folder}/routes.js`, import.meta.url))
  .filter(existsSync)

/** The plugins that each folder's routes.js exports. */
export const PAGES = files.map((file) => async (app, { db }) => {
  for (const [name, routes] of Object.entries(await import(file))) if (name.endsWith('Routes')) app.register(routes, { db })
})

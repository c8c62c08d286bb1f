import { fencePages } from './fencePages.js'
import { rosterPages } from './rosterPages.js'

export async function importRoutes (app, { db }) {
  for (const pages of [rosterPages, fencePages]) app.register(pages, { db })
}

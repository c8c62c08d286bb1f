import { isDeepStrictEqual } from 'node:util'

import { logChange } from '../../console/log/logChange.js'
import { sql } from '../../database/index.js'
import { checkCornerCount, checkOutline } from './checkOutline.js'
import { chooseAxes, isNearPresentFence } from './chooseAxes.js'
import { chooseOutline } from './chooseOutline.js'
import { centreOf, isOnEarth, placeInFigures, placeInWords, sizeInWords, swapped } from './measure.js'
import { readShapes } from './readShapes.js'

function warningsFor (corners, site) {
  if (site.geofence.length === 0 || isNearPresentFence(centreOf(corners), site)) return []
  const present = placeInWords(centreOf(site.geofence))
  return [`This is far from the present geofence, at ${present}. Punches made there will be rejected.`]
}

/**
 * The fence that a file gives `site`.
 * `answers` are the user's to any Question that an earlier try threw: { outline, axes }.
 */
export async function readFence (bytes, site, answers = {}) {
  const { shapes, notes = [] } = await readShapes(bytes)
  const outline = chooseOutline(shapes, answers.outline)
  checkCornerCount(outline.corners)
  const { corners, axes, notes: axesNotes } = chooseAxes(outline.corners, site, answers.axes)
  checkOutline(corners)

  return {
    corners,
    axes,
    canSwap: corners.map(swapped).every(isOnEarth),
    notes: [...notes, ...outline.notes, ...axesNotes],
    warnings: warningsFor(corners, site)
  }
}

/** Answers with what was done, in words. The log keeps the corners, so an earlier fence can be pasted back from it. */
export function saveFence (db, siteId, corners, administrator = null) {
  return db.transaction(async (tx) => {
    const site = await tx.row(sql`select name, geofence from sites where id = ${siteId} for no key update`)
    if (isDeepStrictEqual(site.geofence, corners)) return `${site.name} has this geofence already. Nothing was changed.`

    const centre = placeInWords(centreOf(corners))
    const summary = `Saved the geofence of ${site.name}: ${sizeInWords(corners)}, centred on ${centre}`
    await tx.row(sql`update sites set geofence = ${JSON.stringify(corners)} where id = ${siteId}`)
    await logChange(tx, administrator, summary, corners.map(placeInFigures))
    return `${summary}.`
  })
}

import { buffer } from 'node:stream/consumers'

import { isArchive, openArchive } from '../files/archive.js'
import { checkFileSize, textOf } from '../files/bytes.js'
import { tooManyOutlines } from '../files/pastLimits.js'
import { IMPORT_LIMITS } from '../limits.js'
import { unreadable } from '../wording.js'
import { readCorners } from './readCorners.js'
import { readGeoJson } from './readGeoJson.js'
import { readKml } from './readKml.js'

const fenceText = (bytes) => textOf(bytes, 'Save it again with the encoding UTF-8, or paste the corners.')

// macOS adds a ._ twin of each file to an archive that it makes.
const isKmlPath = (path) => /\.kml$/i.test(path) && !/(^|\/)\._/.test(path)

async function readKmz (bytes) {
  const archive = await openArchive(bytes, IMPORT_LIMITS.fenceBytes)
  const paths = archive.paths.filter(isKmlPath)
  if (paths.length === 0) {
    throw unreadable('The file holds no KML. Export a shapefile as KML or GeoJSON, and save a workbook of corners as CSV.')
  }
  if (paths.length > IMPORT_LIMITS.outlines) throw tooManyOutlines()

  const documents = []
  for (const path of paths) documents.push(await readKml(fenceText(await buffer(archive.read(path)))))
  return { shapes: documents.flatMap(({ shapes }) => shapes) }
}

/** The { shapes, notes } in a KML, KMZ or GeoJSON file, or in a list of corners. The content says which it is. */
export async function readShapes (bytes) {
  checkFileSize(bytes, isArchive(bytes) ? IMPORT_LIMITS.fileBytes : IMPORT_LIMITS.fenceBytes)
  if (isArchive(bytes)) return readKmz(bytes)

  const text = fenceText(bytes)
  if (/^\s*</.test(text)) return readKml(text)
  if (/^\s*\{/.test(text)) return readGeoJson(text)
  return readCorners(text)
}

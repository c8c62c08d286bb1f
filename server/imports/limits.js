const MB = 1024 * 1024

/** docs/imports.md states each of these. The limit on a fence's corners is in @adit/rules. */
export const IMPORT_LIMITS = {
  fileBytes: 10 * MB,
  workbookBytes: 50 * MB,
  fenceBytes: 2 * MB,
  xmlPieceBytes: 2 * MB,
  nesting: 32,
  sheets: 100,
  rows: 30_000,
  columns: 100,
  workbookTexts: 1_000_000,
  outlines: 100,
  fenceAcrossKm: 500,
  smallestFenceM2: 25
}

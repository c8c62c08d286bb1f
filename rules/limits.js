export const LIMITS = {
  nameLength: 200,
  numberLength: 40,
  vehicleLength: 40,
  reasonLength: 1000,
  shortestPassword: 10,
  longestPassword: 200,
  signatureBytes: 200 * 1024,
  fenceCorners: 1000,
  recordBytes: 512 * 1024,
  batchBytes: 5 * 1024 * 1024,
  batchItems: 500,
  jsonDepth: 16,
  jsonFields: 30_000,
  jsonValues: 100_000
}

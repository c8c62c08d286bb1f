export const LIMITS = {
  nameLength: 200,
  numberLength: 40,
  vehicleLength: 40,
  reasonLength: 1000,
  shortestPassword: 10,
  longestPassword: 200,
  signatureBytes: 200 * 1024,
  fenceCorners: 1000,
  batchItems: 500
}

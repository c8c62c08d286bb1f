export const SECOND = 1000
export const MINUTE = 60 * SECOND
export const HOUR = 60 * MINUTE
export const DAY = 24 * HOUR

export const toInstant = (ms) => new Date(ms).toISOString()

/** Nothing is made after it arrives, so such a date shows a wrong clock. */
export const isDatedAfterArrival = (at, arrivedAt) => Date.parse(at) - Date.parse(arrivedAt) > MINUTE

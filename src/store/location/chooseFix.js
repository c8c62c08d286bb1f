import { metresOutsideFence, MINUTE, SECOND, WORST_ACCURACY_M } from '@adit/rules'

export const FIX_WAIT_MS = 15 * SECOND
const MOUTH_FIX_LASTS_MS = 10 * MINUTE

// The phone may hand back a cached fix of any age, so only the fix's own time counts.
export const ageOf = (fix, now) => fix ? Math.abs(now - fix.takenAt) : Infinity

export const isAccurate = (fix) => fix.accuracyM <= WORST_ACCURACY_M

const rulesOut = (fix, site) => metresOutsideFence(fix, site.geofence) > site.toleranceM + fix.accuracyM

/**
 * The `fix` for a punch at `site`, if there is one, and whether it `isMouthFix`. Fixes grow vague in the first metres of
 * a tunnel and then stop, so the mouth is where the last accurate one was taken.
 */
export function chooseFix ({ lastFix, lastAccurateFix }, { site, now }) {
  if (ageOf(lastAccurateFix, now) <= FIX_WAIT_MS) return { fix: lastAccurateFix, isMouthFix: false }

  // Even a vague fix can show that the handset has left the site since.
  const mouthFixHolds = ageOf(lastAccurateFix, now) <= MOUTH_FIX_LASTS_MS &&
    (isAccurate(lastFix) || !rulesOut(lastFix, site))
  if (mouthFixHolds) return { fix: lastAccurateFix, isMouthFix: true }

  return { fix: ageOf(lastFix, now) <= FIX_WAIT_MS ? lastFix : null, isMouthFix: false }
}

/**
 * A face from the camera's ML Kit detector as plain data, in pixels of the frame (so leave `autoMode` off).
 * Null where an eye or a corner of the mouth is hidden: `readFrame` counts such a face but cannot read it.
 */
export function faceFromDetector (detected) {
  'worklet'
  const { LEFT_EYE, RIGHT_EYE, MOUTH_LEFT, MOUTH_RIGHT } = detected.landmarks ?? {}
  if (!LEFT_EYE || !RIGHT_EYE || !MOUTH_LEFT || !MOUTH_RIGHT) return null

  return {
    box: detected.bounds,
    eyes: [LEFT_EYE, RIGHT_EYE],
    mouth: [MOUTH_LEFT, MOUTH_RIGHT],
    yaw: detected.yawAngle,
    roll: detected.rollAngle,
    eyesOpen: [detected.leftEyeOpenProbability ?? 0, detected.rightEyeOpenProbability ?? 0]
  }
}

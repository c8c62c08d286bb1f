import { faceFromDetector } from './detectedFace'

const detected = {
  bounds: { x: 100, y: 200, width: 240, height: 250 },
  landmarks: {
    LEFT_EYE: { x: 170, y: 290 },
    RIGHT_EYE: { x: 270, y: 292 },
    NOSE_BASE: { x: 220, y: 340 },
    MOUTH_LEFT: { x: 180, y: 390 },
    MOUTH_RIGHT: { x: 260, y: 391 }
  },
  pitchAngle: 1,
  yawAngle: -4,
  rollAngle: 7,
  leftEyeOpenProbability: 0.9,
  rightEyeOpenProbability: 0.8
}

describe('faceFromDetector', () => {
  it('keeps the box, the four landmarks, the pose and the state of the eyes', () => {
    expect(faceFromDetector(detected)).toEqual({
      box: { x: 100, y: 200, width: 240, height: 250 },
      eyes: [{ x: 170, y: 290 }, { x: 270, y: 292 }],
      mouth: [{ x: 180, y: 390 }, { x: 260, y: 391 }],
      yaw: -4,
      roll: 7,
      eyesOpen: [0.9, 0.8]
    })
  })

  it('counts an eye that the detector could not judge as closed', () => {
    expect(faceFromDetector({ ...detected, leftEyeOpenProbability: undefined }).eyesOpen).toEqual([0, 0.8])
  })

  it.each(['LEFT_EYE', 'RIGHT_EYE', 'MOUTH_LEFT', 'MOUTH_RIGHT'])('gives null when %s is hidden', name => {
    expect(faceFromDetector({ ...detected, landmarks: { ...detected.landmarks, [name]: undefined } })).toBeNull()
  })

  it('gives null when there are no landmarks at all', () => {
    expect(faceFromDetector({ ...detected, landmarks: undefined })).toBeNull()
  })
})

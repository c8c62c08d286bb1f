// `readFrame` runs on the camera's thread, so all that it calls is a worklet. The compiler turns a worklet into a
// constant that captures what it uses, so each must stand below the functions and constants that it needs.
import { alignFace, canAlign } from './alignment'
import { isTooDark } from './light'

/** What a frame shows, and the model's input if that is exactly one readable face in enough light. */
export function inspectFrame (frame, faces) {
  'worklet'
  const { width, height } = frame
  const face = faces.length === 1 ? faces[0] : null
  const isDark = isTooDark(frame, face ? face.box : { x: 0, y: 0, width, height })

  return {
    reading: { frame: { width, height }, faceCount: faces.length, face, isDark, vector: null },
    input: face && !isDark && canAlign(frame, face) ? alignFace(frame, face) : null
  }
}

/** A reading is all that leaves the camera: plain data, with no pixels. */
export function readFrame (frame, faces, runModel) {
  'worklet'
  const { reading, input } = inspectFrame(frame, faces)
  // Copied, because the model writes its next answer into the same buffer.
  return input ? { ...reading, vector: Array.from(runModel(input)) } : reading
}

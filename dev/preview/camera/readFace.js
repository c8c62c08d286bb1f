import { inspectFrame, rgbaFrame } from '../../../src/face'

// The detector and the model are megabytes, so each is loaded when it is first needed.
const findFaces = async (pixels) => (await import('./findFaces')).findFaces(pixels)
const runModel = async (input) => (await import('./runModel')).runModel(input)

/** From pixels to a reading, through the same code and the same model as on the phone. */
export async function readFace (pixels, knownFaces) {
  const { reading, input } = inspectFrame(rgbaFrame(pixels), knownFaces ?? await findFaces(pixels))
  return { ...reading, vector: input && await runModel(input) }
}

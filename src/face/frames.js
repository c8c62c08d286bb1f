// A frame is { width, height, channels, yuvRange }. Each of its three channels says where one colour's bytes lie in
// the camera's own buffer, so nothing is copied or converted until `sampleRgb` asks for a pixel.

const YUV_RANGES = {
  'yuv-420-8-bit-full': { black: 0, lumaGain: 1, chromaGain: 1 },
  'yuv-420-8-bit-video': { black: 16, lumaGain: 255 / 219, chromaGain: 255 / 224 }
}

/** A frame over RGBA bytes, as a canvas or a JPEG decoder gives them. */
export function rgbaFrame ({ width, height, data }) {
  const channel = offset => ({ bytes: data, offset, rowStride: width * 4, pixelStride: 4, subsampling: 1 })
  return { width, height, channels: [channel(0), channel(1), channel(2)], yuvRange: null }
}

function planeChannel (plane, pixelStride, subsampling) {
  'worklet'
  const bytes = new Uint8Array(plane.getPixelBuffer())
  return { bytes, offset: 0, rowStride: plane.bytesPerRow, pixelStride, subsampling }
}

function chromaChannels (planes) {
  'worklet'
  if (planes.length === 1) {
    // iOS: U and V take turns in one plane.
    const u = planeChannel(planes[0], 2, 2)
    return [u, { ...u, offset: 1 }]
  }
  // Android: a plane each. VisionCamera hides the pixel stride, but reports rowStride / pixelStride as the width.
  return planes.map(plane => planeChannel(plane, Math.round(plane.bytesPerRow / plane.width), 2))
}

/** A frame over a VisionCamera `Frame`. It can be read only until that is disposed of. */
export function yuvFrame (cameraFrame) {
  'worklet'
  const { width, height, pixelFormat, orientation } = cameraFrame
  const yuvRange = YUV_RANGES[pixelFormat]
  if (!yuvRange) throw new Error(`The camera gave a frame in the format ${pixelFormat}, not 8-bit YUV 4:2:0`)
  // On a turned frame, Android's detector gives points that do not lie on the pixels.
  if (orientation !== 'up') throw new Error(`The camera gave a frame that is turned ${orientation}, not upright`)

  const planes = cameraFrame.getPlanes()
  return { width, height, channels: [planeChannel(planes[0], 1, 1), ...chromaChannels(planes.slice(1))], yuvRange }
}

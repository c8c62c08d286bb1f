// The inner loops run 50,000 times a frame on an engine with no JIT, so they make no calls and build no objects.

function sampleChannel (frame, channelIndex, grid, pixels) {
  'worklet'
  const { bytes, offset, rowStride, pixelStride, subsampling } = frame.channels[channelIndex]
  const { size, origin, across, down } = grid
  const lastColumn = Math.ceil(frame.width / subsampling) - 1
  const lastRow = Math.ceil(frame.height / subsampling) - 1
  const stepX = across.x / subsampling
  const stepY = across.y / subsampling
  // One chroma sample stands in the middle of the pixels that share it.
  const inset = (subsampling - 1) / 2
  const black = frame.yuvRange && channelIndex > 0 ? 128 : 0

  let target = channelIndex
  for (let row = 0; row < size; row++) {
    let x = (origin.x + row * down.x - inset) / subsampling
    let y = (origin.y + row * down.y - inset) / subsampling
    for (let column = 0; column < size; column++, x += stepX, y += stepY, target += 3) {
      if (x < 0 || y < 0 || x >= lastColumn || y >= lastRow) {
        pixels[target] = black
        continue
      }
      const left = x | 0
      const top = y | 0
      const above = offset + top * rowStride + left * pixelStride
      const below = above + rowStride
      const aboveLeft = bytes[above]
      const belowLeft = bytes[below]
      const rightShare = x - left
      const upper = aboveLeft + (bytes[above + pixelStride] - aboveLeft) * rightShare
      const lower = belowLeft + (bytes[below + pixelStride] - belowLeft) * rightShare
      pixels[target] = upper + (lower - upper) * (y - top)
    }
  }
}

// ITU-R BT.601.
function convertYuvToRgb (pixels, yuvRange) {
  'worklet'
  const { black, lumaGain, chromaGain } = yuvRange
  for (let i = 0, end = pixels.length; i < end; i += 3) {
    const y = (pixels[i] - black) * lumaGain
    const u = (pixels[i + 1] - 128) * chromaGain
    const v = (pixels[i + 2] - 128) * chromaGain
    pixels[i] = y + 1.402 * v
    pixels[i + 1] = y - 0.344136 * u - 0.714136 * v
    pixels[i + 2] = y + 1.772 * u
  }
}

/**
 * The RGB bytes under a grid of size × size points, sampled bilinearly, and black beyond the frame's edge.
 * The grid starts at `origin`, and moves by `across` for each column and by `down` for each row.
 */
export function sampleRgb (frame, grid) {
  'worklet'
  const pixels = new Uint8ClampedArray(grid.size * grid.size * 3)
  for (let channelIndex = 0; channelIndex < 3; channelIndex++) sampleChannel(frame, channelIndex, grid, pixels)
  if (frame.yuvRange) convertYuvToRgb(pixels, frame.yuvRange)
  return pixels
}

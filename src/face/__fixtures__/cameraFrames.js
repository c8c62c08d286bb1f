// Made-up pictures, and the frames that VisionCamera would deliver for them on each platform.

const FULL_RANGE = 'yuv-420-8-bit-full'
// Bright, so that a sampler which strays into the padding gives itself away.
const PADDING_BYTE = 255

/** An RGBA picture whose pixels are `colourAt(x, y)`, which gives [red, green, blue]. */
export function paintPicture (width, height, colourAt) {
  const data = new Uint8ClampedArray(width * height * 4)
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) data.set(colourAt(x, y), (y * width + x) * 4)
  }
  return { width, height, data }
}

export function colourIn (picture, x, y) {
  const start = (y * picture.width + x) * 4
  return [picture.data[start], picture.data[start + 1], picture.data[start + 2]]
}

function yuvOf (picture, pixelFormat) {
  const [black, lumaSpan, chromaSpan] = pixelFormat === FULL_RANGE ? [0, 255, 255] : [16, 219, 224]
  const mix = (x, y, weights) => colourIn(picture, x, y).reduce((sum, value, i) => sum + value * weights[i], 0) / 255
  const chroma = weights => (column, row) => {
    const block = [[0, 0], [1, 0], [0, 1], [1, 1]].map(([x, y]) => mix(2 * column + x, 2 * row + y, weights))
    return 128 + chromaSpan * block.reduce((sum, value) => sum + value) / 4
  }
  return {
    y: (column, row) => black + lumaSpan * mix(column, row, [0.299, 0.587, 0.114]),
    u: chroma([-0.168736, -0.331264, 0.5]),
    v: chroma([0.5, -0.418688, -0.081312])
  }
}

function layOutPlane ({ columns, rows, pixelStride, rowPadding }, valueAt) {
  const bytesPerRow = columns * pixelStride + rowPadding
  const bytes = new Uint8ClampedArray(bytesPerRow * rows).fill(PADDING_BYTE)
  for (let row = 0; row < rows; row++) {
    for (let column = 0; column < columns; column++) {
      bytes[row * bytesPerRow + column * pixelStride] = valueAt(column, row)
    }
  }
  return { bytesPerRow, bytes }
}

function cameraFrame ({ width, height }, pixelFormat, planes) {
  return { width, height, pixelFormat, orientation: 'up', getPlanes: () => planes }
}

/** Three planes. Each ends at its last sample, so its last row is short, and its `width` includes the padding. */
export function androidFrame (picture, { chromaStride = 2, rowPadding = 0, pixelFormat = FULL_RANGE } = {}) {
  function plane (valueAt, subsampling, pixelStride) {
    const size = { columns: picture.width / subsampling, rows: picture.height / subsampling }
    const { bytesPerRow, bytes } = layOutPlane({ ...size, pixelStride, rowPadding }, valueAt)
    const buffer = bytes.buffer.slice(0, bytes.length - rowPadding - (pixelStride - 1))
    return { width: bytesPerRow / pixelStride, bytesPerRow, getPixelBuffer: () => buffer }
  }

  const { y, u, v } = yuvOf(picture, pixelFormat)
  return cameraFrame(picture, pixelFormat, [plane(y, 1, 1), plane(u, 2, chromaStride), plane(v, 2, chromaStride)])
}

/** Two planes, with U and V taking turns in the second. */
export function iosFrame (picture, { rowPadding = 0, pixelFormat = FULL_RANGE } = {}) {
  function plane (valueAt, subsampling) {
    const size = { columns: picture.width, rows: picture.height / subsampling }
    const { bytesPerRow, bytes } = layOutPlane({ ...size, pixelStride: 1, rowPadding }, valueAt)
    return { width: picture.width / subsampling, bytesPerRow, getPixelBuffer: () => bytes.buffer }
  }

  const { y, u, v } = yuvOf(picture, pixelFormat)
  const uv = (column, row) => (column % 2 === 0 ? u : v)(Math.floor(column / 2), row)
  return cameraFrame(picture, pixelFormat, [plane(y, 1), plane(uv, 2)])
}

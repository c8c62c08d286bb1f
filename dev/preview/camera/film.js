const MS_BETWEEN_FRAMES = 70
const FRAMES_PER_READING = 3
const WALL = '#565B60'

const sleep = (ms) => new Promise((resolve) => setTimeout(resolve, ms))

/** Paints a scene on the canvas, and reads every few frames, until `signal` aborts. */
export async function film (canvas, { openScene, read, onRead, signal }) {
  const context = canvas.getContext('2d', { alpha: false, willReadFrequently: true })
  const scene = await openScene()
  try {
    for (let count = 0; !signal.aborted; count++) {
      context.fillStyle = WALL
      context.fillRect(0, 0, canvas.width, canvas.height)
      const knownFaces = scene.draw(context)

      if (count % FRAMES_PER_READING === 0) {
        const found = await read(context.getImageData(0, 0, canvas.width, canvas.height), knownFaces)
        if (found && !signal.aborted) onRead(found)
      }
      await sleep(MS_BETWEEN_FRAMES)
    }
  } finally {
    scene.close?.()
  }
}

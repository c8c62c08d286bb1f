// A scene is what stands before a camera. `draw(context)` paints one frame, and answers with the faces in it if it
// knows them without looking. `close()`, if it has one, lets go of what it holds.

// A picture is held a little back, so that a view which crops the frame still shows all of it.
const HELD_UP_SHARE = 0.8
// jsQR misses a dense code at one size and reads it at the next, so the hand that holds it is not quite steady.
const UNSTEADINESS = 0.03

export const EMPTY_SCENE = { draw: () => [] }

export async function loadImage (url) {
  const image = new Image()
  image.src = url
  await image.decode()
  return image
}

function drawCentred (context, source, { width, height }, chooseScale) {
  const { canvas } = context
  const scale = chooseScale(canvas.width / width, canvas.height / height)
  const [left, top] = [(canvas.width - width * scale) / 2, (canvas.height - height * scale) / 2]
  context.drawImage(source, left, top, width * scale, height * scale)
}

export function holdUp (context, image) {
  const share = HELD_UP_SHARE + UNSTEADINESS * Math.sin(performance.now() / 1000)
  drawCentred(context, image, image, (...scales) => Math.min(...scales) * share)
}

export async function openPicture (url) {
  if (!url) return EMPTY_SCENE
  const image = await loadImage(url)
  return { draw: (context) => holdUp(context, image) }
}

export async function openWebcam () {
  const stream = await navigator.mediaDevices.getUserMedia({ video: true })
  const video = Object.assign(document.createElement('video'), { srcObject: stream, muted: true })
  await video.play()

  return {
    draw: (context) => drawCentred(context, video, { width: video.videoWidth, height: video.videoHeight }, Math.max),
    close: () => stream.getTracks().forEach((track) => track.stop())
  }
}

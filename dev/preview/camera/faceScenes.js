import { PORTRAITS } from './portraits'
import { EMPTY_SCENE, openWebcam } from './scenes'
import { openStills } from './stills'

// Leaves a tenth of the light.
const DARKNESS = 'rgb(0 0 0 / 90%)'

function openSubject (frame, { subject, photo, isOffCentre }) {
  if (subject === 'webcam') return openWebcam()
  const urls = subject === 'photo' ? [photo].filter(Boolean) : (PORTRAITS[subject] ?? []).map(({ url }) => url)
  return urls.length > 0 ? openStills(frame, urls, isOffCentre) : EMPTY_SCENE
}

const inTheDark = (scene) => ({
  ...scene,
  draw (context) {
    const faces = scene.draw(context)
    context.fillStyle = DARKNESS
    context.fillRect(0, 0, context.canvas.width, context.canvas.height)
    return faces
  }
})

export async function openFaceScene (frame, choices) {
  const scene = await openSubject(frame, choices)
  return choices.isDark ? inTheDark(scene) : scene
}

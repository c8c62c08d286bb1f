// The shortest camera view is 0.8 times as tall as it is wide, and the oval must fit in that.
const HEIGHT_PER_SHORT_SIDE = 0.76
const WIDTH_PER_HEIGHT = 0.78

const PHONE_FRAME = { width: 3, height: 4 }

function centredOval (area, height) {
  const width = height * WIDTH_PER_HEIGHT
  return { x: (area.width - width) / 2, y: (area.height - height) / 2, width, height }
}

/** The box around the oval that faces are judged against, in pixels of the frame. */
export function ovalInFrame (frame) {
  return centredOval(frame, Math.min(frame.width, frame.height) * HEIGHT_PER_SHORT_SIDE)
}

/**
 * The box around the same oval in a view that shows the frame cropped like `cover`. It is centred, so a mirrored
 * preview changes nothing. Leave `frame` out until the first reading arrives.
 */
export function ovalInView (view, frame = PHONE_FRAME) {
  const scale = Math.max(view.width / frame.width, view.height / frame.height)
  return centredOval(view, ovalInFrame(frame).height * scale)
}

import { ovalInFrame, ovalInView } from './oval'

const FRAMES = [[480, 640], [720, 1280], [640, 480]]
const VIEWS = [[320, 256], [390, 390], [412, 515]]
const PAIRS = FRAMES.flatMap(frame => VIEWS.map(view => [...frame, ...view]))

function closeToBox (box) {
  return Object.fromEntries(Object.entries(box).map(([side, value]) => [side, expect.closeTo(value)]))
}

describe('the oval', () => {
  it('is drawn over the very pixels that it is judged on', () => {
    const frame = { width: 720, height: 1280 }
    const { x, y, width, height } = ovalInFrame(frame)

    // This view shows the frame at half size, less 140 above and below.
    expect(ovalInView({ width: 360, height: 360 }, frame))
      .toEqual(closeToBox({ x: x / 2, y: y / 2 - 140, width: width / 2, height: height / 2 }))
  })

  it('follows a wide frame, whose sides are cropped', () => {
    const frame = { width: 640, height: 480 }
    const { x, y, width, height } = ovalInFrame(frame)

    // This view shows the frame at half size, less 40 on each side.
    expect(ovalInView({ width: 240, height: 240 }, frame))
      .toEqual(closeToBox({ x: x / 2 - 40, y: y / 2, width: width / 2, height: height / 2 }))
  })

  it.each(PAIRS)('of a %d × %d frame is whole in a %d × %d view', (frameWidth, frameHeight, width, height) => {
    const oval = ovalInView({ width, height }, { width: frameWidth, height: frameHeight })

    expect(Math.min(oval.x, oval.y, width - oval.x - oval.width, height - oval.y - oval.height)).toBeGreaterThan(0)
  })

  it('does not move on a phone when the first frame arrives', () => {
    const view = { width: 412, height: 515 }

    expect(ovalInView(view)).toEqual(closeToBox(ovalInView(view, { width: 720, height: 1280 })))
  })
})

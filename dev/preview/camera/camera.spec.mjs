import { copyFile, rm } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import path from 'node:path'
import { after, before, describe, it } from 'node:test'
import { fileURLToPath } from 'node:url'
import { expect } from 'expect'

import { startStack } from '../../../test/e2e/support/index.mjs'
import { openRig } from '../__fixtures__/openRig.mjs'

const SECOND_PORTRAIT = fileURLToPath(new URL('../../portraits/portrait-2.jpg', import.meta.url))

// Chromium can play a file as its webcam, and one JPEG is a Motion JPEG film.
const WEBCAM_FILM = path.join(tmpdir(), `adit-webcam-${process.pid}.mjpeg`)
const FILM_AS_WEBCAM = [
  '--use-fake-device-for-media-stream', '--use-fake-ui-for-media-stream', `--use-file-for-fake-video-capture=${WEBCAM_FILM}`
]

describe("the preview's cameras", () => {
  let stack
  before(async () => {
    await copyFile(SECOND_PORTRAIT, WEBCAM_FILM)
    stack = await startStack({ isLive: true, browserArgs: FILM_AS_WEBCAM })
  })
  after(() => stack.stop().then(() => rm(WEBCAM_FILM)))

  async function openCamera (test, choices, props) {
    const phone = await openRig(stack, test, choices)
    await phone.mount('FaceCamera', { isActive: true, facing: 'back', ...props }, ['onReading', 'onError'])
    return phone
  }

  const enrol = (phone) => phone.inPhone(async ({ face, nextReport }) => {
    let enrolment = face.startEnrolment()
    for (let seconds = 0; seconds < 12; seconds += 2) {
      enrolment = face.advanceEnrolment(enrolment, { reading: await nextReport('onReading'), now: seconds * 1000 })
    }
    return enrolment
  })

  const recognise = (phone, templates) => phone.inPhone(async ({ face, nextReport }, templates) => {
    const { vector } = await nextReport('onReading')
    return face.matchFace(face.buildGallery(templates), vector)?.employeeId ?? null
  }, templates)

  for (const [portrait, other] of [['portrait1', 'portrait2'], ['portrait2', 'portrait1']]) {
    it(`enrols ${portrait}, and then knows it from the other`, async (test) => {
      const phone = await openCamera(test, { camera: portrait })
      const templates = [{ employeeId: 'enrolled', vector: (await enrol(phone)).template }]

      expect(await recognise(phone, templates)).toBe('enrolled')
      expect(await recognise(await openCamera(test, { camera: other }), templates)).toBe(null)
    })
  }

  it('captures nothing of a portrait that is off-centre', async (test) => {
    const phone = await openCamera(test, { camera: 'portrait1', placement: 'offCentre' })

    expect(await enrol(phone)).toMatchObject({ hint: 'centreFace', captures: [] })
  })

  it('fits a photo from disk to the oval', async (test) => {
    const phone = await openCamera(test, { photo: SECOND_PORTRAIT })

    expect(await enrol(phone)).toMatchObject({ status: 'done' })
  })

  it('knows an enrolled face on the webcam', async (test) => {
    const { template } = await enrol(await openCamera(test, { camera: 'portrait2' }))
    const webcam = await openCamera(test, { camera: 'webcam' })

    expect(await recognise(webcam, [{ employeeId: 'enrolled', vector: template }])).toBe('enrolled')
  })

  it('sees two faces in both portraits', async (test) => {
    const phone = await openCamera(test, { camera: 'both' })

    expect(await phone.nextReport('onReading')).toMatchObject({ faceCount: 2, vector: null })
  })

  it('reads no face in the dark', async (test) => {
    const phone = await openCamera(test, { camera: 'portrait1', light: 'dark' })

    expect(await phone.nextReport('onReading')).toMatchObject({ isDark: true, vector: null })
  })

  it('lights the dark with the torch', async (test) => {
    const phone = await openCamera(test, { camera: 'portrait1', light: 'dark' }, { torch: true })

    expect((await phone.nextReport('onReading')).vector).toHaveLength(128)
  })

  it('asks no other host for the detector or the model', async (test) => {
    const phone = await openCamera(test)
    const origins = new Set()
    phone.page.on('request', (request) => origins.add(new URL(request.url()).origin))

    await phone.set({ camera: 'portrait1' })
    await enrol(phone)

    expect([...origins]).toEqual([new URL(stack.previewAddress).origin])
  })

  const CODE = 'Ana Ruvo, Tunnel A, 05:50. '.repeat(20)

  async function showCode (test) {
    const phone = await openRig(stack, test)
    await phone.mount('QRCode', { value: CODE, size: 300, quietZone: 16 })
    return phone
  }

  async function scan (test, choices) {
    const phone = await openRig(stack, test, choices)
    await phone.mount('CodeScanner', { isActive: true }, ['onCode', 'onError'])
    return phone.nextReport('onCode')
  }

  it('scans the code that another tab shows', async (test) => {
    await showCode(test)

    expect(await scan(test)).toBe(CODE)
  })

  it('scans a picture from disk', async (test) => {
    const shown = await showCode(test)
    const picture = { name: 'code.png', mimeType: 'image/png', buffer: await shown.screenshot() }
    await shown.page.close()

    expect(await scan(test, { picture })).toBe(CODE)
  })
})

import { signatureSvg } from '../signatureSvg.mjs'

const PAD = { width: 340, height: 180, penColor: '#0B0C0D' }
const MARGIN = 36
const BASELINE = 112
const SLANT = 0.35

function heightOf (letter) {
  if (/\p{Lu}/u.test(letter)) return 78
  if (/[bdfhklt]/.test(letter)) return 54
  return /[gjpqy]/.test(letter) ? -44 : 14 + letter.codePointAt(0) % 5 * 3
}

/** A scrawl with the outline of the name: a loop for each letter, and a line beneath. */
export function signatureOf (name) {
  const step = (PAD.width - 2 * MARGIN) / name.length
  const point = (place, rise) => ({ x: MARGIN + place * step + rise * SLANT, y: BASELINE - rise - place })
  const loop = (place, height) =>
    [point(place, 0), point(place + 0.9, height * 0.6), point(place + 0.4, height), point(place + 0.1, height * 0.3)]

  const words = [...name.matchAll(/\S+/g)].map(({ 0: word, index }) =>
    [...word].flatMap((letter, place) => loop(index + place, heightOf(letter))))
  const underline = [point(1, -30), point(name.length / 2, -18), point(name.length, -28)]

  return signatureSvg({ ...PAD, strokes: [...words, underline] })
}

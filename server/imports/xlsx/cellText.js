const EXCELS_LONGEST_TEXT = 32_767

// Excel writes a character that XML cannot hold, such as a carriage return, as _x000D_.
const unescaped = (text) => text.replace(/_x([\dA-F]{4})_/gi, (_, hex) => String.fromCharCode(parseInt(hex, 16)))

/** A cell's text comes in one piece for each font. <rPh> holds a pronunciation guide, which is no part of it. */
export function withPiece (soFar, tag, text, parentTag) {
  const isPiece = tag === 't' && parentTag !== 'rPh'
  return isPiece && soFar.length < EXCELS_LONGEST_TEXT ? soFar + unescaped(text) : soFar
}

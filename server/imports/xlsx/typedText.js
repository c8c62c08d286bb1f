// Excel writes a character that XML cannot hold, such as a carriage return, as _x000D_.
const unescaped = (text) => text.replace(/_x([\dA-F]{4})_/gi, (_, hex) => String.fromCharCode(parseInt(hex, 16)))

/** What an element adds to a cell's text, which comes in one piece for each font. <rPh> is a pronunciation guide. */
export const typedText = (tag, text, parentTag) => tag === 't' && parentTag !== 'rPh' ? unescaped(text) : ''

const NUMBER = String.raw`\d+(?:\.\d+)?`
const ANGLE = String.raw`[-+]?${NUMBER}(?: ?°(?: ?${NUMBER} ?'(?: ?${NUMBER} ?")?)?)?`
const ANGLE_AND_LETTER = `(?:[NSEW] ?${ANGLE}|${ANGLE}(?: ?[NSEW])?)`
// Not the digits in P12, 05.03.2027 or #DIV/0!.
const LONE_ANGLE = new RegExp(String.raw`(?<![\p{L}\d.])${ANGLE_AND_LETTER}(?![\p{L}\d!]|\.\d)`, 'giu')

// 26 12 36 S and S 26:12:36. Without the letter, three numbers could be anything.
const BARE_PARTS = String.raw`(\d{1,3})[ :](\d\d?)[ :](\d\d?(?:\.\d+)?)`
const BEFORE_LETTER = new RegExp(String.raw`(?<![\w.])${BARE_PARTS}(?= ?[NSEW]\b)`, 'gi')
const AFTER_LETTER = new RegExp(String.raw`(?<=\b[NSEW] ?)${BARE_PARTS}\b`, 'gi')

const withPlainMarks = (line) => line
  .replace(/[^\S\t]+/g, ' ')
  .replace(/[−–—]/g, '-')
  .replace(/[º˚]/g, '°')
  .replace(/[′’‘´]/g, "'")
  .replace(/''|""|[″”“]/g, '"')
  .replace(/\b\d\.\d+e[-+]\d\d(?![\d.])/gi, (number) => Number(number).toFixed(9))
  .replace(BEFORE_LETTER, '$1°$2\'$3"')
  .replace(AFTER_LETTER, '$1°$2\'$3"')

function angleOf (text) {
  const [degrees, minutes = 0, seconds = 0] = text.match(/[\d.]+/g).map(Number)
  const size = minutes < 60 && seconds <= 60 ? degrees + minutes / 60 + seconds / 3600 : NaN
  return {
    value: /[-SW]/i.test(text) ? -size : size,
    axis: (/[NS]/i.test(text) && 'lat') || (/[EW]/i.test(text) && 'lng') || null,
    couldBeALabel: /^[NSEW]?\d{1,4}$/i.test(text)
  }
}

/** Each number on a line, as { value, axis, couldBeALabel }. `axis` is 'lat' or 'lng' where a hemisphere letter says so. */
export const anglesIn = (line) => (withPlainMarks(line).match(LONE_ANGLE) ?? []).map(angleOf)

/** "P1 - 26.2", "26.2-" and an accountant's "(26.2)" may each be south of the equator, or north of it. */
export const hasUnclearSign = (line) => /- \d|\.\d+°?-|\( ?\d+\.\d+ ?\)|[\p{L}\d]-\d+\./u.test(withPlainMarks(line))

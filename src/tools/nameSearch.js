import { normalizeText } from '@nozbe/microfuzz'

// Letters that are not a plain letter with an accent, but that people type as one.
const PLAIN_SPELLINGS = { ø: 'o', đ: 'd', ı: 'i', ß: 'ss', æ: 'ae', œ: 'oe' }

const plain = (text) => normalizeText(text)
  .replace(/[øđıßæœ]/g, (letter) => PLAIN_SPELLINGS[letter])
  .replace(/['‘’.]/g, '')
  .replace(/[\t\r\u00a0,–-]/g, ' ')

/** Each of `texts` made plain, between spaces. One pass over them all is much quicker than a pass over each. */
function plainLines (texts) {
  const lines = texts.map((text) => ` ${text.replaceAll('\n', ' ')} `)
  // The brackets keep the first and last spaces from being trimmed.
  return plain(`[${lines.join('\n')}]`).slice(1, -1).split('\n')
}

/**
 * Makes a search over `items` that forgives accents, case and word order. An item is found when its text holds every
 * word of the query. Whole words come first, then beginnings of words, and otherwise items keep their order.
 */
export function createNameSearch (items, textOf) {
  const lines = plainLines(items.map((item) => textOf(item)))

  return (query) => {
    const words = plain(query).split(/\s/).filter(Boolean)
    if (words.length === 0) return items

    let found = lines.map((_, index) => index)
    for (const word of words) found = found.filter((index) => lines[index].includes(word))

    const beginnings = words.map((word) => ` ${word}`)
    const wholeWords = words.map((word) => ` ${word} `)
    const [best, good, rest] = [[], [], []]
    found.forEach((index) => {
      const holds = (part) => lines[index].includes(part)
      if (!beginnings.every(holds)) rest.push(items[index])
      else if (!wholeWords.every(holds)) good.push(items[index])
      else best.push(items[index])
    })
    return best.concat(good, rest)
  }
}

import { normalizeText } from '@nozbe/microfuzz'

// Letters that are not a plain letter with an accent, but that people type as one.
const PLAIN_SPELLINGS = { ø: 'o', đ: 'd', ı: 'i', ß: 'ss', æ: 'ae', œ: 'oe' }

const plain = (text) => normalizeText(text)
  .replace(/[øđıßæœ]/g, (letter) => PLAIN_SPELLINGS[letter])
  .replace(/['’.]/g, '')
  .replace(/[\s,-]+/g, ' ')

/**
 * Makes a search over `items` that forgives accents, case and word order. An item is found when its text holds every
 * word of the query. Whole words come first, then beginnings of words, and otherwise items keep their order.
 */
export function createNameSearch (items, textOf) {
  const index = items.map((item) => ({ item, text: ` ${plain(textOf(item))} ` }))

  return (query) => {
    const words = plain(query).split(' ').filter(Boolean)
    if (words.length === 0) return items

    let found = index
    for (const word of words) found = found.filter(({ text }) => text.includes(word))

    const beginnings = words.map((word) => ` ${word}`)
    const wholeWords = words.map((word) => ` ${word} `)
    const [best, good, rest] = [[], [], []]
    found.forEach(({ item, text }) => {
      const holds = (part) => text.includes(part)
      if (!beginnings.every(holds)) rest.push(item)
      else if (!wholeWords.every(holds)) good.push(item)
      else best.push(item)
    })
    return best.concat(good, rest)
  }
}

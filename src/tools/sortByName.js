import { byText } from '@adit/rules'
import { normalizeText } from '@nozbe/microfuzz'

/** A sorted copy, blind to case and accents. Not by localeCompare: on Hermes, each call builds a native collator. */
export function sortByName (items, nameOf = (item) => item.name) {
  return items
    .map((item) => ({ item, key: normalizeText(nameOf(item)) }))
    .sort((a, b) => byText(a.key, b.key))
    .map(({ item }) => item)
}

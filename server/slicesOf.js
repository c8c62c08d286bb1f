export function * slicesOf (items, size) {
  for (let from = 0; from < items.length; from += size) yield items.slice(from, from + size)
}

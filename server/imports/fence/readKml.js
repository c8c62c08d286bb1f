import { walkXml } from '../files/walkXml.js'
import { quoted, unreadable } from '../wording.js'

const KINDS = new Map([['LinearRing', 'outline'], ['LineString', 'line'], ['Point', 'point']])

function cornersIn (coordinates) {
  const tuples = coordinates.split(',').map((piece) => piece.trim()).join(',').split(/\s+/).filter(Boolean)

  return tuples.map((tuple) => {
    const numbers = tuple.split(',').map((text) => text === '' ? NaN : Number(text))
    if (numbers.length < 2 || numbers.length > 3 || !numbers.every(Number.isFinite)) {
      throw unreadable(`${quoted(tuple)} is not a corner. KML has longitude,latitude with decimal points: 27.4,-26.2.`)
    }
    return { lat: numbers[1], lng: numbers[0] }
  })
}

// togeojson would be shorter, but it leaves out a corner that it cannot read, and says nothing.
export async function readKml (text) {
  const shapes = []
  let firstOfPlacemark = 0
  let name = ''
  let isHole = false

  await walkXml([Buffer.from(text)], {
    open (tag) {
      if (tag === 'Placemark') [firstOfPlacemark, name] = [shapes.length, '']
      if (tag === 'innerBoundaryIs') isHole = true
    },

    close (tag, content, parentTag) {
      if (tag === 'coordinates' && KINDS.has(parentTag)) {
        shapes.push({ kind: isHole ? 'hole' : KINDS.get(parentTag), corners: cornersIn(content) })
      }
      if (tag === 'innerBoundaryIs') isHole = false
      if (tag === 'name' && parentTag === 'Placemark') name = content.trim()
      if (tag === 'Placemark') shapes.slice(firstOfPlacemark).forEach((shape) => { shape.name = name })
    }
  })
  return { shapes }
}

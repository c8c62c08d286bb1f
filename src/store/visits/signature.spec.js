import { padMarkup, SIGNATURE } from './__fixtures__/signatures'
import { curvesIn, isSpeck } from './signature'

it.each([
  ['a dot', padMarkup([[100, 80]])],
  ['a tap that slipped', padMarkup([[100, 80], [106, 82], [112, 85]])],
  ['two specks far apart', padMarkup([[10, 10], [16, 12]], [[300, 160], [306, 162]])],
  ['a finger rubbed on one spot', padMarkup(Array.from({ length: 30 }, (_, index) => [100 + index % 2 * 12, 80]))]
])('takes %s for a speck', (_, markup) => {
  expect(isSpeck(markup)).toBe(true)
})

it.each([
  ['a scrawl', SIGNATURE],
  ['one vertical stroke', padMarkup([[100, 20], [100, 150]])],
  ['the cross of someone who does not write', padMarkup([[100, 60], [140, 100]], [[140, 60], [100, 100]])],
  ['a stroke that runs off the pad', padMarkup([[30, 20], [-25.5, -10]])]
])('takes %s for a signature', (_, markup) => {
  expect(isSpeck(markup)).toBe(false)
})

it('reads nothing but curves from the markup', () => {
  const markup = padMarkup([[1, 2], [3, 4]]).replace('</svg>', '<image href="picture.png"/><path d="M oops"/></svg>')

  expect(curvesIn(markup)).toEqual([[{ x: 1, y: 2 }, { x: 1, y: 2 }, { x: 3, y: 4 }, { x: 3, y: 4 }]])
})

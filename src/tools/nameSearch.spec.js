import fc from 'fast-check'

import { createNameSearch } from './nameSearch'

const search = (names, query) => createNameSearch(names, (name) => name)(query)

const ROSTER = ['Inés Muñoz 00417', 'Seán O’Brien 2051', 'Søren Weiß 3310', 'Anne-Marie du Toit 7788', 'Łukasz Đặng 9002']

it.each([
  ['munoz', 'Inés Muñoz 00417'],
  ['MUÑOZ, inés', 'Inés Muñoz 00417'],
  ['00417', 'Inés Muñoz 00417'],
  ['o\'brien', 'Seán O’Brien 2051'],
  ['obrien', 'Seán O’Brien 2051'],
  ['soren weiss', 'Søren Weiß 3310'],
  ['  marie   anne ', 'Anne-Marie du Toit 7788'],
  ['dang luk', 'Łukasz Đặng 9002']
])('finds, for "%s", only %s', (query, name) => {
  expect(search(ROSTER, query)).toEqual([name])
})

it('puts whole words first, then beginnings', () => {
  expect(search(['Diana Roux', 'Anabel Smit', 'Ruvo Ana'], 'ana')).toEqual(['Ruvo Ana', 'Anabel Smit', 'Diana Roux'])
})

it('puts employee 417 ahead of 00417', () => {
  expect(search(['Inés 00417', 'Ben 417'], '417')).toEqual(['Ben 417', 'Inés 00417'])
})

it('lists everyone for a query with no word in it', () => {
  expect(search(ROSTER, ' - ')).toEqual(ROSTER)
})

it('finds nobody in an empty list', () => {
  expect(search([], 'ana')).toEqual([])
})

it('finds each item by its own text, whatever the others hold', () => {
  const anyText = fc.string({ unit: fc.constantFrom(...'aBéñß [].*\\-\n\r\t\u00a0\u0301王') })

  const findsEach = (texts) => texts.every((text) => search(texts, text).includes(text))
  fc.assert(fc.property(fc.array(anyText), findsEach), { seed: 1 })
})

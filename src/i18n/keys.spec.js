import { readdirSync, readFileSync } from 'node:fs'
import path from 'node:path'

import { i18n } from './i18n'

const SOURCE = path.join(__dirname, '..')

const code = readdirSync(SOURCE, { recursive: true })
  .filter((file) => /\.jsx?$/.test(file) && !file.includes('.spec.'))
  .map((file) => readFileSync(path.join(SOURCE, file), 'utf8'))
  .join('\n')

// A plural or a context, such as "days_one", is asked for without its ending.
const keysOf = (strings) => Object.entries(strings).flatMap(([name, value]) =>
  typeof value === 'string' ? name.split('_')[0] : keysOf(value).map((key) => `${name}.${key}`))

const english = i18n.getResourceBundle('en')
const keys = keysOf(english)

const quotedBy = (quote) => code
  .match(new RegExp(`${quote}(${Object.keys(english).join('|')})\\.[^${quote}\n]+${quote}`, 'g'))
  .map((text) => text.slice(1, -1))

const literalKeys = quotedBy('\'')
const builtKeys = quotedBy('`')
  .filter((template) => template.includes('$'))
  .map((template) => new RegExp(`^${template.replace(/\$\{.+?\}/g, '[\\w-]+')}$`))

it('has a string for every key that the code spells out', () => {
  expect(literalKeys.filter((key) => !keys.includes(key))).toEqual([])
})

it('has strings for every kind of key that the code builds', () => {
  expect(builtKeys.filter((pattern) => !keys.some((key) => pattern.test(key)))).toEqual([])
})

it('has no string that the code cannot ask for', () => {
  const isUsed = (key) => literalKeys.includes(key) || builtKeys.some((pattern) => pattern.test(key))

  expect(keys.filter((key) => !isUsed(key))).toEqual([])
})

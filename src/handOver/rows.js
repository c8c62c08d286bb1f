// Inside a code, a part and its entries are rows of bare values, which take far less room than named fields.

import { toInstant } from '@adit/rules'
import { fromByteArray, toByteArray } from 'base64-js'
import uuid from 'react-native-uuid'

const MOST_CODES = 10_000
const LONGEST_NAME = 40

const packId = (id) => fromByteArray(uuid.parse(id)).replace('==', '')
const unpackId = (text) => uuid.unparse(toByteArray(`${text}==`))

const entryToRow = ({ id, employeeId, visitId, at, reason, capturedBy, name }) => [
  packId(id),
  packId(visitId ?? employeeId),
  visitId ? 1 : 0,
  reason,
  capturedBy ? packId(capturedBy) : null,
  Date.parse(at),
  name ? Array.from(name).slice(0, LONGEST_NAME).join('') : null
]

const rowToEntry = ([id, personId, isVisitor, reason, capturedBy, time, name]) => ({
  id: unpackId(id),
  [isVisitor ? 'visitId' : 'employeeId']: unpackId(personId),
  reason,
  capturedBy: capturedBy && unpackId(capturedBy),
  at: toInstant(time),
  name
})

export const partToRow = ({ tunnelId, handsetId, shownSince, madeAt, index, count, entries }) =>
  [packId(tunnelId), packId(handsetId), Date.parse(shownSince), Date.parse(madeAt), index, count, entries.map(entryToRow)]

export const rowToPart = ([tunnelId, handsetId, shownSince, madeAt, index, count, entries]) => ({
  tunnelId: unpackId(tunnelId),
  handsetId: unpackId(handsetId),
  shownSince: toInstant(shownSince),
  madeAt: toInstant(madeAt),
  index,
  count,
  entries: entries.map(rowToEntry)
})

const matches = (pattern) => (value) => typeof value === 'string' && pattern.test(value)
const orNull = (check) => (value) => value === null || check(value)
const listOf = (check) => (value) => Array.isArray(value) && value.every(check)
const rowOf = (...checks) => (value) => Array.isArray(value) && checks.every((check, index) => check(value[index]))

const isId = matches(/^[a-z\d+/]{22}$/i)
const isWord = matches(/^[a-z]{1,40}$/i)
const isFlag = (value) => value === 0 || value === 1
const isCount = (value) => Number.isInteger(value) && value >= 0 && value <= MOST_CODES
const isTime = (value) => Number.isInteger(value) && !Number.isNaN(new Date(value).getTime())
const isName = (value) => typeof value === 'string' && Array.from(value).length <= LONGEST_NAME

const isEntryRow = rowOf(isId, isId, isFlag, isWord, orNull(isId), isTime, orNull(isName))
export const isPartRow = rowOf(isId, isId, isTime, isTime, isCount, isCount, listOf(isEntryRow))

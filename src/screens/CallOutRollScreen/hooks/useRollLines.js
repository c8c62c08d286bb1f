import { weakMapMemoize } from '@reduxjs/toolkit'
import { useMemo } from 'react'
import { useSelector } from 'react-redux'

import { LISTS, selectNamedRows } from '../../../store/roll'
import { createNameSearch } from '../../../tools/nameSearch'

const searchOf = weakMapMemoize((rows) =>
  createNameSearch(rows, ({ name, number, group }) => [name, number, group].join(' ')))

const linesOf = (rows) => LISTS.flatMap((list) => {
  const own = rows.filter((row) => row.list === list).map((row) => ({ key: `${list} ${row.personId}`, list, row }))
  return own.length > 0 ? [{ key: list, list }, ...own] : []
})

/** The lines of a roll that match `query`, each { key, list, row }. A heading has no `row`. */
export function useRollLines (roll, query) {
  const rows = useSelector((state) => selectNamedRows(state, roll))
  return useMemo(() => linesOf(query ? searchOf(rows)(query) : rows), [rows, query])
}

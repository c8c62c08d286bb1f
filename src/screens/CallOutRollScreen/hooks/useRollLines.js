import { weakMapMemoize } from '@reduxjs/toolkit'
import { useLayoutEffect, useMemo, useRef } from 'react'
import { useSelector } from 'react-redux'

import { LISTS, selectNamedRows } from '../../../store/roll/lists'
import { createNameSearch } from '../../../tools/nameSearch'

const searchOf = weakMapMemoize((rows) => createNameSearch(rows, ({ name, number, group }) => [name, number, group].join(' ')))

const linesOf = (rows) => LISTS.flatMap((list) => {
  const own = rows.filter((row) => row.list === list).map((row) => ({ key: `${list} ${row.personId}`, list, row }))
  return own.length > 0 ? [{ key: list, list }, ...own] : []
})

/**
 * The list's lines, each { key, list, row }, where a heading has no `row`. `onMove` is called when they change places
 * for any reason but the user's own search.
 */
export function useRollLines ({ roll, query, onMove }) {
  const rows = useSelector((state) => selectNamedRows(state, roll))
  const lines = useMemo(() => linesOf(query ? searchOf(rows)(query) : rows), [rows, query])

  const last = useRef({ lines, query })
  useLayoutEffect(() => {
    const isInPlace = lines.length === last.current.lines.length && lines.every(({ key }, index) => key === last.current.lines[index].key)
    if (!isInPlace && query === last.current.query) onMove()
    last.current = { lines, query }
  }, [lines, query, onMove])

  return lines
}

import { weakMapMemoize } from '@reduxjs/toolkit'
import { useCallback, useDeferredValue, useEffect, useMemo, useRef, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { SPACE } from '../../styles'
import { createNameSearch } from '../../tools/nameSearch'
import { AditEmptyState, AditList, AditSearchInput } from '../../ui'
import { EmployeeRow } from './EmployeeRow'

// The list lays out every row that it is given, seen or not, so it is given a page at a time.
const PAGE_SIZE = 100

// Indexing the whole company takes a moment, so it is done once for each list and not each time the picker opens.
const searchOf = weakMapMemoize((employees) =>
  createNameSearch(employees, ({ fullName, number }) => `${fullName} ${number}`))

/**
 * A search over `employees`, which are listed in the order given. It fills an AditScreen that does not scroll.
 * `Status` is an optional component that is shown in each row and given its `employee`. `header` tops the list.
 */
export function RosterPicker ({ employees, onPick, Status, header, autoFocus }) {
  const { t } = useTranslation()
  const list = useRef(null)
  const [query, setQuery] = useState('')
  const [shownCount, setShownCount] = useState(PAGE_SIZE)
  const settledQuery = useDeferredValue(query)
  const found = useMemo(() => settledQuery ? searchOf(employees)(settledQuery) : employees, [employees, settledQuery])
  const shown = useMemo(() => found.slice(0, shownCount), [found, shownCount])
  const whyEmpty = employees.length > 0 ? 'nobodyFound' : 'empty'

  // Once the picker is drawn, so that neither opening it nor the first letter waits for the index.
  useEffect(() => {
    const timer = setTimeout(() => searchOf(employees))
    return () => clearTimeout(timer)
  }, [employees])

  // The same function from key to key, so that a letter shows in the box without waiting for any row.
  const renderRow = useCallback(({ item }) => (
    <EmployeeRow employee={item} onPress={() => onPick(item)}>{Status && <Status employee={item} />}</EmployeeRow>
  ), [onPick, Status])

  function search (text) {
    setQuery(text)
    setShownCount(PAGE_SIZE)
    list.current?.scrollToOffset({ offset: 0, animated: false })
  }

  return (
    <>
      <View style={styles.search}>
        <AditSearchInput label={t('common.roster.search')} autoFocus={autoFocus} value={query} onChangeText={search} />
      </View>
      <AditList
        ref={list}
        data={shown}
        onEndReached={() => setShownCount(shown.length + PAGE_SIZE)}
        keyExtractor={({ id }) => id}
        renderItem={renderRow}
        ListHeaderComponent={settledQuery ? null : header}
        ListEmptyComponent={
          <AditEmptyState
            icon='account-search'
            title={t(`common.roster.${whyEmpty}`)}
            detail={t(`common.roster.${whyEmpty}Advice`)}
          />
        }
      />
    </>
  )
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: 2 * SPACE, paddingTop: 2 * SPACE }
})

import { weakMapMemoize } from '@reduxjs/toolkit'
import { useDeferredValue, useMemo, useRef, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { SPACE } from '../../styles'
import { createNameSearch } from '../../tools/nameSearch'
import { AditEmptyState, AditList, AditSearchInput } from '../../ui'
import { EmployeeRow } from './EmployeeRow'

// Indexing the whole company takes a moment, so it is done once for each list and not each time the picker opens.
const searchOf = weakMapMemoize((employees) => createNameSearch(employees, ({ fullName, number }) => `${fullName} ${number}`))

/**
 * A search over `employees`, which are listed in the order given. It fills an AditScreen that does not scroll.
 * `Status` is an optional component that is shown in each row and given its `employee`. `header` tops the list.
 */
export function RosterPicker ({ employees, onPick, Status, header }) {
  const { t } = useTranslation()
  const list = useRef(null)
  const [query, setQuery] = useState('')
  const settledQuery = useDeferredValue(query)
  const found = useMemo(() => settledQuery ? searchOf(employees)(settledQuery) : employees, [employees, settledQuery])
  const whyEmpty = employees.length > 0 ? 'nobodyFound' : 'empty'

  function search (text) {
    setQuery(text)
    list.current?.scrollToOffset({ offset: 0, animated: false })
  }

  return (
    <>
      <View style={styles.search}>
        <AditSearchInput label={t('common.roster.search')} value={query} onChangeText={search} />
      </View>
      <AditList
        ref={list}
        data={found}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => (
          <EmployeeRow employee={item} onPress={() => onPick(item)}>{Status && <Status employee={item} />}</EmployeeRow>
        )}
        ListHeaderComponent={settledQuery ? null : header}
        ListEmptyComponent={
          <AditEmptyState icon='account-search' title={t(`common.roster.${whyEmpty}`)} detail={t(`common.roster.${whyEmpty}Advice`)} />
        }
      />
    </>
  )
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: 2 * SPACE, paddingTop: 2 * SPACE }
})

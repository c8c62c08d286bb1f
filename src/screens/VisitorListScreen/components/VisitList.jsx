import { useMemo } from 'react'
import { useTranslation } from 'react-i18next'

import { createNameSearch } from '../../../tools/nameSearch'
import { AditEmptyState, AditList } from '../../../ui'
import { VisitRow } from './VisitRow'

// A registration is found however it is spaced.
const textOf = ({ name, company, vehicle }) => `${name} ${company} ${vehicle?.replace(/[\s-]/g, '') ?? ''}`

export function VisitList ({ visits, query, whenEmpty, onOpen, onSignOut }) {
  const { t } = useTranslation()
  const found = useMemo(() => query ? createNameSearch(visits, textOf)(query) : visits, [visits, query])

  const empty = visits.length > 0
    ? { icon: 'account-search', title: t('common.roster.nobodyFound'), detail: t('visitors.nobodyFoundAdvice') }
    : { icon: 'boom-gate', title: t(`visitors.${whenEmpty}`), detail: t(`visitors.${whenEmpty}Detail`) }

  return (
    <AditList
      data={found}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => <VisitRow visit={item} onOpen={onOpen} onSignOut={onSignOut} />}
      ListEmptyComponent={<AditEmptyState {...empty} />}
    />
  )
}

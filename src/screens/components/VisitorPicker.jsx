import { LIMITS } from '@adit/rules'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useSelector } from 'react-redux'

import { selectKnownVisitors } from '../../store/visits'
import { SPACE } from '../../styles'
import { createNameSearch } from '../../tools/nameSearch'
import { newUuid } from '../../tools/random'
import { AditButton, AditList, AditRow, AditSearchInput, AditTag, AditText } from '../../ui'
import { useDevice } from '../hooks/useDevice'

/**
 * The visitors' half of PersonPicker. With no signal the gate's sign-in may not have arrived, so a name can be typed.
 * That visitor is picked as a { visitId, name } with a new id.
 */
export function VisitorPicker ({ siteId, Status, onPick }) {
  const { t } = useTranslation()
  const { crypto } = useDevice()
  const [query, setQuery] = useState('')
  const visitors = useSelector((state) => selectKnownVisitors(state, siteId))

  const typedName = query.trim()
  const pickTyped = () => onPick({ visitId: newUuid(crypto), name: typedName })

  return (
    <>
      <View style={styles.search}>
        <AditSearchInput
          label={t('roll.pick.visitorName')}
          maxLength={LIMITS.nameLength}
          value={query}
          onChangeText={setQuery}
        />
      </View>
      <AditList
        data={createNameSearch(visitors, ({ name }) => name)(query)}
        keyExtractor={({ id }) => id}
        renderItem={({ item: { id, name, company } }) => (
          <AditRow left={<AditTag name={name} />} title={name} detail={company} onPress={() => onPick({ visitId: id })}>
            {Status && <Status person={{ visitId: id }} />}
          </AditRow>
        )}
        ListFooterComponentStyle={styles.footer}
        ListFooterComponent={typedName
          ? <AditButton icon='account-plus' label={t('roll.pick.useTyped', { name: typedName })} onPress={pickTyped} />
          : <AditText variant='detail' color='quiet'>{t('roll.pick.visitorMissing')}</AditText>}
      />
    </>
  )
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: 2 * SPACE, paddingTop: 2 * SPACE },
  footer: { paddingTop: SPACE }
})

import { createMaterialTopTabNavigator } from '@react-navigation/material-top-tabs'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, useWindowDimensions, View } from 'react-native'
import { shallowEqual, useSelector } from 'react-redux'

import { joinDetails } from '../../i18n'
import { selectOwnSites } from '../../store/roster'
import { selectIsOnline } from '../../store/runtime'
import { selectOverstayedVisits, selectVisitsOnSite } from '../../store/visits'
import { SPACE } from '../../styles'
import { AditButton, AditIconButton, AditScreen, AditSearchInput } from '../../ui'
import { SignOutDialog } from '../gate'
import { CountTabs } from './components/CountTabs'
import { VisitList } from './components/VisitList'

const { Navigator, Screen } = createMaterialTopTabNavigator()

export function VisitorListScreen ({ navigation }) {
  const { t } = useTranslation()
  const { width } = useWindowDimensions()
  const onSite = useSelector(selectVisitsOnSite)
  const overstayed = useSelector(selectOverstayedVisits, shallowEqual)
  const sites = useSelector(selectOwnSites)
  const isOffline = useSelector(selectIsOnline) === false
  const [query, setQuery] = useState(null)
  const [leavingVisit, setLeavingVisit] = useState(null)
  const isSearching = query !== null

  // A search needs the room that the keyboard leaves.
  const footer = !isSearching &&
    <AditButton
      main
      icon='draw'
      label={t('visitors.signInAVisitor')}
      onPress={() => navigation.navigate('VisitorSignIn')}
    />

  const searchButton = isSearching
    ? <AditIconButton icon='magnify-close' label={t('visitors.closeSearch')} onPress={() => setQuery(null)} />
    : <AditIconButton icon='magnify' label={t('visitors.openSearch')} onPress={() => setQuery('')} />

  const list = { query, onOpen: ({ id }) => navigation.navigate('Visit', { visitId: id }), onSignOut: setLeavingVisit }

  return (
    <AditScreen
      title={t('visitors.title')}
      subtitle={joinDetails(isOffline && t('sync.offline'), ...sites.map(({ name }) => name))}
      onBack={() => navigation.goBack()}
      headerRight={searchButton}
      scrolls={false}
      footer={footer}
    >
      {isSearching && (
        <View style={styles.search}>
          <AditSearchInput autoFocus label={t('visitors.search')} value={query} onChangeText={setQuery} />
        </View>
      )}
      <Navigator initialLayout={{ width }} backBehavior='none' tabBar={(props) => <CountTabs {...props} />}>
        <Screen name='OnSite' options={{ title: t('visitors.onSite'), count: onSite.length }}>
          {/* The key takes the list back to its top, where the new visitor is. */}
          {({ route }) => <VisitList key={route.params?.newVisitId} visits={onSite} whenEmpty='nobodyOnSite' {...list} />}
        </Screen>
        <Screen name='Overstayed' options={{ title: t('visitors.overstayed'), count: overstayed.length, warns: true }}>
          {() => <VisitList visits={overstayed} whenEmpty='nobodyOverstayed' {...list} />}
        </Screen>
      </Navigator>
      {leavingVisit && (
        <SignOutDialog visit={leavingVisit} onSignedOut={() => setQuery(null)} onClose={() => setLeavingVisit(null)} />
      )}
    </AditScreen>
  )
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: 2 * SPACE, paddingTop: SPACE }
})

import { useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { KeyboardAvoidingView, KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { colors, SPACE } from '../styles'
import { AditActionBar } from './AditActionBar'
import { AditHeader } from './AditHeader'

/**
 * The frame of every screen: an optional header, the content, and a `footer` for the main action, all clear of the
 * safe area and the keyboard. Content that brings its own list or camera sets `scrolls` to false.
 */
export function AditScreen ({ title, subtitle, onBack, headerRight, footer, scrolls = true, scrollProps, children }) {
  const insets = useSafeAreaInsets()
  const [footerHeight, setFooterHeight] = useState(0)

  const header = Boolean(title) && <AditHeader title={title} subtitle={subtitle} onBack={onBack} right={headerRight} />
  const footerBar = Boolean(footer) && (
    <AditActionBar onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}>{footer}</AditActionBar>
  )
  const safeArea = [styles.screen, { paddingTop: insets.top, paddingBottom: insets.bottom }]

  if (!scrolls) {
    return (
      <KeyboardAvoidingView behavior='padding' keyboardVerticalOffset={-insets.bottom} style={styles.screen}>
        <View style={safeArea}>
          {header}
          <View style={styles.screen}>{children}</View>
          {footerBar}
        </View>
      </KeyboardAvoidingView>
    )
  }

  return (
    <View style={safeArea}>
      {header}
      <KeyboardAwareScrollView
        // Leaves room for the footer, and for the error under the field.
        bottomOffset={footerHeight + 5 * SPACE}
        keyboardShouldPersistTaps='handled'
        contentContainerStyle={styles.scrolled}
        {...scrollProps}
      >
        {children}
      </KeyboardAwareScrollView>
      <KeyboardStickyView offset={{ opened: insets.bottom }}>{footerBar}</KeyboardStickyView>
    </View>
  )
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.ground },
  scrolled: { flexGrow: 1, padding: 2 * SPACE, gap: 2 * SPACE }
})

import { useEffect } from 'react'
import { useTranslation } from 'react-i18next'
import { Keyboard, ScrollView, StyleSheet } from 'react-native'
import { Modal, Portal } from 'react-native-paper'

import { colors, SPACE } from '../styles'
import { AditActionBar } from './AditActionBar'
import { AditText } from './AditText'

/** A sheet at the bottom of the screen, open while it is mounted. `actions` are its buttons, top to bottom. */
export function AditDialog ({ title, actions, onDismiss, children }) {
  const { t } = useTranslation()
  useEffect(() => { Keyboard.dismiss() }, [])

  return (
    <Portal>
      <Modal
        visible
        onDismiss={onDismiss}
        overlayAccessibilityLabel={t('common.dismiss')}
        style={styles.modal}
        contentContainerStyle={styles.sheet}
      >
        <ScrollView persistentScrollbar style={styles.scroller} contentContainerStyle={styles.body}>
          <AditText variant='title' role='heading'>{title}</AditText>
          {children}
        </ScrollView>
        <AditActionBar>{actions}</AditActionBar>
      </Modal>
    </Portal>
  )
}

const styles = StyleSheet.create({
  modal: { justifyContent: 'flex-end', paddingTop: 2 * SPACE },
  sheet: { flexShrink: 1, backgroundColor: colors.ground, borderTopWidth: 2, borderTopColor: colors.outline },
  scroller: { flexGrow: 0 },
  body: { padding: 2 * SPACE, gap: 1.5 * SPACE }
})

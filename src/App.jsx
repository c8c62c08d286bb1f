import { I18nextProvider } from 'react-i18next'
import { StatusBar } from 'react-native'
import { GestureHandlerRootView } from 'react-native-gesture-handler'
import { KeyboardProvider } from 'react-native-keyboard-controller'
import { PaperProvider, Portal } from 'react-native-paper'

import { i18n } from './i18n'
import { AlarmOverlay } from './screens/AlarmOverlay'
import { CrashGuard } from './screens/components/CrashGuard'
import { DeviceContext } from './screens/hooks/useDevice'
import { ScreenStack } from './ScreenStack'
import { StoreGate } from './StoreGate'
import { paperTheme } from './styles'

/** `device` is the app's only way to the hardware. The phone, the preview and the tests each hand in their own. */
export function App ({ device }) {
  return (
    <GestureHandlerRootView>
      <DeviceContext value={device}>
        <I18nextProvider i18n={i18n}>
          <KeyboardProvider>
            <PaperProvider theme={paperTheme}>
              <StatusBar barStyle='light-content' />
              <StoreGate device={device}>
                <CrashGuard>
                  {/* Dialogs are drawn here, where they can reach the store. */}
                  <Portal.Host>
                    <ScreenStack />
                  </Portal.Host>
                  <AlarmOverlay />
                </CrashGuard>
              </StoreGate>
            </PaperProvider>
          </KeyboardProvider>
        </I18nextProvider>
      </DeviceContext>
    </GestureHandlerRootView>
  )
}

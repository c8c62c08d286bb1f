import { NavigationContainer } from '@react-navigation/native'
import { createNativeStackNavigator } from '@react-navigation/native-stack'
import { useSelector } from 'react-redux'

import { AccountScreen } from './screens/AccountScreen'
import { ChangePasswordScreen } from './screens/ChangePasswordScreen'
import { CrashGuard } from './screens/components/CrashGuard'
import { HomeScreen } from './screens/HomeScreen'
import { ServerSetupScreen } from './screens/ServerSetupScreen'
import { SignInScreen } from './screens/SignInScreen'
import { SyncQueueScreen } from './screens/SyncQueueScreen'
import { selectAccount } from './store/session'
import { selectServerUrl } from './store/sync'
import { stackTheme } from './styles'

const { Navigator, Screen } = createNativeStackNavigator()

// Screens draw their own header. On iOS, a swipe anywhere would otherwise go back, and a signature is such a swipe.
const SCREEN_OPTIONS = { headerShown: false, fullScreenGestureEnabled: false }

const guardAgainstCrash = ({ navigation, children }) => <CrashGuard navigation={navigation}>{children}</CrashGuard>

/** Only the screens that the account may use exist, so losing a session or a role closes the others by itself. */
export function ScreenStack () {
  const account = useSelector(selectAccount)
  const firstSignedOut = useSelector(selectServerUrl) ? 'SignIn' : 'ServerSetup'

  return (
    <NavigationContainer theme={stackTheme}>
      <Navigator initialRouteName={account ? 'Home' : firstSignedOut} screenOptions={SCREEN_OPTIONS} screenLayout={guardAgainstCrash}>
        {!account && (
          <>
            <Screen name='SignIn' component={SignInScreen} />
            <Screen name='ServerSetup' component={ServerSetupScreen} />
          </>
        )}
        {account && (
          <>
            <Screen name='Home' component={HomeScreen} />
            <Screen name='SyncQueue' component={SyncQueueScreen} />
            <Screen name='Account' component={AccountScreen} />
            <Screen name='ChangePassword' component={ChangePasswordScreen} />
          </>
        )}
      </Navigator>
    </NavigationContainer>
  )
}

import { clocksCrews, keepsGate } from '@adit/rules'
import { NavigationContainer } from '@react-navigation/native'
import { createNativeStackNavigator } from '@react-navigation/native-stack'
import { useSelector } from 'react-redux'

import { AccountScreen } from './screens/AccountScreen'
import { AddToRollScreen } from './screens/AddToRollScreen'
import { CallOutListScreen } from './screens/CallOutListScreen'
import { CallOutRollScreen } from './screens/CallOutRollScreen'
import { ChangePasswordScreen } from './screens/ChangePasswordScreen'
import { ClockScreen } from './screens/ClockScreen'
import { CrashGuard } from './screens/components/CrashGuard'
import { EnrolmentScreen } from './screens/EnrolmentScreen'
import { FaceMarkOutScreen } from './screens/FaceMarkOutScreen'
import { HandOverScreen } from './screens/HandOverScreen'
import { HomeScreen } from './screens/HomeScreen'
import { LeaveScreen } from './screens/LeaveScreen'
import { PickEmployeeScreen } from './screens/PickEmployeeScreen'
import { ServerSetupScreen } from './screens/ServerSetupScreen'
import { SignInScreen } from './screens/SignInScreen'
import { SyncQueueScreen } from './screens/SyncQueueScreen'
import { UndergroundScreen } from './screens/UndergroundScreen'
import { VisitorListScreen } from './screens/VisitorListScreen'
import { VisitorSignInScreen } from './screens/VisitorSignInScreen'
import { VisitScreen } from './screens/VisitScreen'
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
  const hasServer = Boolean(useSelector(selectServerUrl))

  return (
    <NavigationContainer theme={stackTheme}>
      <Navigator screenOptions={SCREEN_OPTIONS} screenLayout={guardAgainstCrash}>
        {!hasServer && <Screen name='ServerSetup' component={ServerSetupScreen} />}
        {hasServer && !account && (
          <>
            <Screen name='SignIn' component={SignInScreen} />
            <Screen name='ChangeServer' component={ServerSetupScreen} />
          </>
        )}
        {account && (
          <>
            <Screen name='Home' component={HomeScreen} />
            <Screen name='Leave' component={LeaveScreen} />
            <Screen name='PickEmployee' component={PickEmployeeScreen} />
            <Screen name='SyncQueue' component={SyncQueueScreen} />
            <Screen name='Account' component={AccountScreen} />
            <Screen name='ChangePassword' component={ChangePasswordScreen} />
          </>
        )}
        {account && clocksCrews(account) && (
          <>
            <Screen name='Clock' component={ClockScreen} />
            <Screen name='Enrolment' component={EnrolmentScreen} />
            <Screen name='CallOutList' component={CallOutListScreen} />
            <Screen name='CallOutRoll' component={CallOutRollScreen} />
            <Screen name='FaceMarkOut' component={FaceMarkOutScreen} />
            <Screen name='AddToRoll' component={AddToRollScreen} />
            <Screen name='Underground' component={UndergroundScreen} />
            <Screen name='HandOver' component={HandOverScreen} />
          </>
        )}
        {account && keepsGate(account) && (
          <>
            <Screen name='VisitorList' component={VisitorListScreen} />
            <Screen name='VisitorSignIn' component={VisitorSignInScreen} />
            <Screen name='Visit' component={VisitScreen} />
          </>
        )}
      </Navigator>
    </NavigationContainer>
  )
}

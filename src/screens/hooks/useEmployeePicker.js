import { useNavigation, useRoute } from '@react-navigation/native'
import { useEffect, useEffectEvent } from 'react'

/**
 * A function that opens the PickEmployee screen for a `purpose`, to fill a form's `field`. The form stays as it is
 * underneath, and `onPick` is called with { [field]: employeeId }.
 */
export function useEmployeePicker (onPick) {
  const navigation = useNavigation()
  const { name, params: { picked } = {} } = useRoute()

  const take = useEffectEvent(onPick)
  useEffect(() => { if (picked) take(picked) }, [picked])

  return (purpose, field) => navigation.navigate('PickEmployee', { purpose, field, returnTo: name })
}

import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons/static'

import { colors } from '../styles'

/** An icon always stands beside a word or in a labelled control, so screen readers skip it. */
export function AditIcon ({ name, color = 'text', size = 28 }) {
  return <MaterialDesignIcons name={name} color={colors[color]} size={size} aria-hidden />
}

import { fireEvent, screen } from '@testing-library/react-native'

import { happen, press, type } from './harness'

/** Opens the phone's date or time picker with a button, and answers it. */
export async function pickMoment (button, moment) {
  await press(button)
  await happen(() => fireEvent(screen.getByTestId('date-time-picker'), 'pick', moment))
}

export const searchRoster = (query) => type('Name or number', query)

export async function pickFromRoster (button, { fullName }, query = fullName) {
  await press(button)
  await searchRoster(query)
  await press(new RegExp(`^${fullName}`))
}

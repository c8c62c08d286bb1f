import { screen } from '@testing-library/react-native'

import { dineo, gateOfficer, ines, newEmployee } from '../fakeServer'
import { searchRoster } from './formSteps'
import { launchAs, press, server, type } from './harness'

async function openPicker () {
  await launchAs(gateOfficer)
  await press(/^Visitor sign-in/)
  await type('Name', 'Priya Govender')
  await press(/^Host/)
}

it.each([
  ['munoz', ines],
  ['PHIRI dineo', dineo],
  [dineo.number, dineo]
])('finds one person for "%s"', async (query, { fullName }) => {
  await openPicker()

  await searchRoster(query)

  expect(screen.getByText(fullName)).toBeOnTheScreen()
  expect(screen.queryByText('Ana Ruvo')).toBeNull()
})

it('searches the whole of a long roster, and not only the rows that are listed', async () => {
  for (let count = 0; count < 300; count++) server.publish('employees', newEmployee('Abel Abara'))
  await openPicker()

  await searchRoster('munoz')

  expect(screen.getByText('Inés Muñoz')).toBeOnTheScreen()
})

it('does not offer someone who has left the company', async () => {
  server.publish('employees', { ...ines, active: false })
  await openPicker()

  await searchRoster('munoz')

  expect(screen.getByText('Nobody found')).toBeOnTheScreen()
})

it('goes back to the form as it was left', async () => {
  await openPicker()

  await press('Back')

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Priya Govender')
})

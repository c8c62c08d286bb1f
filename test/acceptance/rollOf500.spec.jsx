import { SECOND } from '@adit/rules'
import { screen } from '@testing-library/react-native'
import { View } from 'react-native'

import { counts, crowdUnderground, letListCloseUp, startRoll } from './duringABlast'
import { press, type, wait } from './harness'

// Whenever a row renders, the text of its name is given a new props object.
const propsOfNames = () => screen.getAllByText(/^Miner \d+$/).map(({ props }) => props)

async function namesRenderedBy (event) {
  const before = new Set(propsOfNames())
  await event()
  return propsOfNames().filter((props) => !before.has(props)).map(({ children }) => children)
}

beforeEach(async () => {
  // Jest lays nothing out, and a list whose rows have no height draws them all.
  jest.spyOn(View.prototype, 'measureLayout').mockImplementation((relativeTo, answer) => answer(0, 0, 360, 100))
  crowdUnderground(500)
  await startRoll()
})

it('draws only the rows near the screen', () => {
  expect(counts()).toBe('Inside 500, Unaccounted 0, Confirmed out 0')
  expect(propsOfNames().length).toBeLessThan(50)
})

it('renders no row when the timer ticks', async () => {
  const rendered = await namesRenderedBy(() => wait(3 * SECOND))

  expect(screen.getByRole('timer')).toHaveTextContent('00:04')
  expect(rendered).toEqual([])
})

it('renders only the row of the person who is marked out', async () => {
  expect(await namesRenderedBy(() => press('Mark out: Miner 002'))).toEqual(['Miner 002'])
})

it('does not render the other rows again when the list closes up', async () => {
  await press('Mark out: Miner 002')

  const rendered = await namesRenderedBy(letListCloseUp)

  expect(screen.queryByText('Miner 002')).toBeNull()
  expect(rendered).not.toContain('Miner 003')
})

it('reaches the last name by search', async () => {
  await type('Search the roll by name, number or crew', 'miner 500')

  await press('Mark out: Miner 500')

  expect(counts()).toBe('Inside 499, Unaccounted 0, Confirmed out 1')
})

import { screen } from '@testing-library/react-native'
import { http, HttpResponse } from 'msw'

import { PASSWORD, SERVER_URL, worker } from '../fakeServer'
import { happen, launchAs, press, server, signInAs, type } from './harness'

describe('changing the password', () => {
  const NEW_PASSWORD = `${PASSWORD} changed`
  const serverAnswers = (status, body) =>
    server.use(http.post(`${SERVER_URL}/auth/password`, () => HttpResponse.json(body, { status })))

  async function changePassword (again = NEW_PASSWORD) {
    const phone = await launchAs(worker)
    await press('Account')
    await press('Change password')
    await type('Current password', PASSWORD)
    await type('New password', NEW_PASSWORD)
    await type('New password again', again)
    await press('Change password')
    return phone
  }

  it('makes the new one work with no signal', async () => {
    serverAnswers(200, { credentialVersion: 2 })
    const { world } = await changePassword()
    await press('Done')
    await happen(() => world.setFlightMode(true))
    await press('Sign out')

    await signInAs(worker, NEW_PASSWORD)

    expect(screen.getByRole('heading', { name: worker.employee.fullName })).toBeVisible()
  })

  it('says when the current one is wrong', async () => {
    serverAnswers(403, { code: 'wrongPassword', message: 'No.' })

    await changePassword()

    expect(screen.getByText('That is not your current password')).toBeVisible()
  })

  it('catches a new one that was mistyped', async () => {
    await changePassword('something else')

    expect(screen.getByText('This is not the same as the new password.')).toBeVisible()
  })
})

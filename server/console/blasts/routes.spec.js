import { randomUUID } from 'node:crypto'
import { after, before, beforeEach, describe, it } from 'node:test'
import { expect } from 'expect'

import { startConsole } from '../../../test/support/consoleClient.mjs'
import { emptyRecords, signInStaff } from '../../../test/support/shiftStaff.mjs'

const at = (time) => `2025-03-10T${time}:00+02:00`

describe('the record of a blast', () => {
  let server, staff, callOut, markOut
  before(async () => { staff = await signInStaff(server = await startConsole()) })
  after(() => server.stop())
  beforeEach(async () => {
    await emptyRecords(server.db)
    await staff.punch(server.mine.ana, 'in', at('05:50'))
    callOut = await staff.startCallOut(at('14:00'))
    markOut = await staff.markOut(callOut, server.mine.ana, at('14:05'), 'face')
  })

  const record = async ({ id } = callOut) => (await server.browser.get(`/console/blasts/${id}`)).text
  const clear = (silentHandsets) => staff.clear(callOut, at('14:25'), silentHandsets)
  const clearAndReopen = async () => staff.superintendent.upload('call-outs', { ...await clear(), reopenedAt: at('15:00') })

  it('says who marked each person out, when and how, in the site\'s time', async () => {
    await clear()

    expect(await record()).toMatch(/Ana Ruvo .* Marked out by face 10 Mar 2025, 14:05:00 Sipho Dube/)
  })

  it('says who cleared the tunnel and who reopened it', async () => {
    await clearAndReopen()

    expect(await record()).toContain(
      'Cleared by Thandi Mokoena 10 Mar 2025, 14:25:00 Took 25 min Reopened by Thandi Mokoena 10 Mar 2025, 15:00:00')
  })

  it('does not call a cancellation a clear', async () => {
    await staff.superintendent.upload('call-outs', { ...callOut, state: 'cancelled', cancelledAt: at('14:10') })

    expect(await record()).toContain('Cancelled by Thandi Mokoena 10 Mar 2025, 14:10:00')
    expect(await record()).not.toMatch(/clear/i)
  })

  it('leaves out the shift that went in after the reopening', async () => {
    await clearAndReopen()
    await staff.punch(server.mine.ben, 'in', at('18:00'))

    expect(await record()).not.toContain('Ben Okoro')
  })

  it('keeps an undone mark-out beside the one that stood', async () => {
    await staff.undo(markOut, at('14:06'))
    await staff.markOut(callOut, server.mine.ana, at('14:20'))
    await clear()

    expect(await record()).toMatch(
      /by hand 10 Mar 2025, 14:20:00 .* Other mark-outs .* Ana Ruvo .* 14:05:00 Undone by Sipho Dube 10 Mar 2025, 14:06:00/)
  })

  it('is one record for merged call-outs, under either id', async () => {
    const spare = await staff.startCallOut(at('13:58'))

    expect(await record(spare)).toMatch(/Started by .* 13:58:00 .* Ana Ruvo .* Merged call-outs .* 13:58:00 .* 14:00:00/)
    expect((await server.browser.get('/console/blasts')).text).toContain('1–1 of 1')
  })

  it('names the silent handsets as they were shown', async () => {
    await clear([{ id: randomUUID(), name: 'H2', lastUserName: 'Lena Kruger', lastHeardAt: at('05:40'), pending: 2 }])

    expect(await record()).toContain('H2 · last used by Lena Kruger · last heard 10 Mar 2025, 05:40 · 2 entries waiting')
  })

  it('shows as text whatever a terminal said of its silent handsets', async () => {
    await clear(['<b>Lamp room</b>', { serial: 77, docked: false }, { name: 'T9', lastHeardAt: 'This morning' }])

    expect(await record())
      .toContain('<b>Lamp room</b> Unnamed handset · serial: 77 · docked: false T9 · last heard This morning')
  })

  it('does not claim that no handset was silent when the clear did not say', async () => {
    await clear()

    expect(await record()).toContain('The clear did not say whether any was silent.')
  })

  it('says whose entry contested the clear', async () => {
    await clearAndReopen()
    await staff.punch(server.mine.ben, 'in', at('14:12'))

    expect(await record()).toMatch(
      /This clear is contested.* Inside at the clear .* Ben Okoro .* Clocked in 10 Mar 2025, 14:12:00 Sipho Dube/)
  })

  it('names everyone who went in while the tunnel was closed, though only the first raised an alarm', async () => {
    await clear()
    await staff.punch(server.mine.ben, 'in', at('14:28'))
    await staff.punch(server.mine.ines, 'in', at('14:30'))

    expect(await record()).toMatch(/Went in while the tunnel was closed .* Ben Okoro .* Inés Muñoz/)
  })

  it('is among those that raised an alarm only once it has', async () => {
    const alarmed = async () => (await server.browser.get('/console/blasts?only=alarmed')).text
    await clear()
    expect(await alarmed()).toContain('No call-outs')

    await staff.punch(server.mine.ben, 'in', at('14:12'))
    expect(await alarmed()).toContain('10 Mar 2025, 14:00 Tunnel A North Thandi Mokoena 25 min Cleared, contested')
  })
})

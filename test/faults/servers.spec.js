import { randomUUID } from 'node:crypto'
import { after, before, beforeEach, describe, it } from 'node:test'
import { setTimeout as sleep } from 'node:timers/promises'
import { expect } from 'expect'

import { insertInto, sql } from '../../server/database/index.js'
import { findSkipped } from './stage/audit'
import { hireCrew, openSite } from './stage/crews'
import { createHandset } from './stage/handset'
import { startServers } from './stage/servers'
import { newPunch, signInTerminal, underLoad } from './stage/terminals'
import { until } from './stage/until'

let servers, first, second, crew

before(async () => {
  servers = await startServers(2);
  [first, second] = servers.processes
})
after(() => servers.stop())

async function hire () {
  crew = await hireCrew(servers, await openSite(servers), { size: 200 })
}

const findMissing = (ids) => servers.db.rows(sql`select unnest(${ids}::uuid[]) as id except select id from punches`)

describe('under load, nothing that was answered 2xx is missing', () => {
  beforeEach(hire)

  it('after kill -9 of every server process', async () => {
    const { takenIds, statuses } = await underLoad(servers, crew, async ({ untilMoreAreTaken }) => {
      await untilMoreAreTaken()
      await Promise.all(servers.processes.map((server) => server.kill().then(server.start)))
      await untilMoreAreTaken()
    })

    expect(statuses).toContain('no answer')
    expect(await findMissing(takenIds)).toEqual([])
  })

  it('after PostgreSQL has dropped its connections, which costs some a 503 and needs no restart', async () => {
    const { takenIds, statuses } = await underLoad(servers, crew, async ({ untilMoreAreTaken, answers }) => {
      let drops = 0
      await until(async () => {
        await servers.dropConnections()
        await untilMoreAreTaken()
        return ++drops >= 5 && answers.some(({ status }) => status === 503)
      })
    })

    expect([...statuses].filter((status) => !(status < 300))).toEqual([503])
    expect(await findMissing(takenIds)).toEqual([])
  })
})

describe('two processes on one database', () => {
  let call

  beforeEach(async () => {
    await hire()
    call = await signInTerminal({ ...servers, fetch: first.fetch }, crew.superintendent)
  })

  const atBoth = (times, request) => Promise.all(Array(times).fill([first, second]).flat().map(request))
  const statusesOf = (answers) => answers.map(({ status }) => status).sort()
  const newCallOut = () => ({ id: randomUUID(), tunnelId: crew.tunnel.id, startedAt: new Date(), state: 'open' })

  it('store once a punch that races to both', async () => {
    const punch = newPunch(crew)

    const answers = await atBoth(4, (server) => call(server, '/punches', punch))

    expect(statusesOf(answers)).toEqual([...Array(7).fill(200), 201])
  })

  it('merge into one the call-outs that race to both', async () => {
    await atBoth(4, (server) => call(server, '/call-outs', newCallOut()))

    const rows = await servers.db.rows(sql`select merged_into from call_outs where tunnel_id = ${crew.tunnel.id}`)
    expect([rows.length, rows.filter(({ mergedInto }) => !mergedInto).length]).toEqual([8, 1])
  })

  it('take one of the overlapping leave requests that race to both', async () => {
    const { employeeId } = crew.superintendent
    const leave = { employeeId, type: 'Annual', startDate: '2099-03-03', endDate: '2099-03-05', status: 'pending' }

    const answers = await atBoth(4, (server) => call(server, '/leave-requests', { id: randomUUID(), ...leave }))

    expect(statusesOf(answers)).toEqual([201, ...Array(7).fill(422)])
  })

  it('raise one alarm when a clear reaches one just as an earlier In reaches the other', async () => {
    const [punch, callOut] = [newPunch(crew), newCallOut()]
    await call(first, '/call-outs', callOut)

    await Promise.all([
      call(first, '/call-outs', { ...callOut, state: 'cleared', clearedAt: new Date() }),
      call(second, '/punches', punch)
    ])

    const alarms = await servers.db.rows(sql`select kind from alarms where tunnel_id = ${crew.tunnel.id}`)
    expect(alarms).toEqual([{ kind: 'contested' }])
  })

  it('go on from each other\'s cursors', async () => {
    const { body: { cursor } } = await call(first, '/changes')
    const { body: punch } = await call(first, '/punches', newPunch(crew))

    const { body: { changes } } = await call(second, `/changes?cursor=${cursor}`)

    expect(changes).toEqual([{ route: 'punches', record: punch }])
  })

  it('both refuse at once a session that one has ended', async () => {
    await call(second, '/changes')

    await call(first, '/auth/logout', {})

    expect(await call(second, '/changes')).toMatchObject({ status: 401 })
  })

  it('count wrong passwords together', async () => {
    const guess = (server) =>
      call(server, '/auth/login', { employeeNumber: crew.supervisor.number, password: 'a wrong guess' })
    await atBoth(5, guess)

    expect(statusesOf(await atBoth(1, guess))).toEqual([429, 429])
  })
})

describe('the feed', () => {
  let handset

  beforeEach(async () => {
    await hire()
    handset = createHandset(servers)
    await handset.handTo(crew.superintendent).then(handset.catchUp)
  })

  const insertPunchAndThen = (beforeCommit) => servers.db.transaction(async (tx) => {
    const { id } = crew.supervisor
    const punch = { ...newPunch(crew), geoStatus: 'accepted', capturedBy: id, uploadedBy: id }
    await tx.row(insertInto('punches', Object.keys(punch), [punch]))
    await beforeCommit()
  })
  const insertPunch = () => insertPunchAndThen(() => {})

  async function skippedAfterSync () {
    await handset.catchUp()
    return findSkipped(servers.db, crew.site, handset)
  }

  it('skips no punch whose transaction commits after a later one has been read', async () => {
    await insertPunchAndThen(() => insertPunch().then(handset.catchUp))

    expect(await skippedAfterSync()).toEqual([])
  })

  it('skips nothing of sixteen writers on two processes, among slow transactions', async () => {
    await underLoad(servers, crew, async ({ untilMoreAreTaken }) => {
      const polling = (async () => {
        for (let poll = 0; poll < 8; poll++) await handset.catchUp()
      })()
      await Promise.all([polling, untilMoreAreTaken(), ...[20, 100, 400].map((ms) => insertPunchAndThen(() => sleep(ms)))])
    })

    expect(await skippedAfterSync()).toEqual([])
  })

  it('is found to have skipped a punch if a page loses its changes on the way', async () => {
    await insertPunch()

    handset.mishaps.poll.push(async (...request) =>
      Response.json({ ...await (await servers.fetch(...request)).json(), changes: [] }))

    expect(await skippedAfterSync()).toHaveLength(1)
  })
})

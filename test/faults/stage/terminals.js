import { randomUUID } from 'node:crypto'
import { setTimeout as sleep } from 'node:timers/promises'

import { AT_THE_PORTAL } from '../../support/smallMine.mjs'
import { until } from './until'

/** An attendance terminal: it has a session and no queue, and never sends anything twice. */
export async function signInTerminal ({ fetch, mine }, user) {
  const session = {}

  async function call (server, path, body) {
    const headers = { 'content-type': 'application/json', authorization: `Bearer ${session.accessToken}` }
    const answer = await server.fetch(path, { method: body ? 'POST' : 'GET', headers, body: JSON.stringify(body) })
    return { status: answer.status, body: await answer.json().catch(() => null) }
  }

  const { body } = await call({ fetch }, '/auth/login', { employeeNumber: user.number, password: mine.password })
  session.accessToken = body.accessToken
  return call
}

export const newPunch = ({ tunnel, miners }, index = 0) => ({
  id: randomUUID(),
  employeeId: miners[index % miners.length].id,
  tunnelId: tunnel.id,
  direction: 'in',
  at: new Date().toISOString(),
  ...AT_THE_PORTAL
})

/** Sixteen writers post punches, half of them in batches, until `work` is done. Answers with what they were told. */
export async function underLoad (servers, crew, work) {
  const call = await signInTerminal(servers, crew.supervisor)
  const answers = []
  const takenIds = () => answers.filter(({ status }) => status === 200 || status === 201).map(({ id }) => id)
  const load = { isOver: false }

  async function post (punches) {
    if (punches.length === 1) return [await call(servers, '/punches', punches[0])]
    const answer = await call(servers, '/batch', { items: punches.map((record) => ({ route: 'punches', record })) })
    return answer.body.results ?? punches.map(() => answer)
  }

  async function write (batchSize) {
    while (!load.isOver) {
      const punches = Array.from({ length: batchSize }, (_, index) => newPunch(crew, answers.length + index))
      const results = await post(punches).catch(() => sleep(50, punches.map(() => ({ status: 'no answer' }))))
      answers.push(...punches.map(({ id }, index) => ({ id, status: results[index].status })))
    }
  }

  function untilMoreAreTaken () {
    const enough = takenIds().length + 200
    return until(() => takenIds().length >= enough, () => 'the server to take punches')
  }

  const writers = Array.from({ length: 16 }, (_, index) => write(index % 2 ? 1 : 10))
  await work({ untilMoreAreTaken, answers }).finally(() => { load.isOver = true })
  await Promise.all(writers)
  return { takenIds: takenIds(), statuses: new Set(answers.map(({ status }) => status)) }
}

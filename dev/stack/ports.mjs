import { once } from 'node:events'
import { createServer } from 'node:net'

export const LOOPBACK = '127.0.0.1'

/** Takes `port` and gives it back, to learn that it is free. With no `port`, finds any free one. */
export async function freePort (port = 0) {
  const listener = createServer().listen(port, LOOPBACK)
  await once(listener, 'listening')
  const taken = listener.address().port
  await once(listener.close(), 'close')
  return taken
}

/** The port that the environment's `setting` names, or the usual one, if it is free. */
export function portFrom (env, setting, usualPort) {
  const port = env[setting] || usualPort
  return freePort(Number(port)).catch((error) => {
    const problem = error.code === 'EADDRINUSE' ? 'is in use' : 'cannot be used'
    throw new Error(`Port ${port} ${problem}. Set ${setting} to a free port.`)
  })
}

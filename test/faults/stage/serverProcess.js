import { spawn } from 'node:child_process'
import { once } from 'node:events'
import { createInterface } from 'node:readline'

const MAIN = require.resolve('../../../server/main.js')

export const LOOPBACK = '127.0.0.1'
export const APPLICATION_NAME = 'adit server under test'

export const noAnswer = () => new TypeError('Network request failed')

/** Sends a request for any address to a port of this machine. */
export function fetchAt (port, url, request) {
  const { pathname, search } = new URL(url, 'https://adit.test')
  return fetch(`http://${LOOPBACK}:${port}${pathname}${search}`, request)
}

/** The production server as a child process. Its `port` is null while it is down, and another one after each start. */
export function createServerProcess (databaseUrl) {
  const settings = { DATABASE_URL: databaseUrl, PGAPPNAME: APPLICATION_NAME, PORT: '0', TLS_CERT_FILE: '', TLS_KEY_FILE: '' }
  let child, exit

  const server = {
    port: null,

    async start () {
      child = spawn(process.execPath, [MAIN], { env: { ...process.env, ...settings }, stdio: ['ignore', 'pipe', 'inherit'] })
      exit = once(child, 'exit').then(() => { server.port = null })
      server.port = await new Promise((resolve, reject) => {
        createInterface(child.stdout).on('line', (line) =>
          line.startsWith('Adit is listening') && resolve(line.split(':').at(-1)))
        exit.then(() => reject(new Error('The server ended before it listened')))
      })
    },

    kill () {
      server.port = null
      child.kill('SIGKILL')
      return exit
    },

    fetch: (url, request) => server.port ? fetchAt(server.port, url, request) : Promise.reject(noAnswer())
  }
  return server
}

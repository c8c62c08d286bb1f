import { spawn } from 'node:child_process'
import { once } from 'node:events'
import { createInterface } from 'node:readline'
import { fileURLToPath } from 'node:url'
import { stripVTControlCharacters } from 'node:util'

import { LOOPBACK } from './ports.mjs'

const PROJECT_ROOT = fileURLToPath(new URL('../..', import.meta.url))
// The server waits for its connections to close, and a browser can hold one open for minutes.
const PATIENCE_MS = 3000

const running = new Set()
process.once('exit', stopPrograms)

export function stopPrograms () {
  return Promise.all([...running].map((stop) => stop()))
}

/** Starts a Node program and waits for the line that says it is ready. What it prints after that is passed on. */
async function run ({ name, args, env, readyLine }) {
  const child = spawn(process.execPath, args, {
    cwd: PROJECT_ROOT, env: { ...process.env, ...env }, stdio: ['ignore', 'pipe', 'inherit']
  })
  const ended = once(child, 'close').finally(() => running.delete(stop))

  async function stop () {
    child.kill()
    setTimeout(() => child.kill('SIGKILL'), PATIENCE_MS).unref()
    await ended
  }
  running.add(stop)

  const earlyLines = []
  let ready = null
  await new Promise((resolve, reject) => {
    createInterface(child.stdout).on('line', (line) => {
      if (!stripVTControlCharacters(line)) return
      if (ready) return console.log(line)
      earlyLines.push(line)
      ready = readyLine.exec(line)
      if (ready) resolve()
    })
    ended.then(() => reject(new Error([...earlyLines, `${name} could not start.`].join('\n'))), reject)
  })
  return { name, ready, ended, stop }
}

/** The production server, over https. Port 0 takes any free port. */
export async function startServer ({ databaseUrl, certificate, port }) {
  const server = await run({
    name: 'The server',
    args: ['server/main.js'],
    env: {
      DATABASE_URL: databaseUrl,
      HOST: LOOPBACK,
      PORT: String(port),
      TLS_CERT_FILE: certificate.certFile,
      TLS_KEY_FILE: certificate.keyFile
    },
    readyLine: /listening at .*:(?<port>\d+)$/
  })
  return { ...server, address: `https://localhost:${server.ready.groups.port}` }
}

export async function startMetro (port) {
  const metro = await run({
    name: 'Metro',
    args: ['node_modules/react-native/cli.js', 'start', '--no-interactive', '--host', LOOPBACK, '--port', String(port)],
    readyLine: /Fast - Scalable - Integrated/
  })
  return { ...metro, address: `http://${LOOPBACK}:${port}` }
}

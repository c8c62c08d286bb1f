import path from 'node:path'
import { fileURLToPath } from 'node:url'
import { createServer } from 'vite'

import { LOGINS, PASSWORD } from './demoMine/logins.mjs'
import { ensureCertificate } from './stack/certificate.mjs'
import { devDatabaseUrl, prepareDatabase } from './stack/database.mjs'
import { portFrom } from './stack/ports.mjs'
import { previewConfig } from './stack/previewConfig.mjs'
import { startMetro, startServer, stopPrograms } from './stack/programs.mjs'

const CERTIFICATE_FOLDER = fileURLToPath(new URL('.certificate', import.meta.url))

const welcome = ({ previewAddress, server, metro, certificate }) => `
Adit is running. Ctrl-C stops it.

  Preview    ${previewAddress}
  Server     ${server.address}
  Console    ${server.address}/console
  Metro      ${metro.address}

A phone, or a browser at the console, needs to trust ${path.relative('.', certificate.authorityFile)}

Every password is ${PASSWORD}

${LOGINS.map(({ number, about }) => `  ${number}  ${about}`).join('\n')}
`

let isStopping = false

async function stop (problem) {
  if (isStopping) return
  isStopping = true
  if (problem) console.error(problem)
  await stopPrograms()
  process.exit(problem ? 1 : 0)
}

async function start (env) {
  const serverPort = await portFrom(env, 'PORT', 8443)
  const metroPort = await portFrom(env, 'RCT_METRO_PORT', 8081)
  const previewPort = await portFrom(env, 'PREVIEW_PORT', 5173)

  const databaseUrl = devDatabaseUrl(env)
  await prepareDatabase(databaseUrl)
  const certificate = await ensureCertificate(CERTIFICATE_FOLDER)

  const [server, metro] = await Promise.all([
    startServer({ databaseUrl, certificate, port: serverPort }),
    startMetro(metroPort)
  ])
  for (const { name, ended } of [server, metro]) ended.then(() => stop(`${name} has stopped.`))

  const preview = await createServer(previewConfig({ serverAddress: server.address, certificate, port: previewPort }))
  await preview.listen()
  console.log(welcome({ previewAddress: preview.resolvedUrls.local[0], server, metro, certificate }))
}

for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => stop())
start(process.env).catch((error) => stop(error.message))

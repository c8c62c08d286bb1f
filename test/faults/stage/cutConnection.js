import { once } from 'node:events'
import { connect, createServer } from 'node:net'

import { fetchAt, LOOPBACK } from './serverProcess'

function relay (from, to, bytesAllowed, onCut) {
  let bytesLeft = bytesAllowed
  from.on('error', () => {}).on('close', () => to.destroySoon())
  from.on('data', (chunk) => {
    to.write(chunk.subarray(0, bytesLeft))
    bytesLeft -= chunk.length
    if (bytesLeft >= 0) return
    from.destroy()
    onCut()
  })
}

/** Sends one request through real sockets, which close once `bytesUp` or `bytesDown` have passed. */
export async function fetchUntilCut (server, url, request, { bytesUp = Infinity, bytesDown = Infinity, onCut }) {
  const listener = createServer((handsetSide) => {
    if (!server.port) return handsetSide.destroy()
    const serverSide = connect(server.port, LOOPBACK)
    relay(handsetSide, serverSide, bytesUp, onCut)
    relay(serverSide, handsetSide, bytesDown, onCut)
  })
  await once(listener.listen(0, LOOPBACK), 'listening')

  const headers = { ...request.headers, connection: 'close' }
  return fetchAt(listener.address().port, url, { ...request, headers }).finally(() => listener.close())
}

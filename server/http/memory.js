import { finished, Transform } from 'node:stream'

import { busy } from './Refusal.js'

const MB = 1024 * 1024
const REQUEST_BYTES_AT_ONCE = 10 * MB
const ANSWER_BYTES_AT_ONCE = 24 * MB

// A few punches or mark-outs always get through, whatever backlog other handsets are sending or fetching.
const SMALL_BYTES = 16 * 1024

/** A function that sets bytes aside until a reply has been sent, and says whether they fitted. */
function budgetOf (mostBytes) {
  let heldBytes = 0
  return (reply, bytes) => {
    if (heldBytes > 0 && heldBytes + bytes > mostBytes) return false
    heldBytes += bytes
    finished(reply.raw, () => { heldBytes -= bytes })
    return true
  }
}

/** A body of unstated length is taken to be as large as its route allows, once it has proved not to be small. */
function watchGrowth (body, holdLargest) {
  let bytesSoFar = 0
  return body.pipe(new Transform({
    transform (chunk, encoding, done) {
      const becomesLarge = bytesSoFar <= SMALL_BYTES && bytesSoFar + chunk.length > SMALL_BYTES
      bytesSoFar += chunk.length
      done(becomesLarge && !holdLargest() ? busy() : null, chunk)
    }
  }))
}

/** Answers 503 rather than hold more large requests, or large answers on their way down slow links, than memory allows. */
export function shedLargeLoads (app) {
  const holdRequest = budgetOf(REQUEST_BYTES_AT_ONCE)
  const holdAnswer = budgetOf(ANSWER_BYTES_AT_ONCE)

  app.addHook('preParsing', (request, reply, body, done) => {
    if (request.headers['transfer-encoding']) {
      return done(null, watchGrowth(body, () => holdRequest(reply, request.routeOptions.bodyLimit)))
    }

    // A body past its route's limit is refused unread, so it takes no memory.
    const bytes = Number(request.headers['content-length'])
    const isLarge = bytes > SMALL_BYTES && bytes <= request.routeOptions.bodyLimit
    done(isLarge && !holdRequest(reply, bytes) ? busy() : null, body)
  })

  app.addHook('onSend', (request, reply, answer, done) => {
    if (!(answer?.length > SMALL_BYTES) || holdAnswer(reply, answer.length)) return done(null, answer)
    const { status, body } = busy()
    reply.code(status)
    done(null, JSON.stringify(body))
  })
}

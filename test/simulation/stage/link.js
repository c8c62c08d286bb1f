export const AT_ONCE = { upMs: 0, downMs: 0 }
export const REQUEST_LOST = { upMs: Infinity }
export const ANSWER_LOST = { upMs: 0, downMs: Infinity }

/**
 * The way between one handset and the server.
 *
 * fateOf     is asked how long each request, and its answer, will take
 * onAnswer   is told the body of each answer that reaches the app
 */
export function createLink (timeline, server) {
  const link = { fateOf: () => AT_ONCE, onAnswer () {}, fetch }

  function travel (ms) {
    if (ms === Infinity) return new Promise(() => {})
    return ms > 0 && timeline.wait(ms)
  }

  async function carry (url, request) {
    const { upMs, downMs } = link.fateOf(request)
    await travel(upMs)
    const answer = await timeline.outside(() => server.answer(url, request))
    await travel(downMs)
    return answer
  }

  async function fetch (url, request) {
    const { status, body } = await new Promise((resolve, reject) => {
      request.signal.addEventListener('abort', reject)
      carry(url, request).then(resolve)
    })
    return {
      status,
      async json () {
        link.onAnswer(body)
        return body
      }
    }
  }

  return link
}

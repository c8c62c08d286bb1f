import { SECOND } from '@adit/rules'

const USUAL_TIMEOUT_MS = 20 * SECOND
const HEALTH_TIMEOUT_MS = 10 * SECOND

function nullUnlessCutShort (error) {
  if (error.name !== 'SyntaxError') throw error
  return null
}

/**
 * Answers with { status, body, sentAt, answeredAt }, and never rejects. `status` is 0 when no whole answer came, and
 * `body` is null when the answer is not JSON, as a Wi-Fi login page is not.
 */
export async function callServer ({ network, clock }, url, { token, body, timeoutMs = USUAL_TIMEOUT_MS } = {}) {
  // React Native has no AbortSignal.timeout, and on Android fetch has no timeout of its own.
  const controller = new AbortController()
  const timer = setTimeout(() => controller.abort(), timeoutMs)
  const sentAt = clock.now()

  try {
    const response = await network.fetch(url, {
      method: body ? 'POST' : 'GET',
      headers: {
        accept: 'application/json',
        ...body && { 'content-type': 'application/json' },
        ...token && { authorization: `Bearer ${token}` }
      },
      body: body && JSON.stringify(body),
      signal: controller.signal
    })
    const answeredAt = clock.now()
    return { status: response.status, body: await response.json().catch(nullUnlessCutShort), sentAt, answeredAt }
  } catch {
    return { status: 0, body: null }
  } finally {
    clearTimeout(timer)
  }
}

export const askHealth = (device, serverUrl) => callServer(device, `${serverUrl}/health`, { timeoutMs: HEALTH_TIMEOUT_MS })

export const isSuccess = (answer) => answer.status >= 200 && answer.status < 300

// A 408 is a timeout, whatever its number says.
export const isRefusal = (answer) => answer.status >= 400 && answer.status < 500 && answer.status !== 408

/** A success that carries the server's time, as only our own server's answers do. */
export const isFromServer = (answer) => isSuccess(answer) && Number.isFinite(Date.parse(answer.body?.serverTime))

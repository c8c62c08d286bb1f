import '../blasts/print.browser.js'

const REFRESH_EVERY_MS = 10_000
const GIVE_UP_AFTER_MS = 8000
const STALE_AFTER_MS = 30_000

const byId = (id) => document.getElementById(id)
const title = document.title
let refreshedAt = Date.now()
let isRefreshing = false

/** `cause` is 'unreachable' or 'signedOut', or null for a record that is fresh. */
function showStale (cause) {
  byId('stale').hidden = !cause
  for (const id of ['unreachable', 'signedOut']) byId(id).hidden = id !== cause
  document.title = cause ? `Out of date: ${title}` : title
}

function showRecord (html) {
  const record = byId('record')
  const focusedLink = record.querySelector('a:focus')?.href
  record.innerHTML = html
  Array.from(record.querySelectorAll('a')).find((link) => link.href === focusedLink)?.focus({ preventScroll: true })
  refreshedAt = Date.now()
  showStale(null)
}

async function refresh () {
  // Timers stop while a computer sleeps, so the record can be old although no request has failed.
  if (Date.now() - refreshedAt > STALE_AFTER_MS && byId('stale').hidden) showStale('unreachable')
  if (isRefreshing) return

  isRefreshing = true
  try {
    const response = await fetch('/console/surface', { redirect: 'manual', signal: AbortSignal.timeout(GIVE_UP_AFTER_MS) })
    if (response.ok) showRecord(await response.text())
    else showStale(response.type === 'opaqueredirect' ? 'signedOut' : 'unreachable')
  } catch {
    showStale('unreachable')
  } finally {
    isRefreshing = false
  }
}

setInterval(refresh, REFRESH_EVERY_MS)
document.addEventListener('visibilitychange', refresh)

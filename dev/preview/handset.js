// Each tab is one handset. Its number is in its address, and names its storage and its controls.

// After a reload, the page that was here can take a moment to let go of its number.
const RELOAD_GRACE_MS = 1500

export const handsetNumber = () => Number(new URLSearchParams(location.search).get('handset'))
export const handsetName = () => `Handset ${handsetNumber()}`

/** Whether this tab got the number. It then holds it until it is closed. */
const hold = (number, options) => new Promise((resolve) => {
  navigator.locks.request(`handset ${number}`, options, (lock) => {
    resolve(Boolean(lock))
    return lock && new Promise(() => {})
  }).catch(() => resolve(false))
})

/** Keeps the number in the address, unless there is none or another tab has it. Then takes the lowest free one. */
export async function claimHandset () {
  if (handsetNumber() && await hold(handsetNumber(), { signal: AbortSignal.timeout(RELOAD_GRACE_MS) })) return

  let number = 1
  while (!await hold(number, { ifAvailable: true })) number++
  history.replaceState(null, '', `?handset=${number}`)
}

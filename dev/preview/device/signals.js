// A browser neither vibrates nor sleeps, so the page around the phone shows what the app asked for.

const tellPage = (detail) => window.parent.dispatchEvent(new CustomEvent('signal', { detail }))

export const haptics = {
  saved: () => tellPage({ vibration: 'saved' }),
  refused: () => tellPage({ vibration: 'refused' }),
  alarm: () => tellPage({ vibration: 'alarm' })
}

const holds = new Set()
const tellHolds = () => tellPage({ isKeptAwake: holds.size > 0 })

export const screen = {
  keepAwake () {
    const hold = Symbol('hold')
    holds.add(hold)
    tellHolds()
    return () => {
      holds.delete(hold)
      tellHolds()
    }
  }
}

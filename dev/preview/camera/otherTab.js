// One tab's scanner can look at the code that another tab shows. What travels is the drawing, never the text in it.

import { handsetNumber } from '../handset'
import { holdUp, loadImage } from './scenes'

const CHANNEL = 'screens'
const GONE_AFTER_MS = 1000

function isCodeInView (svg) {
  const { top, bottom, width, height } = svg.getBoundingClientRect()
  return width > 0 && Math.abs(width - height) < 1 && top < window.innerHeight && bottom > 0
}

// A code needs a light margin, which may be the view around it.
function colourBehind (element) {
  const { backgroundColor } = getComputedStyle(element)
  return backgroundColor === 'rgba(0, 0, 0, 0)' ? colourBehind(element.parentElement) : backgroundColor
}

export function showCodesToOtherTabs () {
  const channel = new BroadcastChannel(CHANNEL)
  channel.onmessage = ({ data: { lookingFrom } }) => {
    if (!lookingFrom || lookingFrom === handsetNumber()) return
    const [code] = [...document.querySelectorAll('svg')].filter(isCodeInView).sort((a, b) => b.clientWidth - a.clientWidth)
    if (code) channel.postMessage({ drawing: new XMLSerializer().serializeToString(code), ground: colourBehind(code) })
  }
}

export function openOtherTab () {
  const channel = new BroadcastChannel(CHANNEL)
  let seen = null

  channel.onmessage = async ({ data: { drawing, ground } }) => {
    if (!drawing) return
    const image = await loadImage(`data:image/svg+xml,${encodeURIComponent(drawing)}`)
    seen = { image, ground, at: performance.now() }
  }

  return {
    draw (context) {
      channel.postMessage({ lookingFrom: handsetNumber() })
      if (!seen || performance.now() - seen.at > GONE_AFTER_MS) return
      context.fillStyle = seen.ground
      context.fillRect(0, 0, context.canvas.width, context.canvas.height)
      holdUp(context, seen.image)
    },
    close: () => channel.close()
  }
}

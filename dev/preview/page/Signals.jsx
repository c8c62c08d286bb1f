import { useEffect, useState } from 'react'
import { flushSync } from 'react-dom'

/** The latest vibrations, and whether the app keeps the screen awake. */
export function Signals () {
  const [vibrations, setVibrations] = useState([])
  const [isKeptAwake, setIsKeptAwake] = useState(false)

  useEffect(() => {
    // Shown at once, so that this line is never behind the phone's screen.
    const hear = ({ detail }) => flushSync(() => {
      if (detail.vibration) setVibrations((earlier) => [...earlier, detail.vibration])
      else setIsKeptAwake(detail.isKeptAwake)
    })
    window.addEventListener('signal', hear)
    return () => window.removeEventListener('signal', hear)
  }, [])

  return (
    <div className='signals'>
      <output className={isKeptAwake ? 'on' : undefined}>{isKeptAwake ? 'Screen kept awake' : 'Screen may sleep'}</output>
      <span>{vibrations.length > 0 ? 'Vibrated:' : 'No vibration yet'}</span>
      <ol aria-label='Vibrations'>
        {vibrations.map((vibration, index) => <li key={index}>{vibration}</li>)}
      </ol>
    </div>
  )
}

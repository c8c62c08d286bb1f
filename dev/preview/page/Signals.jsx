import { useEffect, useState } from 'react'

/** The latest vibrations, and whether the app keeps the screen awake. */
export function Signals () {
  const [vibrations, setVibrations] = useState([])
  const [isKeptAwake, setIsKeptAwake] = useState(false)

  useEffect(() => {
    function hear ({ origin, data }) {
      if (origin !== location.origin) return
      if (data.vibration) setVibrations((earlier) => [...earlier, data.vibration])
      setIsKeptAwake((before) => data.isKeptAwake ?? before)
    }
    window.addEventListener('message', hear)
    return () => window.removeEventListener('message', hear)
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

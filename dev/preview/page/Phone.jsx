import { controls, useControl } from '../controls'
import { handsetNumber } from '../handset'

// What common phones of these widths leave between the status bar and the home bar.
const HEIGHTS = { 320: 568, 360: 720, 412: 844 }

export function Phone () {
  const width = useControl('width')
  const isInForeground = useControl('foreground')
  const height = HEIGHTS[width]
  const fit = { '--height': `${height}px` }

  return (
    <div className='phone' style={fit}>
      <iframe title='Phone' name='phone' src={`phone.html?handset=${handsetNumber()}`} width={width} height={height} />
      {!isInForeground && (
        <div className='elsewhere'>
          <p>Adit is in the background. The controls beside the phone stand in for its Settings.</p>
          <button type='button' onClick={() => controls.set('foreground', true)}>Back to Adit</button>
        </div>
      )}
    </div>
  )
}

import { CHOICES } from '../choices.mjs'
import { controls, useControl } from '../controls'

export function Choice ({ name, onChosen, children }) {
  const { label, options } = CHOICES[name]
  const chosen = useControl(name)

  function choose (value) {
    controls.set(name, value)
    onChosen?.()
  }

  return (
    <div className='row'>
      <span>{label}</span>
      <div>
        <div className='options' role='radiogroup' aria-label={label}>
          {[...options].map(([value, text]) => (
            <label key={text}>
              <input type='radio' name={name} checked={value === chosen} onChange={() => choose(value)} />
              {text}
            </label>
          ))}
        </div>
        {children}
      </div>
    </div>
  )
}

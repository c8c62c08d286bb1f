import { useState } from 'react'

export function Copyable ({ text }) {
  const [isCopied, setIsCopied] = useState(false)
  const handleCopy = () => navigator.clipboard.writeText(text).then(() => setIsCopied(true))

  return (
    <div className='copyable'>
      <code>{text}</code>
      <button type='button' onClick={handleCopy} onBlur={() => setIsCopied(false)}>{isCopied ? 'Copied' : 'Copy'}</button>
    </div>
  )
}

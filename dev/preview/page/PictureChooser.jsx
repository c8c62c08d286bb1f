import { useState } from 'react'

import { controls } from '../controls'

// Small enough for localStorage, and large enough for a dense code.
const LONGEST_SIDE = 1200

async function shrink (file) {
  const bitmap = await createImageBitmap(file)
  const scale = Math.min(1, LONGEST_SIDE / Math.max(bitmap.width, bitmap.height))
  const canvas = document.createElement('canvas')
  canvas.width = bitmap.width * scale
  canvas.height = bitmap.height * scale

  // JPEG would turn a transparent ground black.
  const context = canvas.getContext('2d')
  context.fillStyle = 'white'
  context.fillRect(0, 0, canvas.width, canvas.height)
  context.drawImage(bitmap, 0, 0, canvas.width, canvas.height)
  return canvas.toDataURL('image/jpeg')
}

/** Keeps a picture from disk as the control called `name`. */
export function PictureChooser ({ name }) {
  const [problem, setProblem] = useState(null)

  async function handleChange ({ target: { files: [file] } }) {
    try {
      if (file) controls.set(name, await shrink(file))
      setProblem(null)
    } catch (error) {
      setProblem(`${file.name} could not be used. ${error.message}`)
    }
  }

  return (
    <>
      <input type='file' accept='image/*' aria-label={`Choose a ${name}`} onChange={handleChange} />
      {problem && <p className='note problem' role='alert'>{problem}</p>}
    </>
  )
}

import { eraseStorageAndKeychain } from '../device/storage'
import { handsetName } from '../handset'

async function handleErase () {
  if (!confirm(`Erase ${handsetName()}? Whatever it has not uploaded will be lost.`)) return
  document.querySelector('iframe').remove()
  await eraseStorageAndKeychain(handsetName())
  location.reload()
}

export function EraseButton () {
  return <button type='button' onClick={handleErase}>Erase this handset</button>
}

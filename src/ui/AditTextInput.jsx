import { AditField } from './AditField'
import { AditInputBox } from './AditInputBox'

export function AditTextInput ({ label, error, hint, ...props }) {
  return (
    <AditField label={label} error={error} hint={hint}>
      <AditInputBox label={label} error={Boolean(error)} {...props} />
    </AditField>
  )
}

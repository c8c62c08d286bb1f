import { lightFormat } from 'date-fns/lightFormat'

const showModal = (dialog) => dialog?.showModal()

export function DateTimePicker ({ mode, value, title, confirmLabel, cancelLabel, onPick, onCancel }) {
  const shown = { date: lightFormat(value, 'yyyy-MM-dd'), time: lightFormat(value, 'HH:mm') }

  // As on the phone, picking a date keeps the time of `value`, and picking a time keeps its date.
  function handleSubmit (event) {
    event.preventDefault()
    const { date, time } = { ...shown, ...Object.fromEntries(new FormData(event.target)) }
    onPick(new Date(`${date}T${time}`))
  }

  return (
    <dialog key={`${mode} ${title}`} ref={showModal} className='picker' aria-label={title} onClose={() => onCancel()}>
      <form onSubmit={handleSubmit}>
        <label>
          {title}
          <input type={mode} name={mode} defaultValue={shown[mode]} max='9999-12-31' required />
        </label>
        <button type='button' onClick={() => onCancel()}>{cancelLabel}</button>
        <button type='submit'>{confirmLabel}</button>
      </form>
    </dialog>
  )
}

import { Refusal } from '../../http/Refusal.js'
import { consoleRefusalFor } from '../errors.js'
import { readForm } from './readForm.js'

/** A refusal to show beside one field. */
export class FieldRefusal extends Refusal {
  constructor (field, message) {
    super(422, 'malformed', message)
    this.field = field
  }
}

/**
 * Answers with `save(values)`. If the form or the save is refused, answers with `show(form)`, which has what was typed.
 * `constraints` says which field to blame for each of the database's own: { sites_name: { name: 'That is taken.' } }.
 */
export async function submitForm (request, reply, { fields = {}, constraints = {}, save, show }) {
  const form = readForm(request, fields)
  function showAgain (status, faults) {
    reply.code(status)
    return show({ ...form, ...faults })
  }
  if (!form.isValid) return showAgain(422)

  try {
    return await save(form.values)
  } catch (error) {
    const errors = error instanceof FieldRefusal ? { [error.field]: error.message } : constraints[error.constraint]
    if (errors) return showAgain(422, { errors })

    const { status, message } = consoleRefusalFor(error, request)
    return showAgain(status, { problem: message })
  }
}

import { Refusal } from '../../http/Refusal.js'

/** A form that has not been sent yet, showing `typed`. */
export const newForm = (typed = {}) => ({ typed, errors: {}, problem: null })

/** Checks a POST's body, or a GET's query, against { name: field }. A field that has an error has the value null. */
export function readForm (request, fields) {
  const form = { ...newForm((request.method === 'POST' ? request.body : request.query) ?? {}), values: {} }
  const matches = (value, schema) => request.validateInput(value, schema)

  for (const [name, field] of Object.entries(fields)) {
    try {
      form.values[name] = field(form.typed[name], matches)
    } catch (error) {
      if (!(error instanceof Refusal)) throw error
      form.values[name] = null
      form.errors[name] = error.message
    }
  }
  return { ...form, isValid: Object.keys(form.errors).length === 0 }
}

import { lock } from '../../database/index.js'
import { redirectWith } from '../flash.js'
import { logChange } from '../log/logChange.js'
import { newForm } from './readForm.js'
import { submitForm } from './submitForm.js'

/**
 * A page whose one form changes something: its GET, and its POST to the same address.
 *
 * load(db, request) answers with the view's data. Its `typed` is what the form starts with.
 *
 * save(tx, values, data, administrator) makes the change, and answers { summary, details, next }. The summary is logged
 * in the same transaction and shown on the `next` page. With `details: []`, nothing has changed.
 */
export function formPage (app, db, path, { view, load, fields, constraints, save }) {
  async function show (request, reply, form) {
    const data = await load(db, request)
    return reply.viewAsync(view, { ...data, form: form ?? newForm(data.typed) })
  }

  const change = (request, values) => db.transaction(async (tx) => {
    // Administrators take turns, so that what `load` read still holds when `save` writes.
    await lock(tx, 'console')
    const { summary, details, next } = await save(tx, values, await load(tx, request), request.administrator)
    if (details?.length === 0) return { next, message: 'Nothing was changed.' }

    await logChange(tx, request.administrator, summary, details)
    return { next, message: `${summary}.` }
  })

  app.get(path, (request, reply) => show(request, reply))

  app.post(path, (request, reply) => submitForm(request, reply, {
    fields,
    constraints,
    show: (form) => show(request, reply, form),
    async save (values) {
      const { next, message } = await change(request, values)
      return redirectWith(reply, next, message)
    }
  }))
}

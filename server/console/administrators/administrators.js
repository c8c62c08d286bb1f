import { LIMITS } from '@adit/rules'

import { hashPassword } from '../../auth/secrets.js'
import { sql } from '../../database/index.js'
import { FieldRefusal } from '../forms/index.js'
import { logChange } from '../log/logChange.js'

export const titleOf = ({ name, number }) => `${name} (${number})`

function checkLength (field, text, shortest, longest) {
  if (text.length < shortest || text.length > longest) {
    throw new FieldRefusal(field, `The ${field} must have ${shortest} to ${longest} characters.`)
  }
  return text
}

const hashNewPassword = (password) =>
  hashPassword(checkLength('password', password, LIMITS.shortestPassword, LIMITS.longestPassword))

/** Only a command on the server does this, so a stolen console session cannot make itself a way back in. */
export function createAdministrator (db, { number, name, password }) {
  return db.transaction(async (tx) => {
    const administrator = await tx.row(sql`
      insert into administrators (number, name, password_hash)
      values (${checkLength('number', number.trim(), 1, LIMITS.numberLength)},
        ${checkLength('name', name.trim(), 1, LIMITS.nameLength)}, ${await hashNewPassword(password)})
      on conflict do nothing
      returning id, number, name`)
    if (!administrator) throw new FieldRefusal('number', `There is already an administrator with the number ${number}.`)

    await logChange(tx, null, `Created the administrator ${titleOf(administrator)}`)
    return administrator
  })
}

/** Any change to how an administrator gets in ends every session of theirs. */
async function changeAccess (tx, number, assignments) {
  const administrator = await tx.row(sql`
    update administrators set ${assignments}, credential_version = credential_version + 1
    where lower(number) = lower(${number.trim()})
    returning id, number, name, credential_version`)
  if (!administrator) throw new FieldRefusal('number', `There is no administrator with the number ${number}.`)
  return administrator
}

export const changeOwnPassword = (db, { number }, password) => db.transaction(async (tx) => {
  const administrator = await changeAccess(tx, number, sql`password_hash = ${await hashNewPassword(password)}`)
  await logChange(tx, administrator, 'Changed their own password')
  return administrator
})

/** The way back in, by a command on the server: sets a new password and enables the administrator. */
export const resetAdministrator = (db, { number, password }) => db.transaction(async (tx) => {
  const assignments = sql`password_hash = ${await hashNewPassword(password)}, disabled = false`
  const administrator = await changeAccess(tx, number, assignments)
  await logChange(tx, null, `Reset the password of the administrator ${titleOf(administrator)}`)
  return administrator
})

/** Answers with the summary for the log. */
export async function setDisabled (tx, number, disabled) {
  const administrator = await changeAccess(tx, number, sql`disabled = ${disabled}`)
  return `${disabled ? 'Disabled' : 'Enabled'} the administrator ${titleOf(administrator)}`
}

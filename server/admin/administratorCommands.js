import { createAdministrator, resetAdministrator, setDisabled, titleOf } from '../console/administrators/administrators.js'
import { logChange } from '../console/log/logChange.js'
import { print, readPassword } from './terminal.js'

async function create (db, [number, name]) {
  const administrator = await createAdministrator(db, { number, name, password: await readPassword() })
  print(`Created the administrator ${titleOf(administrator)}, who can now sign in to the console.`)
}

async function reset (db, [number]) {
  const administrator = await resetAdministrator(db, { number, password: await readPassword() })
  print(`${titleOf(administrator)} can now sign in to the console with the new password.`)
}

async function disable (db, [number]) {
  print(await db.transaction(async (tx) => {
    const summary = await setDisabled(tx, number, true)
    await logChange(tx, null, summary)
    return `${summary}.`
  }))
}

export const ADMINISTRATOR_COMMANDS = [
  { name: 'create-administrator', operands: ['NUMBER', 'NAME'], run: create },
  { name: 'reset-administrator', operands: ['NUMBER'], run: reset },
  { name: 'disable-administrator', operands: ['NUMBER'], run: disable }
]

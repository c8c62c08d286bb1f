import { parseArgs } from 'node:util'

import { migrate, openDatabase } from '../database/index.js'
import { Refusal } from '../http/Refusal.js'
import { databaseUrlFrom } from '../settings.js'
import { ADMINISTRATOR_COMMANDS } from './administratorCommands.js'
import { IMPORT_GEOFENCE } from './importGeofence.js'
import { IMPORT_ROSTER } from './importRoster.js'
import { misuse, usageOf } from './usage.js'

/** Each is { name, operands, options, run(db, operands, options) }. */
const COMMANDS = [...ADMINISTRATOR_COMMANDS, IMPORT_ROSTER, IMPORT_GEOFENCE]

function argumentsFor (command, args) {
  try {
    return parseArgs({ args, options: command.options, allowPositionals: true })
  } catch (error) {
    throw misuse(error.message.replace(/\. .*/s, '.'), [command])
  }
}

async function run ([name, ...args], env) {
  if (name === '--help') return console.log(usageOf(COMMANDS))
  const command = COMMANDS.find((command) => command.name === name)
  if (!command) throw misuse(name ? `There is no command ${name}.` : 'Name a command.', COMMANDS)

  // Without the "--" of "npm run admin --", npm keeps --dry-run for itself and runs the command all the same.
  const { positionals, values } = argumentsFor(command, env.npm_config_dry_run === 'true' ? ['--dry-run', ...args] : args)
  if (positionals.length !== command.operands.length) {
    throw misuse(`Give ${command.operands.join(' and ')}. Put quotation marks around one that has spaces.`, [command])
  }

  const databaseUrl = databaseUrlFrom(env)
  await migrate(databaseUrl)
  const db = openDatabase(databaseUrl)
  return command.run(db, positionals, values).finally(db.close)
}

try {
  await run(process.argv.slice(2), process.env)
} catch (error) {
  console.error(error instanceof Refusal ? error.message : `The command failed: ${error.message || error.code}`)
  process.exitCode = 1
}

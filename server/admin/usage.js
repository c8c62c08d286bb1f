import { malformed } from '../http/Refusal.js'

function lineOn ({ name, operands, options = {} }) {
  const flags = Object.entries(options).map(([option, { takes }]) => takes ? `[--${option} ${takes}]` : `[--${option}]`)
  return ['  npm run admin --', name, ...operands, ...flags].join(' ')
}

export const usageOf = (commands) => ['Usage:', ...commands.map(lineOn)].join('\n')

export const misuse = (message, commands) => malformed(`${message}\n\n${usageOf(commands)}`)

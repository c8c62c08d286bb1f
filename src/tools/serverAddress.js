import { Failure } from './Failure'

// React Native's URL accepts anything, so the shape is checked here: scheme, host, port and an optional path.
const ADDRESS = /^(?:([a-z][a-z\d+.-]*):\/\/)?((?:[a-z\d][a-z\d._-]*|\[[\da-f:]+\])(?::\d{1,5})?)((?:\/[\w.~%-]*)*)$/i

/** The address that someone typed, as an https URL with no closing slash. */
export function readServerAddress (typed) {
  const [, scheme = 'https', host, path] = ADDRESS.exec(typed.trim()) ?? []
  if (!host) throw new Failure('notAnAddress')
  if (scheme.toLowerCase() !== 'https') throw new Failure('notHttps')
  return `https://${host.toLowerCase().replace(/:443$/, '')}${path.replace(/\/+$/, '')}`
}

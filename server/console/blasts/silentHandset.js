import { isValid } from 'date-fns/isValid'
import { parseISO } from 'date-fns/parseISO'

import { dateTime, plural } from '../../format.js'

function lastContact (lastHeardAt, timeZone) {
  if (lastHeardAt === null) return 'never heard from'
  const instant = parseISO(String(lastHeardAt))
  return `last heard ${isValid(instant) && String(lastHeardAt).includes('T') ? dateTime(instant, timeZone) : lastHeardAt}`
}

/** A silent handset as { name, details }. A terminal may describe one as plain text, or with fields of its own. */
export function describeSilentHandset (handset, timeZone) {
  if (typeof handset === 'string') return { name: handset, details: '' }

  const { id, name, lastUserName, lastHeardAt, pending, ...others } = handset
  const details = [
    lastUserName && `last used by ${lastUserName}`,
    lastHeardAt !== undefined && lastContact(lastHeardAt, timeZone),
    pending && `${typeof pending === 'number' ? plural(pending, 'entry', 'entries') : 'entries'} waiting`,
    ...Object.entries(others).map(([field, value]) => `${field}: ${value ?? 'none'}`)
  ]
  return { name: name ?? id ?? 'Unnamed handset', details: details.filter(Boolean).join(' · ') }
}

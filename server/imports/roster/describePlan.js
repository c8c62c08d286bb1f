import { count, plural } from '../../format.js'

export const totalsOf = ({ added, changed, unchanged, newCrews }) =>
  `${count(added.length)} added, ${count(changed.length)} changed, ${count(unchanged.length)} unchanged, ` +
  plural(newCrews.length, 'new crew')

export function lineOnEmployee ({ number, fullName, site, crew, isContractor, active, changes }) {
  const facts = changes ?? [site, crew || 'no crew', isContractor && 'contractor', active === false && 'inactive']
  return `${number} ${fullName} (${facts.filter(Boolean).join('; ')})`
}

export const lineOnCrew = ({ name, site }) => `${name} (${site})`

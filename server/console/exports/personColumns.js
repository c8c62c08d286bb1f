import { asText } from './csv.js'

export const yesOrNo = (isSo) => isSo ? 'Yes' : 'No'

export const personColumns = (site) => ({
  'Employee number': ({ person }) => asText(person.number),
  'Full name': ({ person }) => person.fullName,
  Crew: ({ person }) => asText(person.crewName),
  Contractor: ({ person }) => yesOrNo(person.isContractor),
  Site: () => asText(site.name)
})

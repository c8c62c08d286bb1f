import { asCode } from './csv.js'

export const yesOrNo = (isSo) => isSo ? 'Yes' : 'No'

export const personColumns = (site) => ({
  'Employee number': ({ person }) => asCode(person.number),
  'Full name': ({ person }) => person.fullName,
  Crew: ({ person }) => person.crewName,
  Contractor: ({ person }) => yesOrNo(person.isContractor),
  Site: () => site.name
})

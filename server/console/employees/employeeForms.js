import { LIMITS } from '@adit/rules'

import { insertInto, sql, updateRow } from '../../database/index.js'
import { field, formPage } from '../forms/index.js'
import { describe, differences } from '../log/logChange.js'
import { readCrewNames } from '../sites/crews.js'
import { readSites } from '../sites/sites.js'
import { linkToEmployee, nameOf, readEmployee } from './employees.js'

const LABELS = {
  number: 'Employee number',
  fullName: 'Full name',
  siteName: 'Site',
  crewName: 'Crew',
  isContractor: 'Contractor',
  active: 'Active'
}

const EMPLOYEE_FORM = {
  view: 'employees/employeeForm',
  fields: {
    number: field.text(LIMITS.numberLength),
    fullName: field.text(),
    homeSiteId: field.id,
    crewId: field.optional(field.id),
    isContractor: field.checkbox,
    active: field.checkbox
  },
  constraints: {
    employees_number: { number: 'Another employee has this number. They may be inactive.' },
    employees_home_site_id_fkey: { homeSiteId: 'Choose a site from the list.' },
    employees_crew_is_at_home_site: { crewId: 'Choose a crew of the home site, or no crew.' }
  }
}

async function loadChoices (db) {
  const sites = await readSites(db)
  const crews = await readCrewNames(db)
  const crewsBySite = sites.map(({ id, name }) => ({ name, options: crews.filter(({ siteId }) => siteId === id) }))
  return { sites, crewsBySite }
}

export async function employeeForms (app, { db }) {
  formPage(app, db, '/employees/new', {
    ...EMPLOYEE_FORM,
    load: async (db) => ({ ...await loadChoices(db), typed: { active: true } }),

    async save (tx, values) {
      const { id } = await tx.row(sql`${insertInto('employees', Object.keys(values), [values])} returning id`)
      const added = await readEmployee(tx, id)
      const details = describe(LABELS, added)
      return { summary: `Added the employee ${nameOf(added)}`, details, next: linkToEmployee(added).href }
    }
  })

  formPage(app, db, '/employees/:id/edit', {
    ...EMPLOYEE_FORM,
    async load (db, { params }) {
      const employee = await readEmployee(db, params.id)
      return { ...await loadChoices(db), employee, typed: employee, back: linkToEmployee(employee) }
    },

    async save (tx, values, { employee, back }) {
      await tx.row(updateRow('employees', Object.keys(values), { ...values, id: employee.id }))
      const changed = await readEmployee(tx, employee.id)
      const details = differences({ ...LABELS, disabled: 'Account disabled' }, employee, changed)
      return { summary: `Changed the employee ${nameOf(changed)}`, details, next: back.href }
    }
  })
}

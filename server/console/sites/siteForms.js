import { insertInto, sql, updateRow } from '../../database/index.js'
import { field, FieldRefusal, formPage } from '../forms/index.js'
import { addUsualLeaveTypes } from '../leaveTypes/usualLeaveTypes.js'
import { describe, differences } from '../log/logChange.js'
import { linkToSite, readSite } from './sites.js'
import { readTimeZones } from './timeZones.js'

const USUAL_TOLERANCE_M = 30
const WIDEST_TOLERANCE_M = 1000

const LABELS = { name: 'Name', timeZone: 'Time zone', toleranceM: 'Tolerance in metres' }

const SITE_FORM = {
  view: 'sites/siteForm',
  fields: {
    name: field.text(), timeZone: field.optional(field.text()), toleranceM: field.wholeNumber(0, WIDEST_TOLERANCE_M)
  },
  constraints: { sites_name: { name: 'Another site has this name.' } }
}

function checkTimeZone ({ timeZone }, timeZones) {
  if (!timeZones.some(({ id }) => id === timeZone)) throw new FieldRefusal('timeZone', 'Choose a time zone from the list.')
}

export async function siteForms (app, { db }) {
  formPage(app, db, '/sites/new', {
    ...SITE_FORM,
    load: async (db) => ({ timeZones: await readTimeZones(db), typed: { toleranceM: USUAL_TOLERANCE_M } }),

    async save (tx, values, { timeZones }) {
      checkTimeZone(values, timeZones)
      const site = await tx.row(sql`${insertInto('sites', Object.keys(values), [values])} returning id`)
      const leaveTypes = await addUsualLeaveTypes(tx)
      return {
        summary: `Added the site ${values.name}`,
        details: [...describe(LABELS, values), ...leaveTypes.map(({ name }) => `Added the leave type ${name}`)],
        next: linkToSite(site).href
      }
    }
  })

  formPage(app, db, '/sites/:id/edit', {
    ...SITE_FORM,
    async load (db, { params }) {
      const site = await readSite(db, params.id)
      return { site, typed: site, timeZones: await readTimeZones(db), back: linkToSite(site) }
    },

    async save (tx, values, { site, timeZones, back }) {
      checkTimeZone(values, timeZones)
      await tx.row(updateRow('sites', Object.keys(values), { ...values, id: site.id }))
      return { summary: `Changed the site ${values.name}`, details: differences(LABELS, site, values), next: back.href }
    }
  })
}

import { sql } from '../../database/index.js'
import { conflict, found } from '../errors.js'
import { field, formPage } from '../forms/index.js'
import { differences } from '../log/logChange.js'
import { deleteCrew, readCrews } from './crews.js'
import { linkToSite, readSite } from './sites.js'

const CREW_FORM = {
  view: 'sites/crewForm',
  fields: { name: field.text() },
  constraints: { crews_name: { name: 'Another crew at this site has this name.' } }
}

async function loadSite (db, siteId) {
  const site = await readSite(db, siteId)
  return { site, back: linkToSite(site) }
}

async function loadCrew (db, { params }) {
  const [crew] = await readCrews(db, sql`id = ${params.id}`)
  return { ...await loadSite(db, found(crew).siteId), crew, typed: crew }
}

export async function crewForms (app, { db }) {
  formPage(app, db, '/sites/:siteId/crews/new', {
    ...CREW_FORM,
    load: (db, { params }) => loadSite(db, params.siteId),

    async save (tx, { name }, { site, back }) {
      await tx.row(sql`insert into crews (site_id, name) values (${site.id}, ${name})`)
      return { summary: `Added the crew ${name} at ${site.name}`, next: back.href }
    }
  })

  formPage(app, db, '/crews/:id', {
    ...CREW_FORM,
    load: loadCrew,

    async save (tx, { name }, { crew, site, back }) {
      await tx.row(sql`update crews set name = ${name} where id = ${crew.id}`)
      const details = differences({ name: 'Name' }, crew, { name })
      return { summary: `Renamed a crew at ${site.name} to ${name}`, details, next: back.href }
    }
  })

  formPage(app, db, '/crews/:id/delete', {
    view: 'sites/deleteCrew',
    load: loadCrew,

    async save (tx, values, { crew, site, back }) {
      if (!crew.isEmpty) throw conflict('Move its members to another crew first, inactive ones too.')
      await deleteCrew(tx, crew)
      return { summary: `Deleted the crew ${crew.name} at ${site.name}`, next: back.href }
    }
  })
}

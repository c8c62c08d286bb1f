import { after, before, describe, it } from 'node:test'
import { expect } from 'expect'

import { loadSmallMine } from '../../../test/support/smallMine.mjs'
import { createTestDatabase } from '../../../test/support/testDatabase.mjs'
import { sql } from '../../database/index.js'
import { refusalOr } from '../../http/Refusal.js'
import { fileOf } from '../__fixtures__/files.js'
import { importRoster, OutdatedPreview, previewRoster } from './importRoster.js'

const REQUIRED = 'Employee number,Full name,Site'
const ALL = `${REQUIRED},Crew,Contractor,Active`

describe('importing a roster', () => {
  let db, drop, mine

  before(async () => {
    ({ db, drop } = await createTestDatabase())
    mine = await loadSmallMine(db)
  })
  after(() => drop())

  const apply = (bytes, options) => importRoster(db, { filename: 'staff.csv', bytes }, options)
  const load = (...lines) => apply(fileOf(...lines))
  const stored = (number) => db.row(sql`
    select full_name, sites.name as site, crews.name as crew, is_contractor, active
    from employees join sites on sites.id = home_site_id left join crews on crews.id = crew_id where number = ${number}`)
  const everything = () => db.row(sql`
    select (select json_agg(employees order by id) from employees) as employees,
      (select json_agg(crews order by id) from crews) as crews, (select count(*) from administrator_log) as logged`)

  it('adds a person with all that the row says', async () => {
    await load(ALL, 'A1,Kofi Mensah,North,Drillers,Yes,No')

    expect(await stored('A1'))
      .toEqual({ fullName: 'Kofi Mensah', site: 'North', crew: 'Drillers', isContractor: true, active: false })
  })

  it('takes 00417 and 417 for two employees', async () => {
    await load(REQUIRED, '00417,Lindiwe Zulu,North', '417,Tom Reid,North')

    expect([(await stored('00417')).fullName, (await stored('417')).fullName]).toEqual(['Lindiwe Zulu', 'Tom Reid'])
  })

  it('does not add someone again whose leading zeros a spreadsheet has dropped', async () => {
    await load(REQUIRED, '00520,Musa Khumalo,North')
    const { problems } = await refusalOr(load(REQUIRED, '520,Musa Khumalo,North'))

    expect(problems[0].message).toBe('Musa Khumalo is on the roster as 00520, not 520. Check the leading zeros.')
  })

  it('matches a number, a site and a crew in any letter case', async () => {
    const plan = await load(ALL, `${mine.ana.number.toLowerCase()},Ana Ruvo,NORTH,drillers`)

    expect(plan).toMatchObject({ added: [], changed: [], newCrews: [] })
  })

  it('creates a crew once for each site that has not met it', async () => {
    await load(ALL, 'B1,Ola,North,Night shift', 'B2,Pia,North,NIGHT SHIFT', 'B3,Raj,South,Night shift')

    expect(await db.rows(sql`select name from crews where name ilike 'night%'`))
      .toEqual([{ name: 'Night shift' }, { name: 'Night shift' }])
  })

  it('changes nothing that the file has no column for', async () => {
    await load(ALL, 'C1,Old Name,North,Drillers,Yes,No')
    await load(REQUIRED, 'C1,New Name,North')

    expect(await stored('C1'))
      .toEqual({ fullName: 'New Name', site: 'North', crew: 'Drillers', isContractor: true, active: false })
  })

  it('reads a blank Crew as no crew, and a blank yes or no as no change', async () => {
    await load(ALL, 'D1,Uma,North,Drillers,Yes,No')
    await load(ALL, 'D1,Uma,North,,,')

    expect(await stored('D1')).toMatchObject({ crew: null, isContractor: true, active: false })
  })

  it('takes someone who moves to another site out of their crew, and says so', async () => {
    await load(ALL, 'F1,Vic,North,Drillers')
    const { changed } = await load(REQUIRED, 'F1,Vic,South')

    expect(changed[0].changes).toEqual(['Site: North → South', 'Crew: Drillers → none'])
  })

  it('disables the account of someone who has left, as it warns', async () => {
    const { id, number } = await mine.addAccount('Wes Left', 'gate')
    const { warnings } = await load(ALL, `${number},Wes Left,North,,,No`)

    expect(warnings[0]).toContain('disables any account')
    expect(await db.row(sql`select disabled from accounts where id = ${id}`)).toEqual({ disabled: true })
  })

  it('counts a row that is repeated exactly once', async () => {
    const plan = await load(REQUIRED, 'G1,Xan,North', 'G1,Xan,North')

    expect(plan).toMatchObject({ added: [{ number: 'G1' }], notes: ['Passed over as exact repeats: Row 3.'] })
  })

  it('names each bad row', async () => {
    const { problems } = await refusalOr(load(REQUIRED, 'H1,Yan,North', 'H2,,North', 'H3,Zed,East', 'h1,Abe,North'))

    expect(problems).toEqual([
      { place: 'Row 3', message: 'Full name is missing.' },
      { place: 'Row 4', message: 'There is no site named "East". Correct it, or add the site first.' },
      { place: 'Row 5', message: 'The number h1 is also on row 2, with other details.' }
    ])
  })

  it('imports nothing from a file with one bad row', async () => {
    const earlier = await everything()
    await expect(load(ALL, 'I1,Bo,North,New crew', 'I2,,North')).rejects.toThrow('Nothing was imported')

    expect(await everything()).toEqual(earlier)
  })

  it('keeps nothing when the database fails after some rows are written', async () => {
    await db.row(sql`alter table employees add check (number <> 'J2500')`)
    const earlier = await everything()
    const rows = Array.from({ length: 3000 }, (_, index) => `J${index},Cy,North,Late crew`)
    await expect(load(ALL, ...rows)).rejects.toThrow('check constraint')

    expect(await everything()).toEqual(earlier)
  })

  it('changes nothing, and logs nothing, the second time', async () => {
    await load(ALL, 'K1,Di,North,Riggers,Yes,Yes')
    const earlier = await everything()
    await load(ALL, 'K1,Di,North,Riggers,Yes,Yes')

    expect(await everything()).toEqual(earlier)
  })

  it('adds each person once when several imports race', async () => {
    const plans = await Promise.all([1, 2, 3, 4].map(() => load(ALL, 'L1,Ed,North,Racers', 'L2,Flo,North,Racers')))

    expect(plans.map(({ added }) => added.length).sort()).toEqual([0, 0, 0, 2])
  })

  it('logs each person and crew', async () => {
    await load(ALL, 'M1,Gus,North,Loggers', `${mine.ben.number},Ben Okoro-Smith,North,Drillers`)

    expect(await db.row(sql`select summary, details from administrator_log order by number desc limit 1`)).toEqual({
      summary: 'Imported the roster from staff.csv: 1 added, 1 changed, 0 unchanged, 1 new crew',
      details: [
        'Added the crew Loggers (North)',
        `Changed ${mine.ben.number} Ben Okoro-Smith (Full name: Ben Okoro → Ben Okoro-Smith)`,
        'Added M1 Gus (North; Loggers)'
      ]
    })
  })

  it('changes nothing in a preview', async () => {
    const earlier = await everything()
    await previewRoster(db, fileOf(ALL, 'N1,Hal,North,Previewed'))

    expect(await everything()).toEqual(earlier)
  })

  it('refuses to do more than its preview listed', async () => {
    const file = fileOf(REQUIRED, 'P1,Ivy,North', `${mine.ines.number},Inés Muñoz,North`)
    const { fingerprint } = await previewRoster(db, file)
    await load(REQUIRED, `${mine.ines.number},Inés Muñoz Vega,North`)

    await expect(apply(file, { fingerprint })).rejects.toThrow(OutdatedPreview)
    expect(await stored('P1')).toBeUndefined()
  })
})

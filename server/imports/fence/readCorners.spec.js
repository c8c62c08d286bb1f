import { describe, it } from 'node:test'
import { expect } from 'expect'

import { fileOf, SQUARE } from '../__fixtures__/files.js'
import { readFence } from './importFence.js'

const SITE = { name: 'North', timeZone: 'Africa/Johannesburg', geofence: [] }
const DMS = { 26.21: [26, 12, 36], 26.2: [26, 12, '00'], 27.4: [27, 24, '00'], 27.41: [27, 24, 36] }

const read = async (...lines) => (await readFence(fileOf(...lines), SITE)).corners
const square = (write) => SQUARE.map(({ lat, lng }, index) => write(lat, lng, index + 1))
const comma = (number) => String(number).replace('.', ',')
const dms = (angle, marks) => DMS[Math.abs(angle)].map((part, index) => part + marks[index]).join('')

describe('a list of corners gives the same fence', () => {
  const WRITTEN = {
    'with commas': square((lat, lng) => `${lat},${lng}`),
    'with spaces': square((lat, lng) => `  ${lat}   ${lng} `),
    'with tabs and empty lines': square((lat, lng) => `${lat}\t${lng}\r\n`),
    'in brackets': square((lat, lng) => `(${lat}, ${lng}),`),
    'with a word processor\'s minus': square((lat, lng) => `−${-lat}, ${lng}`),
    'with altitudes': square((lat, lng) => `${lat}, ${lng}, 1520.5`),
    'with names': square((lat, lng, n) => `P${n}: ${lat}, ${lng}`),
    'with numbers and altitudes': square((lat, lng, n) => `${n},${lat},${lng},1520`),
    'with labels that look like hemispheres': square((lat, lng, n) => `N${n} ${lat} ${lng}`),
    'with decimal commas and semicolons': square((lat, lng) => `${comma(lat)};${comma(lng)}`),
    'with decimal commas and a comma between': square((lat, lng) => `${comma(lat)}, ${comma(lng)}`),
    'with exponents': square((lat, lng) => `${(lat / 10).toFixed(4)}E+01, ${lng}`),
    'with hemisphere letters': square((lat, lng) => `${-lat}° S, ${lng}° E`),
    'with hemisphere letters in front, and longitude first': square((lat, lng) => `E${lng} S${-lat}`),
    'in degrees, minutes and seconds': square((lat, lng) => `${dms(lat, '°\'"')}S ${dms(lng, '°′″')}E`),
    'in degrees, minutes and seconds with no marks':
      square((lat, lng, n) => `${n} ${dms(lat, '   ')}S ${dms(lng, '   ')}E`),
    'with the word for each number': square((lat, lng) => `Lon: ${lng} Lat: ${lat}`),
    'under a title': ['North lease, surveyed 05.03.2027', '', ...square((lat, lng) => `${lat} ${lng}`)],
    'under titles that put longitude first': ['lon lat', ...square((lat, lng) => `${lng} ${lat}`)],
    'under titles that give the hemisphere': ['Latitude (S);Longitude (E)', ...square((lat, lng) => `${-lat};${lng}`)],
    'in a table that has a grid too':
      ['Lease of 110.9 ha', 'Peg,X,Y,Longitude,Latitude',
        ...square((lat, lng, n) => `${n},541000,7102000,"${comma(lng)}",${lat}`)],
    'with the first corner repeated at the end': [...square((lat, lng) => `${lat}, ${lng}`), '-26.21, 27.4', '-26.21, 27.4']
  }
  for (const [how, lines] of Object.entries(WRITTEN)) {
    it(how, async () => expect(await read(...lines)).toEqual(SQUARE))
  }
})

describe('a list of corners', () => {
  it('may have zero as a coordinate', async () => {
    expect(await read('Gate, 0, 30', 'Dam, 0, 30.1', 'Shaft, 0.1, 30.1'))
      .toEqual([{ lat: 0, lng: 30 }, { lat: 0, lng: 30.1 }, { lat: 0.1, lng: 30.1 }])
  })

  it('is refused in a projected grid', async () => {
    await expect(read('541000,7102000', '542000,7102000', '542000,7103000')).rejects.toThrow('these are not degrees')
  })

  it('is refused in a mine\'s own grid, whose numbers are small', async () => {
    await expect(read('10, 20', '60, 20', '60, 70')).rejects.toThrow('these are not degrees')
  })

  it('is refused with fewer than three', async () => {
    await expect(read('-26.21, 27.4', '-26.2, 27.4', '-26.21, 27.4')).rejects.toThrow('at least 3 different corners')
  })

  const UNCLEAR = [
    '-26.2', '-26,2,27,41', '26.2 S, 27.41 N', '26.2 S, 27.41 O',
    '26°75\'00"S 27°24\'00"E', '(26.2), 27.41', '26.2-, 27.41',
    'Dam - 26.2, 27.41', 'P3-26.2, 27.41', '#DIV/0!, 27.41', 'Second pit', '-26.2, 27.41, -26.2, 27.42'
  ]
  for (const line of UNCLEAR) {
    it(`is refused at the line ${line}`, async () => {
      await expect(read('-26.21, 27.4', '-26.21, 27.41', line, '-26.2, 27.4'))
        .rejects.toThrow(`Line 3, "${line}", cannot be read`)
    })
  }
})

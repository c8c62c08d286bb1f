import { randomUUID } from 'node:crypto'
import { toInstant } from '@adit/rules'

const DEGREES_PER_METRE = 1 / 111_000

/** The acts that an account can record at a tunnel's mouth. */
export function portalOf ({ site, tunnel, account, handset }, between) {
  const act = (route, time, record) =>
    ({ time, account, handset, route, record: { id: randomUUID(), tunnelId: tunnel.id, ...record } })

  const near = (degrees) => Number((degrees + between(-12, 12) * DEGREES_PER_METRE).toFixed(6))

  return {
    site,
    act,

    punch: (person, direction, time, particulars) => act('punches', time, {
      employeeId: person.id,
      direction,
      at: toInstant(time),
      lat: near(site.portal.lat),
      lng: near(site.portal.lng),
      accuracyM: between(4, 18),
      matchScore: between(840, 970) / 1000,
      ...particulars
    }),

    sighting: (person, direction, time, reason) =>
      act('sightings', time, { employeeId: person.id, direction, at: toInstant(time), reason })
  }
}

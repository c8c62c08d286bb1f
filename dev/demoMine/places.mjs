// Plain data, which the preview reads too.

const rectangle = (south, west, north, east) =>
  [{ lat: south, lng: west }, { lat: south, lng: east }, { lat: north, lng: east }, { lat: north, lng: west }]

// The ids are fixed so that a database is known as the demo mine's, whatever has been renamed in it since.
export const NORTH_REEF = {
  id: '6ad17000-0000-4000-8000-000000000001',
  name: 'North Reef',
  timeZone: 'Africa/Johannesburg',
  geofence: rectangle(-26.21, 27.4, -26.2, 27.41),
  toleranceM: 30,
  portal: { lat: -26.205, lng: 27.405 },
  outside: { lat: -26.1955, lng: 27.405 }
}

export const SOUTH_DECLINE = {
  id: '6ad17000-0000-4000-8000-000000000002',
  name: 'South Decline',
  timeZone: 'Australia/Sydney',
  geofence: rectangle(-31.61, 145.8, -31.6, 145.81),
  toleranceM: 30,
  portal: { lat: -31.605, lng: 145.805 },
  outside: { lat: -31.5955, lng: 145.805 }
}

/** `outside` is 500 m north of a site's fence. */
export const SITES = [NORTH_REEF, SOUTH_DECLINE]

export const ACCOUNT_FIELDS = [
  'id', 'employeeId', 'role', 'siteIds', 'tunnelIds', 'crewIds', 'disabled', 'credentialVersion'
]

/** The part of a row of accounts_with_rights that a handset may have. */
export const accountOf = (row) => Object.fromEntries(ACCOUNT_FIELDS.map((field) => [field, row[field]]))

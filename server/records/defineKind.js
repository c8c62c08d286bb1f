import { blankOf } from '../blankOf.js'
import { boolean, fields, instant, listOf, oneOf, uuid } from '../http/schemas.js'

const sequence = { type: 'integer', minimum: 0, maximum: Number.MAX_SAFE_INTEGER }

const ARRIVAL = {
  flags: listOf(oneOf('repeat', 'mocked', 'inactiveEmployee', 'rightsLost', 'madeWithoutRights')),
  uploadedBy: uuid,
  receivedAt: instant
}

export const closes = listOf(uuid, 5000)

/**
 * Describes one kind of record to storePosts.
 *
 * route, table          where it is posted and where it is kept
 * summary               what posting it does, for the OpenAPI document
 * required, optional    the schemas of the fields that a handset states
 * derived               the schemas of those that the server adds
 * subjectOf             looks up what the record is about, and refuses what is unknown
 * mayRead, mayDo        whether an account may see a record about that subject, or act on it
 * rightsNeeded          what to tell an account that may not
 * isFact                true if it is kept, and flagged, when its maker has lost the right to make it
 * admit                 a new record with the derived fields added; it may refuse
 *
 * And where a kind needs them:
 * complete              fills in a field that the post may leave out
 * beforeInsert          looks over all the new records of one statement together
 * claimsOf              the part of a copy that is held against the stored record
 * amend                 as admit, for a record that a later act has changed
 * explainTooLate        what to say of an act that the record's state no longer allows
 * lockKeyOf, afterWrite for a kind whose records affect each other: they are stored one at a time, under that lock
 */
export function defineKind ({ required, optional, derived = {}, ...kind }) {
  const schema = fields({ id: uuid, ...required }, { ...optional, handsetId: uuid, sequence, timeInDoubt: boolean })
  const storedSchema = kind.storedSchema ?? { ...schema, properties: { ...schema.properties, ...derived, ...ARRIVAL } }
  const storedFields = Object.keys(storedSchema.properties)
  return {
    schema,
    storedSchema,
    storedFields,
    blank: blankOf(storedFields),
    mayRead: kind.mayDo,
    admit: (record) => record,
    amend: (record) => record,
    ...kind
  }
}

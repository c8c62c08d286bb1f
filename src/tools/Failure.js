/** Something that the user must be told. `kind` names its words under "failures" in src/i18n, and `details` fill them in. */
export class Failure extends Error {
  constructor (kind, details = {}) {
    super(kind)
    this.kind = kind
    this.details = details
  }
}

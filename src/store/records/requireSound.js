import { Failure } from '../../tools/Failure'

/** The `fields` of a draft, unless the rules found `problems` in them. */
export function requireSound ({ fields, problems }) {
  if (Object.keys(problems).length > 0) throw new Failure('breaksRule', { problems })
  return fields
}

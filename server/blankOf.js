/**
 * An object that has `fields` and no values, to copy and fill in. Node is many times slower to copy or serialise an
 * object that has gained its fields one by one.
 */
export const blankOf = (fields) => Object.fromEntries(fields.map((field) => [field, undefined]))

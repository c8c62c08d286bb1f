import { sql } from '../../database/index.js'

const USUAL_TYPES = ['Annual', 'Sick', 'Family', 'Unpaid']

/** Lets a new company file leave from its first day. Adds nothing once there is any type, even a retired one. */
export const addUsualLeaveTypes = (tx) => tx.rows(sql`
  insert into leave_types (name) select unnest(${USUAL_TYPES}::text[]) where not exists (select from leave_types)
  returning name`)

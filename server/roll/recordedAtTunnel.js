import { mayClockAt } from '@adit/rules'

import { malformed } from '../http/Refusal.js'

/** What punches, sightings and roll entries share: each is a fact about one person at one tunnel. */
export const recordedAtTunnel = {
  isFact: true,

  async subjectOf ({ tunnelId, callOutId, employeeId, visitId }, lookUp) {
    if (Boolean(employeeId) === Boolean(visitId)) throw malformed('Give either "employeeId" or "visitId".')
    const callOut = await lookUp.callOut(callOutId)
    const [tunnel, employee] = await Promise.all([lookUp.tunnel(tunnelId ?? callOut.tunnelId), lookUp.employee(employeeId)])
    return { tunnel, employee }
  },

  mayDo: (account, { tunnel }) => mayClockAt(account, tunnel.siteId),
  rightsNeeded: 'Only a supervisor or superintendent of this site can record people at its tunnels.'
}

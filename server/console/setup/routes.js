import { readSteps } from './steps.js'

export async function setupRoutes (app, { db }) {
  app.get('/setup', async (request, reply) => reply.viewAsync('setup/setup', {
    steps: await readSteps(db),
    // A handset takes nothing but https.
    serverAddress: request.protocol === 'https' ? `https://${request.host}` : null
  }))
}

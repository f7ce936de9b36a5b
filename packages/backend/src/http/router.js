// Binds feature handlers to the protocol's route table, with access control and validation.
import { parseInput, ROUTES } from '@demitasse/protocol'
import * as z from 'zod'

import { createLocalLimiter } from '../rate-limits.js'

export function createRouter({ app, authenticateClient, rateLimits }) {
  const writeLimiter = createLocalLimiter(rateLimits.writesPerMember)
  app.decorateRequest('session', null)

  function addRoute(route, handleRequest) {
    app.route({
      method: route.method,
      url: route.path,
      schema: route.response && {
        response: { 200: z.toJSONSchema(route.response, { target: 'openapi-3.0' }) },
      },
      async onRequest(request, reply) {
        reply.header('cache-control', 'no-store')
        if (route.access === 'public') return
        const session = await authenticateClient({ headers: request.headers }, route.access)
        if (route.method !== 'GET') await writeLimiter.consumePoint(session.userId ?? session.id)
        request.session = session
      },
      async handler(request, reply) {
        const input = { request, reply, session: request.session, userId: request.session?.userId }
        for (const part of ['params', 'query', 'body']) {
          if (route[part]) input[part] = parseInput(route[part], request[part] ?? {})
        }
        return (await handleRequest(input)) ?? {}
      },
    })
  }

  return {
    /** `handlers` maps route names to functions of `{userId, session, params, query, body}`. */
    addRoutes(handlers) {
      for (const [name, handler] of Object.entries(handlers)) addRoute(ROUTES[name], handler)
    },
  }
}

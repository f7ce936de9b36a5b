// Connection requests and the Directory.
import { splitSearchTerms } from '@demitasse/core'
import { NIL as NIL_UUID } from 'uuid'
import * as z from 'zod'

import { buildPage, decodeCursor, descendingCursor } from '../database/index.js'
import { requireFound } from '../errors.js'
import { selectConnectionPage } from './connection-store.js'
import { selectMetMembers, selectRequestPage } from './request-store.js'
import { createConnectionService } from './service.js'

export { selectPairStatus } from './connection-store.js'
export { declineRequestsBetween, selectMetMembers } from './request-store.js'

const nameCursor = z
  .tuple([z.string().refine((name) => !name.includes('\0')), z.guid()])
  .default(['', NIL_UUID])

export function registerConnections(context, features) {
  const { database, router } = context
  const service = createConnectionService(context, features)

  router.addRoutes({
    createConnectionRequest: ({ userId, body }) => service.createRequest(userId, body.callId),
    acceptConnectionRequest: ({ userId, params }) =>
      service.answerRequest({ userId, requestId: params.id, state: 'accepted' }),
    declineConnectionRequest: ({ userId, params }) =>
      service.answerRequest({ userId, requestId: params.id, state: 'declined' }),
    async listConnectionRequests({ userId, query }) {
      const cursor = decodeCursor(descendingCursor, query.cursor)
      return buildPage(await selectRequestPage(database, userId, cursor))
    },
    async listConnections({ userId, query }) {
      const cursor = decodeCursor(nameCursor, query.cursor)
      const searchTerms = splitSearchTerms(query.q)
      return buildPage(await selectConnectionPage(database, userId, { searchTerms, cursor }))
    },
    async getCall({ userId, params }) {
      const [metMember] = await selectMetMembers(database, userId, [params.id])
      return requireFound(metMember)
    },
  })
}

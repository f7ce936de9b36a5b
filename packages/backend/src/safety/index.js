// Reporting and blocking.
import { buildPage, decodeCursor, descendingCursor } from '../database/index.js'
import { createSafetyService } from './service.js'
import { selectBlockPage } from './store.js'

export { inheritSeparations } from './store.js'

export function registerSafety(context, features) {
  const { database, router } = context
  const service = createSafetyService(context, features)

  router.addRoutes({
    createReport: ({ userId, body }) => service.reportMember(userId, body),
    blockMember: ({ userId, params }) => service.blockMember(userId, params.id),
    unblockMember: ({ userId, params }) => service.unblockMember(userId, params.id),
    async listBlocks({ userId, query }) {
      const cursor = decodeCursor(descendingCursor, query.cursor)
      return buildPage(await selectBlockPage(database, userId, cursor))
    },
  })
}

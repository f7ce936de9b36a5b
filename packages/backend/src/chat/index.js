// Direct messages between connected members.
import { buildPage, decodeCursor, descendingCursor } from '../database/index.js'
import { requireFound } from '../errors.js'
import { createChatService } from './service.js'
import * as store from './store.js'

export function registerChat(context, features) {
  const { database, realtime, router } = context
  const service = createChatService(context, features)

  async function getThread({ userId, params }) {
    return requireFound(await store.selectThread(database, { userId, threadId: params.id }))
  }

  realtime.addEvents({ 'chat:send': ({ userId }, message) => service.sendMessage(userId, message) })
  router.addRoutes({
    getThread,
    async listThreads({ userId, query }) {
      const cursor = decodeCursor(descendingCursor, query.cursor)
      return buildPage(await store.selectThreadPage(database, userId, cursor))
    },
    async listMessages({ userId, params, query }) {
      const thread = await getThread({ userId, params })
      const cursor = decodeCursor(descendingCursor, query.cursor)
      return buildPage(await store.selectMessagePage(database, thread.id, cursor))
    },
    markThreadRead: ({ userId, params, body }) =>
      service.markThreadRead({ userId, threadId: params.id, sequence: body.sequence }),
  })
}

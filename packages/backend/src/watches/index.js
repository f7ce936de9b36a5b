// "Tell me when someone is here".
import { createWatchService } from './service.js'
import { selectWatch } from './store.js'

export function registerWatches(context, features) {
  const { database, router, sweep } = context
  const service = createWatchService(context, features)

  sweep.addPeriodicJob({ name: 'watches', intervalMs: 200, run: service.processWatches })
  features.calls.onCallLive(service.stopWatches)
  router.addRoutes({
    getWatch: async ({ userId }) => ({ watch: await selectWatch(database, userId) }),
    startWatch: async ({ userId, body }) => ({
      watch: await service.startWatch({ ...body, userId }),
    }),
    stopWatch: ({ userId }) =>
      database.runTransaction((transaction) => service.stopWatches(transaction, [userId])),
  })
}

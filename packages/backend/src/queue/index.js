// The matchmaking queue.
import { createQueueService } from './service.js'
import { NEXT_DEADLINE_SQL } from './store.js'

export { requireAdmission } from './admission.js'
export { ENTRY_COLUMNS } from './store.js'

export function registerQueue(context, features) {
  const service = createQueueService(context, features)

  context.sweep.addDeadlineJob({
    name: 'queue',
    deadlineSql: NEXT_DEADLINE_SQL,
    run: service.processDuePools,
  })
  context.realtime.addEvents({
    'queue:join': service.joinQueue,
    'queue:cancel': ({ userId }) => service.leaveQueue(userId),
  })
  features.chapters.onMemberLeaving((transaction, { chapterId, userId }) =>
    service.cancelSearch(transaction, userId, (entry) => entry.chapterId === chapterId),
  )

  return { cancelSearch: service.cancelSearch, recheckSearch: service.recheckSearch }
}

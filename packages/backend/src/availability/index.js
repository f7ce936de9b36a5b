// Whether someone is searching now, and a pool's busiest hours.
import { summarizeBusyHours } from '@demitasse/core'

import { requireChapterMember } from '../chapters/index.js'
import * as store from './store.js'
import { createAvailabilitySubscriptions } from './subscriptions.js'

export { AVAILABLE_ENTRIES_SQL, buildCanMeetSql } from './store.js'

export function registerAvailability(context) {
  const { database, realtime, router, sweep } = context
  const subscriptions = createAvailabilitySubscriptions(context)

  sweep.addPeriodicJob({
    name: 'availability',
    intervalMs: 1000,
    run: subscriptions.publishChanges,
  })
  realtime.addEvents({
    'availability:subscribe': subscriptions.addSubscription,
    'availability:unsubscribe': subscriptions.removeSubscription,
  })
  router.addRoutes({
    async getBusyHours({ userId, query: { chapterId, timeZone } }) {
      if (chapterId) await requireChapterMember(database, { chapterId, userId })
      const [buckets, memberCount] = await Promise.all([
        store.selectSearchBuckets(database, { chapterId, userId }),
        store.countSearchingMembers(database, { chapterId, userId }),
      ])
      return { busyHours: summarizeBusyHours({ buckets, memberCount, timeZone }) }
    },
  })
}

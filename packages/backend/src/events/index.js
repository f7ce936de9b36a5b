// Timed networking events inside a chapter.
import { NIL as NIL_UUID } from 'uuid'
import * as z from 'zod'

import { requireChapterMember } from '../chapters/index.js'
import { selectMetMembers } from '../connections/index.js'
import { buildPage, decodeCursor } from '../database/index.js'
import { selectAttendedCallIds, selectEventPage } from './event-store.js'
import { NEXT_REMINDER_SQL, NEXT_STEP_SQL } from './round-store.js'
import { createEventSchedule } from './schedule.js'
import { createEventService } from './service.js'

export { selectAttendance } from './event-store.js'

const EPOCH = new Date(0)
const startTimeCursor = z.tuple([z.coerce.date().min(EPOCH), z.guid()]).default([EPOCH, NIL_UUID])

export function registerEvents(context, features) {
  const { database, realtime, router, sweep } = context
  const events = createEventService(context, features)
  const schedule = createEventSchedule(context, { ...features, events })

  sweep.addDeadlineJob({
    name: 'event-rounds',
    deadlineSql: NEXT_STEP_SQL,
    run: schedule.processDueEvents,
  })
  sweep.addDeadlineJob({
    name: 'event-reminders',
    deadlineSql: NEXT_REMINDER_SQL,
    run: schedule.sendDueReminders,
  })
  features.chapters.onMemberLeaving((transaction, { chapterId, userId }) =>
    events.leaveEvent(transaction, userId, (event) => event.chapterId === chapterId),
  )
  realtime.addEvents({
    'event:join': events.joinEvent,
    'event:leave': ({ userId }) =>
      database.runTransaction((transaction) => events.leaveEvent(transaction, userId)),
  })
  router.addRoutes({
    createEvent: ({ userId, params, body }) =>
      events.createEvent({ userId, chapterId: params.id }, body),
    getEvent: ({ userId, params }) => events.getEvent(database, { eventId: params.id, userId }),
    cancelEvent: ({ userId, params }) => events.cancelEvent({ eventId: params.id, userId }),
    async listEvents({ userId, query }) {
      const { chapterId } = query
      if (chapterId) await requireChapterMember(database, { chapterId, userId })
      const cursor = decodeCursor(startTimeCursor, query.cursor)
      return buildPage(await selectEventPage(database, { userId, chapterId, cursor }))
    },
    async listEventPartners({ userId, params }) {
      const event = await events.getEvent(database, { eventId: params.id, userId })
      const callIds = await selectAttendedCallIds(database, { eventId: event.id, userId })
      return buildPage(await selectMetMembers(database, userId, callIds))
    },
  })

  return { leaveEvent: events.leaveEvent }
}

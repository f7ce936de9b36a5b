// Creating, cancelling, joining and leaving events.
import { LIMITS } from '@demitasse/core'
import { ApiError } from '@demitasse/protocol'

import {
  attendEvent,
  claimActivity,
  clearAttendedEvent,
  dismissOutcome,
} from '../activities/index.js'
import { requireChapterMember, requireChapterOwner } from '../chapters/index.js'
import { lockPairing } from '../database/index.js'
import { requireFound } from '../errors.js'
import { createSocketMessage, createUserMessage } from '../realtime/index.js'
import * as store from './event-store.js'

const MAX_LEAD_TIME_MS = 366 * 24 * 60 * 60 * 1000

/** Every change to an event's state or attendance happens under this lock. Returns the time. */
export function lockEvent(transaction, eventId) {
  return lockPairing(transaction, `event:${eventId}`)
}

function validateStartTime(startsAt) {
  const leadTimeMs = startsAt - Date.now()
  if (leadTimeMs < 0) throw new ApiError('invalid_start_time')
  if (leadTimeMs > MAX_LEAD_TIME_MS) {
    throw new ApiError('invalid_start_time', 'Pick a time within the next year.')
  }
}

export function createEventService(
  { database, realtime, timings },
  { calls, chapters, notifications },
) {
  async function getEvent(client, { eventId, userId }) {
    const event = requireFound(await store.selectEvent(client, eventId))
    await requireChapterMember(client, { chapterId: event.chapterId, userId })
    return event
  }

  async function publishAttendances(transaction, eventId) {
    const attendances = await store.selectAttendances(transaction, eventId)
    realtime.publishOnCommit(
      transaction,
      attendances.map(({ socketId, ...attendance }) =>
        createSocketMessage(socketId, 'event:updated', attendance),
      ),
    )
  }

  function createEvent({ userId, chapterId }, input) {
    return database.runTransaction(async (transaction) => {
      await requireChapterOwner(transaction, { chapterId, userId })
      const startsAt = new Date(input.startsAt)
      validateStartTime(startsAt)
      const { id } = await store.insertEvent(transaction, {
        ...input,
        chapterId,
        startsAt,
        reminderMs: timings.eventReminderMs,
      })
      await chapters.publishToMembers(transaction, chapterId, ['events'])
      return store.selectEvent(transaction, id)
    })
  }

  async function closeEvent(transaction, event, state) {
    if (!(await store.closeEvent(transaction, event.id, state))) throw new ApiError('event_closed')
    await publishAttendances(transaction, event.id)
    await chapters.publishToMembers(transaction, event.chapterId, ['events', 'notifications'])
  }

  /** Calls in progress run to their end. */
  function cancelEvent({ eventId, userId }) {
    return database.runTransaction(async (transaction) => {
      await lockEvent(transaction, eventId)
      const event = requireFound(await store.selectEvent(transaction, eventId))
      await requireChapterOwner(transaction, { chapterId: event.chapterId, userId })
      await closeEvent(transaction, event, 'cancelled')
      return { ...event, state: 'cancelled' }
    })
  }

  function joinEvent(socketClient, { eventId }) {
    const { userId } = socketClient
    return database.runTransaction(async (transaction) => {
      await lockEvent(transaction, eventId)
      const { state } = await getEvent(transaction, { eventId, userId })
      if (state === 'finished' || state === 'cancelled') throw new ApiError('event_closed')

      await claimActivity(transaction, { realtime, socketClient })
      if (!(await attendEvent(transaction, socketClient, eventId))) {
        throw new ApiError('already_busy')
      }
      const isOverCapacity =
        (await store.countAttendees(transaction, eventId)) > LIMITS.eventAttendees
      if (isOverCapacity && !(await store.evictDisconnectedAttendee(transaction, eventId))) {
        throw new ApiError(
          'event_full',
          `This event is full. It holds ${LIMITS.eventAttendees} people.`,
        )
      }
      await notifications.resolveNotification(transaction, {
        userId,
        type: 'event_reminder',
        refId: eventId,
      })
      return store.selectAttendance(transaction, userId)
    })
  }

  /** Leaves the attended event and its call, if there is one and `shouldLeave(event)` is true. */
  async function leaveEvent(transaction, userId, shouldLeave = () => true) {
    const event = await store.selectAttendance(transaction, userId)
    if (!event || !shouldLeave(event)) return
    await lockEvent(transaction, event.id)
    await calls.closeCurrentCall(transaction, userId)
    await clearAttendedEvent(transaction, userId)
    await dismissOutcome(transaction, userId)
    realtime.publishOnCommit(transaction, [createUserMessage(userId, 'activity:changed')])
  }

  return {
    getEvent,
    createEvent,
    closeEvent,
    cancelEvent,
    joinEvent,
    leaveEvent,
    publishAttendances,
  }
}

// Advances events from their stored deadlines: round start, round end, break, finish, reminder.
import { createPairLookup } from '@demitasse/core'
import { pairEventRound } from '@demitasse/core/round-pairing'

import { buildCall } from '../calls/index.js'
import { selectMemberIds } from '../chapters/index.js'
import * as store from './round-store.js'
import { lockEvent } from './service.js'

// How often a round is checked while its calls are still connecting or ending.
const PROGRESS_CHECK_MS = 250
// A round this late follows an outage, so it first waits for the attendees to reconnect.
const OUTAGE_LATENESS_MS = 1000
const RECONNECT_GRACE_MS = 5000

export function createEventSchedule(
  { database, timings },
  { calls, chapters, notifications, events },
) {
  async function startRound(transaction, event, now) {
    const [attendees, failedPairs] = await Promise.all([
      store.lockPresentAttendees(transaction, event.id),
      store.selectFailedPairs(transaction, event.id),
    ])
    const prohibitions = attendees.map(({ userId, prohibitedIds }) => ({
      userId,
      otherIds: prohibitedIds,
    }))
    const { pairs, sittingOut, withoutPartner } = pairEventRound(attendees, {
      isProhibited: createPairLookup(prohibitions),
      hasFailedCall: createPairLookup(failedPairs),
    })
    const seats = [
      ...pairs.flat().map(({ userId }) => ({ userId, seat: 'paired' })),
      ...sittingOut.map(({ userId }) => ({ userId, seat: 'sitting_out' })),
      ...withoutPartner.map(({ userId }) => ({ userId, seat: 'without_partner' })),
    ]
    const newCalls = pairs.map(([first, second]) => buildCall([first.card, second.card]))
    const cardsByUserId = new Map(attendees.map(({ userId, card }) => [userId, card]))
    const round = event.round + 1

    await Promise.all([
      calls.openCalls(transaction, newCalls, {
        now,
        cardsByUserId,
        chapterId: event.chapterId,
        eventId: event.id,
        round,
      }),
      store.upsertSeats(transaction, { eventId: event.id, round }, seats),
      store.updateSchedule(transaction, event.id, {
        round,
        roundStartedAt: new Date(now),
        roundEndsAt: null,
        dueAt: new Date(now + PROGRESS_CHECK_MS),
      }),
    ])
    await events.publishAttendances(transaction, event.id)
    if (round === 1) {
      await chapters.publishToMembers(transaction, event.chapterId, ['events', 'notifications'])
    }
  }

  /** The break starts at the round's last `endsAt`. A round with no live call lasts a full call. */
  async function scheduleBreak(transaction, event, lastEndsAt) {
    const roundEndsAt =
      lastEndsAt ?? new Date(event.roundStartedAt.getTime() + timings.callDurationMs)
    const breakMs = event.round < event.rounds ? timings.eventBreakMs : 0
    await store.updateSchedule(transaction, event.id, {
      ...event,
      roundEndsAt,
      dueAt: new Date(roundEndsAt.getTime() + breakMs),
    })
    await events.publishAttendances(transaction, event.id)
  }

  async function advanceEvent(transaction, eventId) {
    const now = await lockEvent(transaction, eventId)
    const event = await store.selectDueEvent(transaction, eventId)
    if (!event) return

    const { hasPendingCall, hasLiveCall, lastEndsAt } = await store.selectRoundProgress(
      transaction,
      event,
    )
    const isRoundEndUnknown = event.state === 'live' && !event.roundEndsAt
    const postponeStep = (delayMs) =>
      store.updateDeadline(transaction, eventId, new Date(now + delayMs))

    if (isRoundEndUnknown && !hasPendingCall) await scheduleBreak(transaction, event, lastEndsAt)
    else if (hasPendingCall || hasLiveCall) await postponeStep(PROGRESS_CHECK_MS)
    else if (event.round === event.rounds) await events.closeEvent(transaction, event, 'finished')
    else if (now - event.dueAt > OUTAGE_LATENESS_MS) await postponeStep(RECONNECT_GRACE_MS)
    else await startRound(transaction, event, now)
  }

  async function processDueEvents() {
    for (const { id } of await store.selectDueEvents(database)) {
      await database.runTransaction((transaction) => advanceEvent(transaction, id))
    }
  }

  function sendDueReminders() {
    return database.runTransaction(async (transaction) => {
      for (const { id, chapterId } of await store.claimDueReminders(transaction)) {
        const memberIds = await selectMemberIds(transaction, chapterId)
        await notifications.createNotifications(
          transaction,
          memberIds.map((userId) => ({
            userId,
            type: 'event_reminder',
            refId: id,
            eventId: id,
            chapterId,
          })),
        )
      }
    })
  }

  return { processDueEvents, sendDueReminders }
}

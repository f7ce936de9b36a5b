// One pass over a pool: admits a batch of joins and pairs entries, in one transaction.
import { createPairLookup, getNextDeadline, pairQueueEntries } from '@demitasse/core'
import { v7 as generateOrderedId } from 'uuid'

import { startActivities } from '../activities/index.js'
import { buildCall, getSeats } from '../calls/index.js'
import { createUserMessage } from '../realtime/index.js'
import { getRefusalCode } from './admission.js'
import * as store from './pass-store.js'
import { lockPool } from './pool-lock.js'

function serializeEntry({ id, userId, state, enqueuedAt, expiresAt, preferFitUntil }, chapterId) {
  return {
    id,
    userId,
    chapterId,
    state,
    enqueuedAt: new Date(enqueuedAt).toISOString(),
    expiresAt: new Date(expiresAt).toISOString(),
    preferFitUntil: preferFitUntil && new Date(preferFitUntil).toISOString(),
  }
}

/** True if the member of a waiting entry can be paired now. */
function isAvailable(member) {
  return member.isConnected && !getRefusalCode(member)
}

export function createPassRunner({ database, realtime, timings }, { calls }) {
  const { fitOverrideMs } = timings

  /** Returns `{socketClient, entry}` or `{refusalCode}` for each join, in order. */
  function admitJoins(joins, members, { now, cardsByUserId }) {
    const membersByUserId = new Map(members.map((member) => [member.userId, member]))
    return joins.map(({ socketClient, preferFit }) => {
      const { userId } = socketClient
      const member = membersByUserId.get(userId)
      const isBusy = member.isBusy || cardsByUserId.has(userId)
      const refusalCode = isBusy ? 'already_busy' : getRefusalCode(member)
      if (refusalCode) return { refusalCode }

      cardsByUserId.set(userId, member.card)
      const { focus, languages } = member.card
      const entry = {
        id: generateOrderedId(),
        userId,
        focus,
        languages,
        enqueuedAt: now,
        expiresAt: now + timings.searchTimeoutMs,
        preferFitUntil: preferFit && focus ? now + timings.fitPreferenceMs : null,
      }
      return { socketClient, entry }
    })
  }

  /** Adds each member to the pass's `cardsByUserId` if available, or else `unavailableUserIds`. */
  async function checkAvailability(entries, pass) {
    const userIds = entries
      .map((entry) => entry.userId)
      .filter((userId) => !pass.cardsByUserId.has(userId))
    for (const member of await store.selectMembers(pass.transaction, pass.chapterId, userIds)) {
      if (isAvailable(member)) pass.cardsByUserId.set(member.userId, member.card)
      else pass.unavailableUserIds.add(member.userId)
    }
  }

  // Unpaired entries do not affect the result, so normally only the paired members are checked.
  async function findPairs(entries, isProhibited, pass) {
    const options = { now: pass.now, fitOverrideMs, isProhibited }
    const pairs = pairQueueEntries(entries, options)
    await checkAvailability(pairs.flat(), pass)
    if (pass.unavailableUserIds.size === 0) return pairs

    await checkAvailability(entries, pass)
    return pairQueueEntries(
      entries.filter((entry) => pass.cardsByUserId.has(entry.userId)),
      options,
    )
  }

  function applyOutcome(entry, callId, { now, unavailableUserIds }) {
    entry.state = callId ? 'matched' : 'waiting'
    entry.callId = callId
    entry.isPaused = unavailableUserIds.has(entry.userId)
    entry.dueAt = callId ? null : getNextDeadline(entry, { now, fitOverrideMs })
  }

  async function savePass({ admissions, waitingEntries, newCalls }, pass) {
    const { transaction, chapterId, now, cardsByUserId } = pass
    const changedEntries = waitingEntries.filter(
      (entry) => !entry.isUnchanged || entry.callId || entry.isPaused,
    )
    const activities = admissions.map(({ socketClient, entry }) =>
      entry.callId
        ? { ...socketClient, callId: entry.callId }
        : { ...socketClient, entryId: entry.id },
    )
    const joinedSocketIds = new Map(activities.map(({ userId, socketId }) => [userId, socketId]))

    await Promise.all([
      startActivities(transaction, activities),
      store.insertEntries(
        transaction,
        admissions.map(({ entry }) => entry),
        pass,
      ),
      store.updateEntries(transaction, changedEntries, pass),
      calls.openCalls(transaction, newCalls, { now, chapterId, cardsByUserId, joinedSocketIds }),
      transaction.commitStatements(),
    ])
  }

  /** `joins` are `{socketClient, preferFit}`. Returns `{entry}` or `{refusalCode}` for each. */
  return function runPass(chapterId, joins) {
    const joinUserIds = joins.map((join) => join.socketClient.userId)
    return database.runTransaction(async (transaction) => {
      const [now, initialMembers, storedEntries, prohibitions] = await Promise.all([
        lockPool(transaction, chapterId),
        store.selectInitialMembers(transaction, chapterId, joinUserIds),
        store.selectWaitingEntries(transaction, chapterId, { joinUserIds, fitOverrideMs }),
        store.selectProhibitions(transaction, chapterId, joinUserIds),
      ])
      const pass = {
        transaction,
        chapterId,
        now,
        cardsByUserId: new Map(
          initialMembers.filter(isAvailable).map(({ userId, card }) => [userId, card]),
        ),
        unavailableUserIds: new Set(),
      }
      const waitingEntries = storedEntries.filter((entry) => entry.expiresAt > now)

      const results = admitJoins(joins, initialMembers, pass)
      const admissions = results.filter((result) => result.entry)
      const entries = [...waitingEntries, ...admissions.map(({ entry }) => entry)]
      const pairs = await findPairs(entries, createPairLookup(prohibitions), pass)
      const newCalls = pairs.map(buildCall)

      const callIdsByUserId = new Map(
        newCalls.flatMap(getSeats).map((seat) => [seat.userId, seat.callId]),
      )
      for (const entry of entries) applyOutcome(entry, callIdsByUserId.get(entry.userId), pass)
      await savePass({ admissions, waitingEntries, newCalls }, pass)

      // A search replaces the attendance of an event, which another device may be showing.
      const formerAttendees = initialMembers.filter((member) => member.isAttendingEvent)
      realtime.publishOnCommit(
        transaction,
        formerAttendees.map(({ userId }) => createUserMessage(userId, 'activity:changed')),
      )

      return results.map((result) =>
        result.entry ? { entry: serializeEntry(result.entry, chapterId) } : result,
      )
    })
  }
}

// Joining, cancelling and resuming a search.
import { ApiError } from '@demitasse/protocol'

import {
  claimActivity,
  dismissOutcome,
  finishActivities,
  finishWithOutcomes,
} from '../activities/index.js'
import { createUserMessage } from '../realtime/index.js'
import { repeatUntilDrained } from '../sweep.js'
import { createPassRunner } from './pass.js'
import { createPassScheduler } from './pass-scheduler.js'
import { lockPool } from './pool-lock.js'
import * as store from './store.js'

export function createQueueService(context, { calls }) {
  const { database, realtime } = context
  const runPass = createPassRunner(context, { calls })
  const requestPass = createPassScheduler({ runPass, enqueueSend: realtime.enqueueSend })

  /** Returns the member's waiting entry, now owned by `socketClient`, or null if it has closed. */
  async function takeOverSearch(socketClient) {
    const entry = await database.runTransaction(async (transaction) => {
      const activity = await claimActivity(transaction, { realtime, socketClient })
      if (activity?.isBusy && activity.callId) throw new ApiError('already_in_call')
      return store.selectWaitingEntry(transaction, socketClient.userId)
    })
    await recheckSearch(socketClient.userId)
    return entry
  }

  async function joinQueue(socketClient, { chapterId, preferFit }) {
    let result = await requestPass(chapterId, { socketClient, preferFit })
    if (result.refusalCode === 'already_busy') {
      const entry = await takeOverSearch(socketClient)
      result = entry ? { entry } : await requestPass(chapterId, { socketClient, preferFit })
    }
    if (result.refusalCode) throw new ApiError(result.refusalCode)
    return result.entry
  }

  /** Cancels the member's waiting entry, if they have one and `shouldCancel(entry)` is true. */
  async function cancelSearch(transaction, userId, shouldCancel = () => true) {
    const entry = await store.selectWaitingEntry(transaction, userId)
    if (!entry || !shouldCancel(entry)) return
    await lockPool(transaction, entry.chapterId)
    if (!(await store.cancelEntry(transaction, entry.id))) return
    await finishActivities(transaction, [userId])
    await dismissOutcome(transaction, userId)
    realtime.publishOnCommit(transaction, [createUserMessage(userId, 'activity:changed')])
  }

  /** A cancel that loses the race to a match fails that call; one that loses to expiry hides it. */
  function leaveQueue(userId) {
    return database.runTransaction(async (transaction) => {
      await cancelSearch(transaction, userId)
      await calls.closeCurrentCall(transaction, userId, (call) => call.state === 'pending')
      await dismissOutcome(transaction, userId)
    })
  }

  /** Compares the member's waiting entry with the whole pool again, after eligibility changed. */
  async function recheckSearch(userId) {
    const entry = await store.selectWaitingEntry(database, userId)
    if (!entry) return
    await database.runTransaction(async (transaction) => {
      await lockPool(transaction, entry.chapterId)
      await store.markEntryDue(transaction, entry.id)
    })
    await requestPass(entry.chapterId)
  }

  /** Expires one batch of entries and returns its size. */
  function expireEntries(chapterId) {
    return database.runTransaction(async (transaction) => {
      const [, entries] = await Promise.all([
        lockPool(transaction, chapterId),
        store.expireDueEntries(transaction, chapterId),
      ])
      const outcomesByUserId = new Map(entries.map(({ id, userId }) => [userId, { entryId: id }]))
      await finishWithOutcomes(transaction, { realtime, event: 'queue:expired', outcomesByUserId })
      return entries.length
    })
  }

  async function processDuePool({ chapterId }) {
    await repeatUntilDrained(() => expireEntries(chapterId))
    await requestPass(chapterId)
  }

  async function processDuePools() {
    await Promise.all((await store.selectDuePools(database)).map(processDuePool))
  }

  return { joinQueue, leaveQueue, cancelSearch, recheckSearch, processDuePools }
}

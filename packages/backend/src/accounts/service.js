// An account's life: sign-up, suspension and deletion.
import { calculateAge, LIMITS } from '@demitasse/core'
import { ApiError } from '@demitasse/protocol'

import { createSession, deleteSignUpSessions, selectUserByEmail } from '../auth/index.js'
import { lockAllPairing, lockMember } from '../database/index.js'
import { createDisconnectMessage, createMemberChangedMessage } from '../realtime/index.js'
import { inheritSeparations } from '../safety/index.js'
import { createKeyedHasher } from '../signing.js'
import * as store from './store.js'

export function createAccountService(
  { database, realtime, settings },
  { calls, chapters, events, queue },
) {
  const hashEmail = createKeyedHasher(settings.serverSecret, 'deleted-email')

  async function createAccount({ email, birthDate }) {
    const age = calculateAge(birthDate, new Date().toISOString().slice(0, 10))
    if (age < 0) throw new ApiError('invalid_input', 'Enter a date of birth in the past.')
    if (age < LIMITS.minimumAge) {
      await deleteSignUpSessions(database, email)
      throw new ApiError('underage')
    }

    return database.runTransaction(async (transaction) => {
      const signUpSessions = await deleteSignUpSessions(transaction, email)
      if (signUpSessions.length === 0) throw new ApiError('unauthenticated')

      const emailHash = hashEmail(email)
      const newUser = await store.insertUser(transaction, {
        email,
        birthDate,
        emailHash,
        credits: LIMITS.initialCredits,
      })
      if (newUser) {
        const predecessorIds = await store.linkPredecessors(transaction, {
          userId: newUser.id,
          emailHash,
        })
        await inheritSeparations(transaction, { userId: newUser.id, predecessorIds })
      }
      const user = await selectUserByEmail(transaction, email)
      return { user, token: await createSession(transaction, { userId: user.id }) }
    })
  }

  /** Ends the member's search, call, event and sockets. The caller holds `lockAllPairing`. */
  async function disconnectMember(transaction, userId) {
    await queue.cancelSearch(transaction, userId)
    await events.leaveEvent(transaction, userId)
    await calls.closeCurrentCall(transaction, userId)
    realtime.publishOnCommit(transaction, [createDisconnectMessage(userId)])
  }

  /** Applies the status changes that staff made in the database console. */
  function enforceStatusChanges() {
    return database.runTransaction(async (transaction) => {
      await lockAllPairing(transaction)
      for (const { id, status } of await store.claimStatusChanges(transaction)) {
        if (status !== 'active') await disconnectMember(transaction, id)
      }
    })
  }

  function deleteAccount(userId) {
    return database.runTransaction(async (transaction) => {
      await lockAllPairing(transaction)
      await lockMember(transaction, userId)
      await disconnectMember(transaction, userId)
      const user = await store.lockUndeletedUser(transaction, userId)
      if (!user) throw new ApiError('unauthenticated')

      const affectedMembers = await store.selectAffectedMembers(transaction, userId)
      realtime.publishOnCommit(
        transaction,
        affectedMembers.map(({ id }) => createMemberChangedMessage(id)),
      )
      await store.eraseUser(transaction, {
        userId,
        emailHash: hashEmail(user.email),
        isSuspended: user.status === 'suspended',
      })
      await chapters.leaveAllChapters(transaction, userId)
    })
  }

  return { createAccount, enforceStatusChanges, deleteAccount }
}

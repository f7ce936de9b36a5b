import { buildSearchText, foldText } from '@demitasse/core'
import { ApiError } from '@demitasse/protocol'

import { requireFound } from '../errors.js'
import { createDataChangedMessage } from '../realtime/index.js'
import * as store from './store.js'

// Keeps index entries and cursors small whatever the name's encoding.
const SORT_NAME_CODE_POINTS = 60

/** Throws unless the user is active, and keeps them so until `transaction` commits. */
export async function requireActiveUser(transaction, userId) {
  const status = await store.lockUserStatus(transaction, userId)
  if (status === 'suspended') throw new ApiError('account_suspended')
  if (status === 'deleted') throw new ApiError('unauthenticated')
}

/** As `requireActiveUser`, and returns the profile, which must exist. */
export async function requireProfile(transaction, userId) {
  await requireActiveUser(transaction, userId)
  const profile = await store.selectProfile(transaction, userId)
  if (!profile) throw new ApiError('profile_required')
  return profile
}

function buildSearchFields(profile) {
  return {
    sortName: [...foldText(profile.displayName)].slice(0, SORT_NAME_CODE_POINTS).join(''),
    searchText: buildSearchText(profile),
  }
}

export function createProfileService({ database, realtime }) {
  async function saveProfile(transaction, userId, profile) {
    await store.upsertProfile(transaction, userId, { ...profile, ...buildSearchFields(profile) })
    realtime.publishOnCommit(transaction, [createDataChangedMessage(userId, ['account'])])
    return store.selectProfile(transaction, userId)
  }

  function updateProfile(userId, profile) {
    return database.runTransaction(async (transaction) => {
      await requireActiveUser(transaction, userId)
      return saveProfile(transaction, userId, profile)
    })
  }

  function updateFocus(userId, focus) {
    return database.runTransaction(async (transaction) => {
      const profile = await requireProfile(transaction, userId)
      return saveProfile(transaction, userId, { ...profile, focus })
    })
  }

  /** A hidden profile and a missing one give the same error. */
  async function getVisibleProfile(viewerId, memberId) {
    const { threadId, isSeparated, isAcquainted } = await store.selectRelationship(
      database,
      viewerId,
      memberId,
    )
    requireFound(viewerId === memberId || (isAcquainted && !isSeparated))
    return { ...requireFound(await store.selectProfile(database, memberId)), threadId }
  }

  return { updateProfile, updateFocus, getVisibleProfile }
}

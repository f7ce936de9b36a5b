// Session tokens and the access levels that they satisfy.
import { createHash, randomBytes } from 'node:crypto'

import { ApiError } from '@demitasse/protocol'

import * as store from './store.js'

function hashToken(token) {
  return createHash('sha256').update(token).digest('hex')
}

/** `owner` is `{userId}` or `{signUpEmail}`. Returns the token. */
export async function createSession(client, owner) {
  const token = randomBytes(32).toString('base64url')
  await store.insertSession(client, { ...owner, tokenHash: hashToken(token) })
  return token
}

export function createAuthenticator(database) {
  /** Returns the session of the bearer header or `token`, or throws if it lacks `access`. */
  return async function authenticateClient({ headers, token }, access) {
    const presentedToken = headers.authorization?.match(/^Bearer (\S+)$/i)?.[1] ?? token
    const session =
      presentedToken && (await store.selectSession(database, hashToken(presentedToken)))
    if (!session || session.status === 'deleted') throw new ApiError('unauthenticated')

    const isSignUpSession = session.userId === null
    if (isSignUpSession !== (access === 'signup')) throw new ApiError('unauthenticated')
    if (session.status === 'suspended' && access === 'member') {
      throw new ApiError('account_suspended')
    }
    return session
  }
}

import { createContext, useContext } from 'react'
import { useSelector } from 'react-redux'

import { useApiQuery } from '@/lib/api/hooks'

import { selectSession } from './slice'

export const AccountContext = createContext(null)

function getAccountStage(session, account) {
  if (!session.token) return 'signed_out'
  if (!session.userId) return 'age_gate'
  if (!account) return 'loading'
  if (account.user.status === 'suspended') return 'suspended'
  return account.profile ? 'member' : 'profile_setup'
}

/** Loads the account for the root navigator, which provides it through AccountContext. */
export function useAccountLoader() {
  const session = useSelector(selectSession)
  const query = useApiQuery('getAccount', undefined, { enabled: session.userId !== null })
  return { query, stage: getAccountStage(session, query.data) }
}

/** Returns `{stage, user, profile}`. `user` and `profile` exist in the stages that have them. */
export function useAccount() {
  return useContext(AccountContext)
}

const START_PATHS = {
  signed_out: '/sign-in',
  age_gate: '/age',
  profile_setup: '/setup',
  suspended: '/suspended',
  member: '/',
}

export function getStartPath(stage) {
  return START_PATHS[stage]
}

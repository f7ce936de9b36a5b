import { ApiError } from '@demitasse/protocol'
import { Redirect, useLocalSearchParams } from 'expo-router'
import { useEffect } from 'react'
import { useDispatch } from 'react-redux'

import { QueryContent, Screen } from '@/components/ui'
import { useApiMutation } from '@/lib/api/hooks'
import { getStartPath, useAccount } from '@/lib/session/account'
import { pendingInviteChanged } from '@/lib/session/slice'

const REFUSAL_MESSAGE = new ApiError('invalid_invite').message

/** The target of an invite link. Before sign-in it stores the code, and MainTabs reopens it. */
export function InviteScreen() {
  const { code } = useLocalSearchParams()
  const dispatch = useDispatch()
  const { stage } = useAccount()
  const { mutate, data, error, variables } = useApiMutation('createJoinRequest', {
    invalidates: ['chapters'],
  })

  useEffect(() => {
    if (stage === 'member') mutate({ body: { inviteCode: code } })
    else dispatch(pendingInviteChanged(code))
  }, [code, dispatch, mutate, stage])

  if (stage !== 'member') return <Redirect href={getStartPath(stage)} />
  return (
    <Screen title="Chapter invite">
      <QueryContent
        query={{ data, error, refetch: () => mutate(variables) }}
        refusalMessage={REFUSAL_MESSAGE}
      >
        {({ chapterId }) => <Redirect href={`/chapter/${chapterId}`} />}
      </QueryContent>
    </Screen>
  )
}

import { router, useLocalSearchParams } from 'expo-router'

import { SafetyMenu } from '@/components/safety/SafetyMenu'
import { Button, QueryContent, Screen, ScrollContent } from '@/components/ui'
import { useCachedConnections } from '@/lib/api/cached-connections'
import { useApiQuery } from '@/lib/api/hooks'
import { isRefusal } from '@/lib/api/query-client'
import { useAccount } from '@/lib/session/account'

import { ConnectFooter } from './ConnectFooter'
import { ProfileDetails } from './ProfileDetails'

const REFUSAL_MESSAGE = 'This profile cannot be shown. Members you blocked are listed in Settings.'

function ProfileFooter({ threadId, callId }) {
  if (!threadId) return callId && <ConnectFooter callId={callId} />
  return (
    <Button
      icon="message-circle"
      label="Message"
      onPress={() => router.push(`/chat/${threadId}`)}
    />
  )
}

export function ProfileScreen() {
  const { id, callId } = useLocalSearchParams()
  const { user } = useAccount()
  const query = useApiQuery('getProfile', { params: { id } })
  const connection = useCachedConnections().find(({ member }) => member.userId === id)
  const profile =
    query.data ?? (connection && { ...connection.member, threadId: connection.pairId })
  const isVisible = profile && !isRefusal(query.error)

  return (
    <Screen
      title="Profile"
      action={profile && id !== user.id && <SafetyMenu member={profile} />}
      footer={isVisible && <ProfileFooter threadId={profile.threadId} callId={callId} />}
    >
      <QueryContent query={query} data={profile} refusalMessage={REFUSAL_MESSAGE}>
        {() => (
          <ScrollContent>
            <ProfileDetails profile={profile} />
          </ScrollContent>
        )}
      </QueryContent>
    </Screen>
  )
}

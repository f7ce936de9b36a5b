import { router, useLocalSearchParams } from 'expo-router'

import { SafetyMenu } from '@/components/safety/SafetyMenu'
import { Button, QueryContent, Screen, ScrollContent } from '@/components/ui'
import { useCachedConnections } from '@/lib/api/cached-connections'
import { useApiQuery } from '@/lib/api/hooks'
import { isRefusal } from '@/lib/api/query-client'
import { useAccount } from '@/lib/session/account'

import { ProfileDetails } from './ProfileDetails'

export function ProfileScreen() {
  const { id } = useLocalSearchParams()
  const { user } = useAccount()
  const query = useApiQuery('getProfile', { params: { id } })
  const connection = useCachedConnections().find(({ member }) => member.userId === id)
  const profile =
    query.data ?? (connection && { ...connection.member, threadId: connection.pairId })
  const threadId = isRefusal(query.error) ? null : profile?.threadId

  return (
    <Screen
      title="Profile"
      action={profile && id !== user.id && <SafetyMenu member={profile} />}
      footer={
        threadId && (
          <Button
            icon="message-circle"
            label="Message"
            onPress={() => router.push(`/chat/${threadId}`)}
          />
        )
      }
    >
      <QueryContent query={query} data={profile}>
        {() => (
          <ScrollContent>
            <ProfileDetails profile={profile} />
          </ScrollContent>
        )}
      </QueryContent>
    </Screen>
  )
}

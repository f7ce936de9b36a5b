import { useLocalSearchParams } from 'expo-router'

import { SafetyMenu } from '@/components/safety/SafetyMenu'
import { Screen, Text } from '@/components/ui'
import { useCachedConnections } from '@/lib/api/cached-connections'
import { useApiQuery } from '@/lib/api/hooks'
import { isRefusal } from '@/lib/api/query-client'
import { joinDetails } from '@/lib/format'

import { Composer } from './Composer'
import { MessageList } from './MessageList'

export function ChatScreen() {
  const { id: threadId } = useLocalSearchParams()
  const { data: thread, error } = useApiQuery('getThread', { params: { id: threadId } })
  const connection = useCachedConnections().find(({ pairId }) => pairId === threadId)
  const member = (thread ?? connection)?.member
  const isReadOnly = thread?.canSend === false || isRefusal(error)
  const readOnlyNotice = (
    <Text variant="detail" color="muted" isCentered>
      You can no longer reply in this conversation.
    </Text>
  )

  return (
    <Screen
      title={member?.displayName ?? 'Chat'}
      caption={joinDetails(member?.role, member?.company)}
      action={member && <SafetyMenu member={member} hasProfileLink={!member.isDeleted} />}
      footer={isReadOnly ? readOnlyNotice : <Composer threadId={threadId} />}
    >
      <MessageList threadId={threadId} />
    </Screen>
  )
}

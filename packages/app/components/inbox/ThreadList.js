import { router } from 'expo-router'
import { View } from 'react-native'

import { MemberRow } from '@/components/profile/MemberRow'
import { Badge, PagedList, Text } from '@/components/ui'
import { useApiList } from '@/lib/api/hooks'
import { formatShortTime } from '@/lib/format'

const EMPTY_STATE = {
  icon: 'message-circle',
  title: 'No messages',
  message: 'Open a connection in your Directory to say hello.',
}

function ThreadRow({ id, member, lastMessage, unreadCount }) {
  const trailing = (
    <View className="items-end gap-1">
      <Text variant="caption" color="muted">
        {formatShortTime(lastMessage.sentAt)}
      </Text>
      <Badge count={unreadCount} />
    </View>
  )
  const prefix = lastMessage.senderId === member.userId ? '' : 'You: '
  return (
    <MemberRow
      member={member}
      caption={`${prefix}${lastMessage.body}`}
      trailing={trailing}
      onPress={() => router.push(`/chat/${id}`)}
    />
  )
}

export function ThreadList() {
  return (
    <PagedList
      query={useApiList('listThreads')}
      emptyState={EMPTY_STATE}
      renderItem={(thread) => <ThreadRow {...thread} />}
    />
  )
}

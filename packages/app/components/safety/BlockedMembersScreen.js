import { View } from 'react-native'

import { MemberRow } from '@/components/profile/MemberRow'
import { Button, ErrorText, PagedList, Screen } from '@/components/ui'
import { useApiList, useApiMutation } from '@/lib/api/hooks'

const EMPTY_STATE = {
  icon: 'slash',
  title: 'Nobody is blocked',
  message: 'You can block a member from their profile or your chat.',
}

function BlockedMemberRow({ userId, member }) {
  const unblock = useApiMutation('unblockMember', { invalidates: ['connections'] })
  const button = (
    <Button
      isCompact
      variant="secondary"
      label="Unblock"
      isLoading={unblock.isPending}
      onPress={() => unblock.mutate({ params: { id: userId } })}
    />
  )
  return (
    <View className="gap-2">
      <MemberRow member={member} trailing={button} onPress={null} />
      <ErrorText error={unblock.error} />
    </View>
  )
}

export function BlockedMembersScreen() {
  const query = useApiList('listBlocks')
  return (
    <Screen title="Blocked members">
      <PagedList
        query={query}
        getKey={({ userId }) => userId}
        emptyState={EMPTY_STATE}
        renderItem={(block) => <BlockedMemberRow {...block} />}
      />
    </Screen>
  )
}

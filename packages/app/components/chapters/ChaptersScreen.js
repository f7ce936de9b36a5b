import { router } from 'expo-router'
import { View } from 'react-native'

import { Button, COLUMN_CLASSES, ListRow, PagedList, Screen } from '@/components/ui'
import { useApiList } from '@/lib/api/hooks'

const MEMBERSHIP_LABELS = {
  owner: 'You own this chapter',
  member: 'Member',
  pending: 'Request pending',
}
const EMPTY_STATE = {
  icon: 'users',
  title: 'No chapters yet',
  message: 'Create one for your community, or join with an invite link.',
}

function ChapterRow({ id, name, membership }) {
  return (
    <ListRow
      icon={membership === 'pending' ? 'clock' : 'users'}
      title={name}
      caption={MEMBERSHIP_LABELS[membership]}
      onPress={() => router.push(`/chapter/${id}`)}
    />
  )
}

export function ChaptersScreen() {
  const query = useApiList('listChapters')
  return (
    <Screen isTab title="Chapters" caption="Private groups and their events">
      <View className={`${COLUMN_CLASSES} flex-row gap-3 pt-4`}>
        <Button
          isCompact
          icon="plus"
          label="Create"
          onPress={() => router.push('/new-chapter')}
          className="flex-1"
        />
        <Button
          isCompact
          variant="secondary"
          icon="link"
          label="Join by link"
          onPress={() => router.push('/join-chapter')}
          className="flex-1"
        />
      </View>
      <PagedList
        query={query}
        emptyState={EMPTY_STATE}
        renderItem={(chapter) => <ChapterRow {...chapter} />}
      />
    </Screen>
  )
}

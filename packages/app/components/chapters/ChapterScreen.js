import { router, useLocalSearchParams } from 'expo-router'
import { View } from 'react-native'

import { EventRow } from '@/components/events/EventRow'
import { StartButton } from '@/components/meeting/StartButton'
import { MemberRow } from '@/components/profile/MemberRow'
import {
  Button,
  Card,
  Chip,
  NextPageControl,
  PagedList,
  QueryContent,
  Screen,
  ScrollContent,
  Section,
  StateMessage,
  Text,
} from '@/components/ui'
import { useApiList, useApiQuery } from '@/lib/api/hooks'
import { formatCount } from '@/lib/format'

import { InviteCard } from './InviteCard'
import { JoinRequests } from './JoinRequests'
import { LeaveChapterButton } from './LeaveChapterButton'

function ChapterEvents({ chapterId, isOwner }) {
  const query = useApiList('listEvents', { query: { chapterId } })
  const createButton = (
    <Button
      isCompact
      variant="link"
      icon="plus"
      label="New event"
      onPress={() => router.push(`/chapter/${chapterId}/new-event`)}
    />
  )
  return (
    <Section title="Events" action={isOwner && createButton}>
      <QueryContent query={query}>
        {(events) =>
          events.length > 0 ? (
            events.map((event) => <EventRow key={event.id} event={event} />)
          ) : (
            <Text variant="detail" color="muted">
              No events are planned.
            </Text>
          )
        }
      </QueryContent>
      <NextPageControl query={query} />
    </Section>
  )
}

function ChapterDetails({ chapter }) {
  const membersQuery = useApiList('listChapterMembers', { params: { id: chapter.id } })
  const isOwner = chapter.membership === 'owner'
  const header = (
    <View className="gap-3">
      <Card>
        {Boolean(chapter.description) && <Text>{chapter.description}</Text>}
        <Text variant="detail" color="secondary">
          Meet someone from this chapter, for the usual one credit.
        </Text>
        <StartButton chapterId={chapter.id} />
      </Card>
      {isOwner && <JoinRequests chapterId={chapter.id} />}
      <ChapterEvents chapterId={chapter.id} isOwner={isOwner} />
      {isOwner && (
        <Section title="Invite link">
          <InviteCard chapter={chapter} />
        </Section>
      )}
      <Section title="Members" />
    </View>
  )
  return (
    <PagedList
      query={membersQuery}
      header={header}
      getKey={({ userId }) => userId}
      renderItem={({ userId, member }) => (
        <MemberRow
          member={member}
          trailing={userId === chapter.ownerId ? <Chip label="Owner" /> : null}
        />
      )}
    />
  )
}

function PendingNotice({ chapter }) {
  return (
    <ScrollContent isCentered>
      <StateMessage
        icon="clock"
        title="Your request is pending"
        message={`The owner of ${chapter.name} decides who joins. An approval shows in your Inbox.`}
      />
    </ScrollContent>
  )
}

export function ChapterScreen() {
  const { id } = useLocalSearchParams()
  const query = useApiQuery('getChapter', { params: { id } })
  const chapter = query.data
  const isMember = Boolean(chapter?.memberIds)
  return (
    <Screen
      title={chapter?.name ?? 'Chapter'}
      caption={isMember && formatCount(chapter.memberIds.length, 'member')}
      action={isMember && <LeaveChapterButton chapter={chapter} />}
    >
      <QueryContent query={query}>
        {() =>
          isMember ? <ChapterDetails chapter={chapter} /> : <PendingNotice chapter={chapter} />
        }
      </QueryContent>
    </Screen>
  )
}

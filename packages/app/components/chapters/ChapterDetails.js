import { router } from 'expo-router'
import { useState } from 'react'

import { EventRow } from '@/components/events/EventRow'
import { RequestCard } from '@/components/inbox/RequestCard'
import { StartButton } from '@/components/meeting/StartButton'
import { MemberRow } from '@/components/profile/MemberRow'
import { ReportSheet } from '@/components/safety/ReportSheet'
import { Button, Card, Chip, PagedSections, Text } from '@/components/ui'
import { useApiList } from '@/lib/api/hooks'

import { InviteCard } from './InviteCard'

const JOIN_REQUEST = {
  acceptRoute: 'approveJoinRequest',
  declineRoute: 'declineJoinRequest',
  acceptLabel: 'Approve',
  topic: 'chapters',
}

/** Returns null unless the owner has requests to decide, or they failed to load. */
function useRequestSection({ id }, { isOwner, onReport }) {
  const query = useApiList('listJoinRequests', { params: { id } }, { enabled: isOwner })
  if (!isOwner || query.isPending || query.data?.length === 0) return null
  return {
    title: 'Pending requests',
    query,
    getKey: ({ userId }) => userId,
    renderItem: ({ userId, member }) => (
      <RequestCard
        kind={JOIN_REQUEST}
        member={member}
        params={{ id, userId }}
        onReport={onReport}
      />
    ),
  }
}

function useEventSection({ id }, { isOwner }) {
  const query = useApiList('listEvents', { query: { chapterId: id } })
  return {
    title: 'Events',
    action: isOwner && (
      <Button
        isCompact
        variant="link"
        icon="plus"
        label="New event"
        onPress={() => router.push(`/chapter/${id}/new-event`)}
      />
    ),
    query,
    renderItem: (event) => <EventRow event={event} />,
    emptyContent: (
      <Text variant="detail" color="muted">
        No events are planned.
      </Text>
    ),
  }
}

function useMemberSection({ id, ownerId }) {
  const query = useApiList('listChapterMembers', { params: { id } })
  return {
    title: 'Members',
    query,
    getKey: ({ userId }) => userId,
    renderItem: ({ userId, member }) => (
      <MemberRow member={member} trailing={userId === ownerId ? <Chip label="Owner" /> : null} />
    ),
  }
}

export function ChapterDetails({ chapter }) {
  const [reportedMember, setReportedMember] = useState(null)
  const isOwner = chapter.membership === 'owner'
  const sections = [
    useRequestSection(chapter, { isOwner, onReport: setReportedMember }),
    useEventSection(chapter, { isOwner }),
    isOwner && { title: 'Invite link', content: <InviteCard chapter={chapter} /> },
    useMemberSection(chapter),
  ]
  const header = (
    <Card>
      {Boolean(chapter.description) && <Text>{chapter.description}</Text>}
      <Text variant="detail" color="secondary">
        Meet someone from this chapter, for the usual one credit.
      </Text>
      <StartButton chapterId={chapter.id} />
    </Card>
  )
  return (
    <>
      <PagedSections header={header} sections={sections.filter(Boolean)} />
      {reportedMember && (
        <ReportSheet member={reportedMember} onClose={() => setReportedMember(null)} />
      )}
    </>
  )
}

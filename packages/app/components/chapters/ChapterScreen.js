import { useLocalSearchParams } from 'expo-router'

import { QueryContent, Screen, ScrollContent, StateMessage } from '@/components/ui'
import { useApiQuery } from '@/lib/api/hooks'
import { formatCount } from '@/lib/format'

import { ChapterDetails } from './ChapterDetails'
import { LeaveChapterButton } from './LeaveChapterButton'

const REFUSAL_MESSAGE = 'You are not a member of this chapter, and have no open request to join it.'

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
      titleLineLimit={3}
      caption={isMember && formatCount(chapter.memberIds.length, 'member')}
      action={isMember && <LeaveChapterButton chapter={chapter} />}
    >
      <QueryContent query={query} refusalMessage={REFUSAL_MESSAGE}>
        {() =>
          isMember ? <ChapterDetails chapter={chapter} /> : <PendingNotice chapter={chapter} />
        }
      </QueryContent>
    </Screen>
  )
}

import { getFirstName } from '@demitasse/core'
import { router } from 'expo-router'

import { EventRow } from '@/components/events/EventRow'
import {
  Badge,
  Chip,
  ListRow,
  NextPageControl,
  QueryContent,
  Screen,
  ScrollContent,
  Section,
  useRefreshControl,
} from '@/components/ui'
import { ActiveWatchRow } from '@/components/watch/ActiveWatchRow'
import { useApiList, useApiQuery } from '@/lib/api/hooks'
import { formatBadgeCount, formatCount } from '@/lib/format'
import { useRuntime } from '@/lib/runtime-context'
import { useAccount } from '@/lib/session/account'

import { OtherDeviceRow } from './OtherDeviceRow'
import { StartCard } from './StartCard'

function getInboxPath({ requests, messages }) {
  if (requests > 0) return '/inbox'
  return messages > 0 ? '/inbox/messages' : '/inbox/notifications'
}

function UnreadRow() {
  const counts = useApiQuery('getUnreadCounts').data
  if (!counts?.total) return null
  return (
    <ListRow
      icon="inbox"
      title="New in your Inbox"
      aria-label={`${formatBadgeCount(counts.total)} new in your Inbox`}
      trailing={<Badge count={counts.total} />}
      onPress={() => router.navigate(getInboxPath(counts))}
    />
  )
}

function UpcomingEvents() {
  const query = useApiList('listEvents')
  const emptyRow = (
    <ListRow
      icon="calendar"
      title="No events yet"
      caption="Chapters host rounds of two-minute calls"
      onPress={() => router.navigate('/chapters')}
    />
  )
  return (
    <Section title="Upcoming events">
      <QueryContent query={query}>
        {(events) =>
          events.length > 0
            ? events.map((event) => <EventRow key={event.id} event={event} />)
            : emptyRow
        }
      </QueryContent>
      <NextPageControl query={query} />
    </Section>
  )
}

export function HomeScreen() {
  const { queryClient } = useRuntime()
  const { user, profile } = useAccount()
  const refreshControl = useRefreshControl(() => queryClient.invalidateQueries())
  return (
    <Screen
      isTab
      title={`Hi, ${getFirstName(profile.displayName)}`}
      caption="Free early access"
      action={<Chip icon="zap" label={formatCount(user.credits, 'credit')} />}
    >
      <ScrollContent refreshControl={refreshControl}>
        <OtherDeviceRow />
        <StartCard />
        <ActiveWatchRow />
        <UnreadRow />
        <UpcomingEvents />
      </ScrollContent>
    </Screen>
  )
}

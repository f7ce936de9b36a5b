import { getFirstName } from '@demitasse/core'
import { router } from 'expo-router'

import { EventRow } from '@/components/events/EventRow'
import { Badge, Chip, ListRow, PagedSections, Screen } from '@/components/ui'
import { ActiveWatchRow } from '@/components/watch/ActiveWatchRow'
import { useApiList, useApiQuery } from '@/lib/api/hooks'
import { formatBadgeCount, formatCount } from '@/lib/format'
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

function useEventSection() {
  const query = useApiList('listEvents')
  return {
    title: 'Upcoming events',
    query,
    renderItem: (event) => <EventRow event={event} />,
    emptyContent: (
      <ListRow
        icon="calendar"
        title="No events yet"
        caption="Chapters host rounds of two-minute calls"
        onPress={() => router.navigate('/chapters')}
      />
    ),
  }
}

export function HomeScreen() {
  const { user, profile } = useAccount()
  const eventSection = useEventSection()
  const header = (
    <>
      <OtherDeviceRow />
      <StartCard />
      <ActiveWatchRow />
      <UnreadRow />
    </>
  )
  return (
    <Screen
      isTab
      title={`Hi, ${getFirstName(profile.displayName)}`}
      caption="Free early access"
      action={<Chip icon="zap" label={formatCount(user.credits, 'credit')} />}
    >
      <PagedSections header={header} sections={[eventSection]} />
    </Screen>
  )
}

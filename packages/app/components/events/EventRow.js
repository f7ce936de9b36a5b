import { router } from 'expo-router'

import { ListRow } from '@/components/ui'
import { formatCount, formatDateTime, joinDetails } from '@/lib/format'

export function EventRow({ event, ...props }) {
  const time = event.state === 'live' ? 'Live now' : formatDateTime(event.startsAt)
  return (
    <ListRow
      icon={event.state === 'live' ? 'radio' : 'calendar'}
      title={event.title}
      caption={joinDetails(time, formatCount(event.rounds, 'round'), event.chapterName)}
      lineLimit={2}
      onPress={() => router.push(`/event/${event.id}`)}
      {...props}
    />
  )
}

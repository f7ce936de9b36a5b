import { TIMINGS } from '@demitasse/core'
import { router, useLocalSearchParams } from 'expo-router'
import { useSelector } from 'react-redux'

import {
  Button,
  ConfirmButton,
  ListRow,
  QueryContent,
  Screen,
  ScrollContent,
  StateMessage,
  Text,
} from '@/components/ui'
import { useApiMutation, useApiQuery } from '@/lib/api/hooks'
import { isRefusal } from '@/lib/api/query-client'
import { formatCount, formatDateTime } from '@/lib/format'
import { isEventClosed } from '@/lib/meeting/selectors'
import { useMeetingActions } from '@/lib/meeting/use-meeting-actions'
import { useSecondsUntil } from '@/lib/realtime/hooks'
import { selectIsOnline } from '@/lib/realtime/slice'
import { useAccount } from '@/lib/session/account'

import { CLOSED_EVENT_TITLES } from './EventSummary'
import { MetMembers } from './MetMembers'

const LOBBY_MINUTES = TIMINGS.eventReminderMs / 60_000
const STATE_LABELS = { ...CLOSED_EVENT_TITLES, live: 'Live now' }
const CANCEL_CONFIRMATION = {
  title: 'Cancel this event?',
  message: 'It is removed for everyone in the chapter. Calls in progress run to their end.',
  confirmLabel: 'Yes, cancel it',
  cancelLabel: 'Keep it',
}

function JoinButton({ event }) {
  const { startMeeting } = useMeetingActions()
  const isOnline = useSelector(selectIsOnline)
  const isLobbyOpen = useSecondsUntil(event.startsAt) <= LOBBY_MINUTES * 60
  return (
    <>
      {!isLobbyOpen && (
        <Text
          variant="detail"
          color="secondary"
          isCentered
        >{`The lobby opens ${LOBBY_MINUTES} minutes before the start.`}</Text>
      )}
      <Button
        icon="video"
        label="Join event"
        isDisabled={!isLobbyOpen || !isOnline}
        onPress={() => startMeeting({ eventId: event.id })}
      />
    </>
  )
}

function EventDetails({ event }) {
  const { user } = useAccount()
  const cancellation = useApiMutation('cancelEvent', { invalidates: ['events'] })
  const isClosed = isEventClosed(event)
  return (
    <ScrollContent>
      <StateMessage
        isProminent
        icon="calendar"
        title={event.title}
        message={STATE_LABELS[event.state] ?? formatDateTime(event.startsAt)}
      />
      <ListRow
        icon="repeat"
        title={`${formatCount(event.rounds, 'round')} of two minutes`}
        caption="A new partner each round, with a short break between. No credits are used."
      />
      <ListRow
        icon="users"
        title={event.chapterName}
        caption="Hosting chapter"
        onPress={() => router.push(`/chapter/${event.chapterId}`)}
      />
      {event.state !== 'scheduled' && <MetMembers eventId={event.id} />}
      {!isClosed && event.ownerId === user.id && (
        <ConfirmButton
          label="Cancel event"
          confirmation={CANCEL_CONFIRMATION}
          mutation={cancellation}
          input={{ params: { id: event.id } }}
        />
      )}
    </ScrollContent>
  )
}

export function EventScreen() {
  const { id } = useLocalSearchParams()
  const query = useApiQuery('getEvent', { params: { id } })
  const canJoin = query.data && !isRefusal(query.error) && !isEventClosed(query.data)
  return (
    <Screen title="Event" footer={canJoin && <JoinButton event={query.data} />}>
      <QueryContent query={query}>{(event) => <EventDetails event={event} />}</QueryContent>
    </Screen>
  )
}

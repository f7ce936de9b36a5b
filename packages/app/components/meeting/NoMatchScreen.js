import { router } from 'expo-router'
import { View } from 'react-native'

import { EventRow } from '@/components/events/EventRow'
import { OwnFocusRow } from '@/components/focus/FocusRow'
import { WatchSwitch } from '@/components/watch/WatchSwitch'
import { useApiList } from '@/lib/api/hooks'
import { formatDateTime, joinDetails } from '@/lib/format'
import { useMeetingActions } from '@/lib/meeting/use-meeting-actions'
import { useAccount } from '@/lib/session/account'

import { BusyHoursCard } from './BusyHoursCard'
import { OutcomeScreen } from './OutcomeScreen'
import { StartButton } from './StartButton'

function NextEventRow() {
  const { leaveMeeting } = useMeetingActions()
  const event = useApiList('listEvents').data?.[0]
  if (!event) return null

  function openEvent() {
    leaveMeeting()
    router.push(`/event/${event.id}`)
  }

  return (
    <EventRow
      event={event}
      caption={joinDetails('Your next event', formatDateTime(event.startsAt))}
      onPress={openEvent}
    />
  )
}

export function NoMatchScreen({ entry: { chapterId } }) {
  const { user } = useAccount()
  return (
    <OutcomeScreen
      icon="coffee"
      title="No one available right now"
      message={`No credit was used. You still have ${user.credits}.`}
      actions={<StartButton chapterId={chapterId} icon="refresh-cw" label="Retry" />}
    >
      <View className="gap-3">
        <WatchSwitch chapterId={chapterId} />
        <BusyHoursCard chapterId={chapterId} />
        <NextEventRow />
        <OwnFocusRow />
      </View>
    </OutcomeScreen>
  )
}

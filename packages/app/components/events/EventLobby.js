import { useBackButton } from '@demitasse/platform'
import { useState } from 'react'
import { View } from 'react-native'
import { useSelector } from 'react-redux'

import { BreakFeedback } from '@/components/feedback/BreakFeedback'
import { DeviceChips } from '@/components/meeting/DeviceChips'
import { DevicesOffRow } from '@/components/meeting/DevicesOffRow'
import { describeFailedCall } from '@/components/meeting/NoShowScreen'
import { StageBody } from '@/components/meeting/StageBody'
import { Button, ChipGroup, Clock, ConfirmSheet, LiveText, Text } from '@/components/ui'
import { useMeetingActions } from '@/lib/meeting/use-meeting-actions'
import { useSecondsUntil } from '@/lib/realtime/hooks'
import { selectIsOffline } from '@/lib/realtime/slice'

const SEAT_MESSAGES = {
  paired: 'Take a breath, and stay on this screen.',
  sitting_out: 'You sit out this round. Sitting out rotates, so others take the next turns.',
  without_partner: 'There is nobody new for you to meet this round.',
}

function describeWait({ event, call, isOffline }) {
  if (isOffline) return 'Reconnecting… You rejoin the rounds when you are back.'
  if (event.round === 0) return 'You are in. Stay on this screen and we will pair you.'
  if (call?.state === 'failed' && call.round === event.round) {
    return `${describeFailedCall(call)} this round.`
  }
  if (event.seat) return SEAT_MESSAGES[event.seat]
  return event.round < event.rounds
    ? 'This round is under way. You join the next one.'
    : 'The last round is already under way.'
}

function NextStepClock({ event: { round, rounds, nextRoundAt, roundEndsAt } }) {
  const seconds = useSecondsUntil(nextRoundAt ?? roundEndsAt)
  if (seconds === null) return null
  return (
    <View className="flex-row items-center gap-2">
      <Text color="secondary">
        {round < rounds ? `Round ${round + 1} starts in` : 'The event ends in'}
      </Text>
      <Clock seconds={seconds} variant="headline" color="accent" />
    </View>
  )
}

/** Event live between calls: the lobby, a round spent sitting out, and the break. */
export function EventLobby({ event, call, roomStatus, devices, onDevicesChange, onReport }) {
  const { leaveMeeting } = useMeetingActions()
  const isOffline = useSelector(selectIsOffline)
  const [isConfirmingExit, setIsConfirmingExit] = useState(false)
  const confirmExit = () => setIsConfirmingExit(true)
  const hasFeedback = call?.state === 'ended'
  const areDevicesOn = devices.isCameraOn && devices.isMicrophoneOn
  useBackButton(confirmExit)

  return (
    <StageBody
      footer={
        <Button
          isCompact={hasFeedback}
          variant="secondary"
          label="Leave event"
          onPress={confirmExit}
        />
      }
    >
      <View className="-mt-4 items-center gap-1">
        <Text variant="label" color="muted" isCentered numberOfLines={1}>
          {event.title}
        </Text>
        <Text role="heading" variant="title">
          {event.round === 0 ? 'Lobby' : `Round ${event.round} of ${event.rounds}`}
        </Text>
        <NextStepClock event={event} />
      </View>
      {(!hasFeedback || isOffline || event.seat !== 'paired') && (
        <LiveText variant="detail" color="secondary" isCentered>
          {describeWait({ event, call, isOffline })}
        </LiveText>
      )}
      {!areDevicesOn && <DevicesOffRow devices={devices} onDevicesChange={onDevicesChange} />}
      {hasFeedback && <BreakFeedback key={call.callId} call={call} onReport={onReport} />}
      {!hasFeedback && areDevicesOn && (
        <ChipGroup isCentered>
          <DeviceChips roomStatus={roomStatus} />
        </ChipGroup>
      )}
      {isConfirmingExit && (
        <ConfirmSheet
          title="Leave this event?"
          message="You can come back while it is running."
          confirmLabel="Leave"
          cancelLabel="Stay"
          onConfirm={leaveMeeting}
          onClose={() => setIsConfirmingExit(false)}
        />
      )}
    </StageBody>
  )
}

import { FOCUSES } from '@demitasse/core'
import { useBackButton } from '@demitasse/platform'
import { View } from 'react-native'
import { useSelector } from 'react-redux'

import { FocusChip } from '@/components/focus/FocusChip'
import { Button, ChipGroup, Clock, ListRow, LiveText, Text } from '@/components/ui'
import { formatFittingFocuses } from '@/lib/format'
import { useMeetingActions } from '@/lib/meeting/use-meeting-actions'
import { useSecondsUntil } from '@/lib/realtime/hooks'
import { selectIsOffline } from '@/lib/realtime/slice'
import { useAccount } from '@/lib/session/account'

import { DeviceChips } from './DeviceChips'
import { StageBody } from './StageBody'

const DEFAULT_TIP = 'Have one sentence ready on what you are working on.'

/** Returns `[title, explanation]`. `fitSeconds` is null when the search has no fit preference. */
function describeSearch({ isOffline, fitSeconds, focus, chapterId }) {
  if (isOffline) {
    return ['Reconnecting…', 'You keep your place. Matching resumes when you are back.']
  }
  if (fitSeconds > 0 && focus) {
    return [
      'Looking for a good fit',
      `Someone here for ${formatFittingFocuses(focus)}.\nIn ${fitSeconds} s we widen the search to anyone.`,
    ]
  }
  if (fitSeconds !== null) {
    return ['Now looking for anyone', 'No good fit was free, so we widened the search.']
  }
  return [
    chapterId ? 'Looking in your chapter' : 'Looking for someone to meet',
    'We search for up to two minutes.\nA match depends on who is here.',
  ]
}

/** `entry` is null until the server has acknowledged the join. */
export function SearchDetails({ entry, roomStatus }) {
  const { focus } = useAccount().profile
  const { leaveMeeting } = useMeetingActions()
  const isOffline = useSelector(selectIsOffline)
  const elapsedSeconds = -useSecondsUntil(entry?.enqueuedAt)
  const fitSeconds = useSecondsUntil(entry?.preferFitUntil)
  const [title, explanation] = describeSearch({
    isOffline,
    fitSeconds,
    focus,
    chapterId: entry?.chapterId,
  })
  useBackButton(leaveMeeting)

  return (
    <StageBody footer={<Button variant="secondary" label="Cancel" onPress={leaveMeeting} />}>
      <View className="-mt-3 items-center gap-2">
        <Clock seconds={elapsedSeconds} />
        <LiveText role="heading" aria-live="polite" variant="headline" isCentered>
          {title}
        </LiveText>
        <Text variant="detail" color="secondary" isCentered>
          {explanation}
        </Text>
      </View>
      <ChipGroup isCentered>
        <DeviceChips roomStatus={roomStatus} />
        <FocusChip focus={focus} />
      </ChipGroup>
      <View className="grow justify-end">
        <ListRow
          icon="message-circle"
          title="While you wait"
          caption={FOCUSES[focus]?.tip ?? DEFAULT_TIP}
        />
      </View>
    </StageBody>
  )
}

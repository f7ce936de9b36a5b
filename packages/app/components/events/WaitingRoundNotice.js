import { View } from 'react-native'

import { Clock, LiveText } from '@/components/ui'
import { useSecondsUntil } from '@/lib/realtime/hooks'

/** Tells a member who has a form open that an event's `call` is waiting for them. */
export function WaitingRoundNotice({ call }) {
  const seconds = useSecondsUntil(call.connectDeadline)
  return (
    <View className="flex-row items-center gap-3 rounded-button bg-accentTint p-3">
      <LiveText variant="detail" className="flex-1">
        {`Round ${call.round} has started. Finish here to join it, or take your time and skip it.`}
      </LiveText>
      <Clock seconds={seconds} variant="bodyStrong" color="accent" />
    </View>
  )
}

import { useIsFocused } from '@react-navigation/native'
import { useEffect, useState } from 'react'
import { View } from 'react-native'
import { useSelector } from 'react-redux'

import { LiveText } from '@/components/ui'
import { selectPhase } from '@/lib/meeting/selectors'
import { useServerEvent } from '@/lib/realtime/hooks'
import { selectIsOnline } from '@/lib/realtime/slice'
import { useRuntime } from '@/lib/runtime-context'

function SubscribedLine() {
  const { socketLink } = useRuntime()
  const [availability, setAvailability] = useState(null)

  useServerEvent('availability:changed', setAvailability)
  useEffect(() => {
    // A failed request leaves the line hidden, and a closed socket ends its subscription.
    const sendEvent = (name) => socketLink.sendEvent(name).catch(() => null)
    sendEvent('availability:subscribe').then(setAvailability)
    return () => sendEvent('availability:unsubscribe')
  }, [socketLink])

  if (!availability?.isSomeoneSearching) return null
  return (
    <View className="flex-row items-center justify-center gap-2">
      <View className="h-2 w-2 rounded-full bg-success" />
      <LiveText variant="caption" color="secondary">
        Someone is searching right now
      </LiveText>
    </View>
  )
}

/** Follows availability only while Home is on screen and online. */
export function AvailabilityLine() {
  const isFocused = useIsFocused()
  const canSubscribe = useSelector(
    (state) => selectIsOnline(state) && selectPhase(state) === 'idle',
  )
  return isFocused && canSubscribe ? <SubscribedLine /> : null
}

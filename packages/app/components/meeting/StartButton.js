import { router } from 'expo-router'
import { View } from 'react-native'
import { useSelector } from 'react-redux'

import { Button, LiveText } from '@/components/ui'
import { useApiQuery } from '@/lib/api/hooks'
import { useMeetingActions } from '@/lib/meeting/use-meeting-actions'
import { selectIsOffline, selectIsOnline } from '@/lib/realtime/slice'
import { useAccount } from '@/lib/session/account'

const CREDIT_POLL_INTERVAL_MS = 10_000

/** Starts a search in the pool of `chapterId`, or says why it cannot. */
export function StartButton({ chapterId = null, label = 'Start Speed Coffee', icon = 'video' }) {
  const { user } = useAccount()
  const { startMeeting, leaveMeeting } = useMeetingActions()
  const isOnline = useSelector(selectIsOnline)
  const isOffline = useSelector(selectIsOffline)
  const hasCredits = user.credits > 0
  // Staff grant credits in the database, which sends no event.
  useApiQuery('getAccount', undefined, {
    enabled: !hasCredits,
    refetchInterval: CREDIT_POLL_INTERVAL_MS,
  })

  function openSupport() {
    leaveMeeting()
    router.push('/support')
  }

  return (
    <View className="gap-2">
      <Button
        icon={icon}
        label={label}
        isDisabled={!hasCredits || !isOnline}
        onPress={() => startMeeting({ chapterId })}
      />
      {hasCredits && isOffline && (
        <LiveText variant="detail" color="secondary" isCentered>
          You need a connection to start a search.
        </LiveText>
      )}
      {!hasCredits && (
        <>
          <LiveText variant="detail" color="secondary" isCentered>
            You have no credits left. Ask us for more, or join a chapter event for free.
          </LiveText>
          <Button isCompact variant="link" label="Contact support" onPress={openSupport} />
        </>
      )}
    </View>
  )
}

import { useState } from 'react'
import { useSelector } from 'react-redux'

import { Banner } from '@/components/ui'
import { isCameraPhase, selectPhase } from '@/lib/meeting/selectors'
import { useMeetingActions } from '@/lib/meeting/use-meeting-actions'
import { selectIsOnline } from '@/lib/realtime/slice'

import { useWatch } from './use-watch'

export function WatchAlertBanner() {
  const { watch } = useWatch()
  const { startMeeting } = useMeetingActions()
  const [dismissedAlertId, setDismissedAlertId] = useState(null)
  const canStart = useSelector(
    (state) => selectIsOnline(state) && !isCameraPhase(selectPhase(state)),
  )

  if (!canStart || !watch?.alertId || watch.alertId === dismissedAlertId) return null
  return (
    <Banner
      text="Someone is here and ready to talk"
      actionLabel="Meet now"
      onAction={() => startMeeting({ chapterId: watch.chapterId })}
      onDismiss={() => setDismissedAlertId(watch.alertId)}
    />
  )
}

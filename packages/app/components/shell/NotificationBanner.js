import { isPushEnabled } from '@demitasse/protocol'
import { router, usePathname } from 'expo-router'
import { useEffect, useState } from 'react'
import { useSelector } from 'react-redux'

import { Banner } from '@/components/ui'
import { useNotificationPrefs } from '@/lib/api/use-notification-prefs'
import { selectPhase } from '@/lib/meeting/selectors'
import { describeNotification, getNotificationPath } from '@/lib/notifications'
import { useServerEvent } from '@/lib/realtime/hooks'

const VISIBLE_DURATION_MS = 5000

/** Announces a new notification, except during a meeting or on the screen that it refers to. */
export function NotificationBanner() {
  const [notification, setNotification] = useState(null)
  const notificationPrefs = useNotificationPrefs()
  const pathname = usePathname()
  const phase = useSelector(selectPhase)

  useServerEvent('notification:new', (received) => {
    const isOnItsScreen = getNotificationPath(received) === pathname
    if (!received.read && !isOnItsScreen && isPushEnabled(notificationPrefs, received.type)) {
      setNotification(received)
    }
  })
  useEffect(() => {
    if (!notification) return undefined
    const timer = setTimeout(() => setNotification(null), VISIBLE_DURATION_MS)
    return () => clearTimeout(timer)
  }, [notification])

  const path = notification && getNotificationPath(notification)
  if (!notification || phase !== 'idle' || path === pathname) return null

  function openNotification() {
    setNotification(null)
    router.navigate(path)
  }

  return (
    <Banner
      text={describeNotification(notification).text}
      actionLabel="Open"
      onAction={openNotification}
      onDismiss={() => setNotification(null)}
    />
  )
}

import { isPushEnabled, WATCH_ALERT_TYPE } from '@demitasse/protocol'
import { useMutation } from '@tanstack/react-query'
import { router } from 'expo-router'
import { useEffect } from 'react'
import { Platform } from 'react-native'
import { useSelector } from 'react-redux'

import { useNotificationPrefs } from '@/lib/api/use-notification-prefs'
import { useMeetingActions } from '@/lib/meeting/use-meeting-actions'
import { getNotificationPath } from '@/lib/notifications'
import { useServerEvent } from '@/lib/realtime/hooks'
import { selectIsOnline } from '@/lib/realtime/slice'
import { useRuntime } from '@/lib/runtime-context'
import { useAccount } from '@/lib/session/account'

/** Registers the device with `pushChannel`, feeds it socket events and opens what the member taps. */
export function PushBridge({ pushChannel }) {
  const { api } = useRuntime()
  const { user } = useAccount()
  const { startMeeting } = useMeetingActions()
  const notificationPrefs = useNotificationPrefs()
  const isOnline = useSelector(selectIsOnline)

  const { mutate: registerDevice, isSuccess: isRegistered } = useMutation({
    mutationFn: async () =>
      api.updateDevice({
        body: { platform: Platform.OS, pushToken: await pushChannel.register() },
      }),
  })
  const { mutate: openPush } = useMutation({
    async mutationFn(push) {
      const watch = push.type === WATCH_ALERT_TYPE ? (await api.getWatch()).watch : null
      if (watch?.alertId) startMeeting({ chapterId: watch.chapterId })
      else router.navigate(getNotificationPath(push))
    },
  })

  useEffect(() => {
    if (isOnline && !isRegistered) registerDevice()
  }, [isOnline, isRegistered, registerDevice])
  useEffect(() => pushChannel.onReceive(openPush), [pushChannel, openPush])

  function sendPush(type, refId) {
    if (isPushEnabled(notificationPrefs, type)) pushChannel.send(user.id, type, refId)
  }
  useServerEvent('queue:matched', ({ callId }) => sendPush('match', callId))
  useServerEvent('watch:alert', ({ id }) => sendPush(WATCH_ALERT_TYPE, id))
  useServerEvent('notification:new', ({ type, refId, read }) => read || sendPush(type, refId))

  return null
}

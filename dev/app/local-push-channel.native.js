// A PushChannel that raises on-device notifications for the socket events that the app passes it.
import * as Notifications from 'expo-notifications'

import { PUSH_TITLES } from './push-titles'

const CHANNEL_ID = 'default'

export const localPushChannel = {
  async register() {
    // Android 13 shows the permission prompt only after a channel exists.
    await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
      name: 'Demitasse',
      importance: Notifications.AndroidImportance.DEFAULT,
    })
    Notifications.setNotificationHandler({
      // In the foreground the app shows its own banner.
      handleNotification: async () => ({
        shouldShowBanner: false,
        shouldShowList: true,
        shouldPlaySound: false,
        shouldSetBadge: false,
      }),
    })
    const { granted } = await Notifications.requestPermissionsAsync()
    return granted ? `local-push-${Date.now()}` : null
  },

  onReceive(handler) {
    function handleResponse(response) {
      Notifications.clearLastNotificationResponse()
      handler(response.notification.request.content.data)
    }
    // A tap that launched the app happened before this subscription.
    const launchResponse = Notifications.getLastNotificationResponse()
    if (launchResponse) handleResponse(launchResponse)
    const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse)
    return () => subscription.remove()
  },

  async send(userId, type, refId) {
    const { granted } = await Notifications.getPermissionsAsync()
    if (!granted) return
    await Notifications.scheduleNotificationAsync({
      content: { title: PUSH_TITLES[type], data: { type, refId } },
      trigger: { channelId: CHANNEL_ID },
    })
  },
}

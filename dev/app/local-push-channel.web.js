// The browser's local PushChannel, because expo-notifications cannot raise web notifications.
import { PUSH_TITLES } from './push-titles'

const handlers = new Set()

export const localPushChannel = {
  async register() {
    return (await Notification.requestPermission()) === 'granted'
      ? `local-push-${Date.now()}`
      : null
  },

  onReceive(handler) {
    handlers.add(handler)
    return () => handlers.delete(handler)
  },

  async send(userId, type, refId) {
    if (Notification.permission !== 'granted' || !document.hidden) return
    new Notification(PUSH_TITLES[type]).onclick = () => {
      window.focus()
      for (const handler of handlers) handler({ type, refId })
    }
  },
}

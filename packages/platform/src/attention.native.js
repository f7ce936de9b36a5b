import { notificationAsync, NotificationFeedbackType } from 'expo-haptics'

export function signalMatch() {
  notificationAsync(NotificationFeedbackType.Success)
}

export function signalCountdownEnd() {
  notificationAsync(NotificationFeedbackType.Warning)
}

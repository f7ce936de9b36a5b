import { DEFAULT_NOTIFICATION_PREFS } from '@demitasse/protocol'

import { useApiQuery } from './hooks'

export function useNotificationPrefs() {
  return useApiQuery('getNotificationPrefs').data?.notificationPrefs ?? DEFAULT_NOTIFICATION_PREFS
}

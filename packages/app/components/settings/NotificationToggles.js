import { Platform } from 'react-native'

import { Card, ErrorText, SwitchRow, Text } from '@/components/ui'
import { useApiMutation } from '@/lib/api/hooks'
import { useNotificationPrefs } from '@/lib/api/use-notification-prefs'

const TOGGLE_TITLES = {
  match: 'Matches',
  message: 'Messages and requests',
  event: 'Events and chapters',
}

export function NotificationToggles() {
  const savedPrefs = useNotificationPrefs()
  const update = useApiMutation('updateDevice', { invalidates: ['device'] })
  const prefs = { ...savedPrefs, ...(update.isPending && update.variables.body.notificationPrefs) }

  function savePreference(name, isOn) {
    update.mutate({ body: { platform: Platform.OS, notificationPrefs: { [name]: isOn } } })
  }

  return (
    <Card>
      {Object.entries(TOGGLE_TITLES).map(([name, title]) => (
        <SwitchRow
          key={name}
          surface="none"
          title={title}
          isOn={prefs[name]}
          onChange={(isOn) => savePreference(name, isOn)}
        />
      ))}
      <ErrorText error={update.error} />
      <Text variant="caption" color="muted">
        Alerts arrive while Demitasse is open. Your Inbox keeps everything either way.
      </Text>
    </Card>
  )
}

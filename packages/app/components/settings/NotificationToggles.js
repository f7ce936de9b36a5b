import { Platform } from 'react-native'

import { Card, ErrorText, QueryContent, SwitchRow, Text } from '@/components/ui'
import { useApiMutation, useApiQuery } from '@/lib/api/hooks'

const TOGGLE_TITLES = {
  match: 'Matches',
  message: 'Messages and requests',
  event: 'Events and chapters',
}

function ToggleCard({ savedPrefs }) {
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

export function NotificationToggles() {
  const query = useApiQuery('getNotificationPrefs')
  return (
    <QueryContent query={query}>
      {({ notificationPrefs }) => <ToggleCard savedPrefs={notificationPrefs} />}
    </QueryContent>
  )
}

import { router } from 'expo-router'

import { SignOutButton } from '@/components/settings/SignOutButton'
import { Button, Screen, ScrollContent, StateMessage } from '@/components/ui'
import { useApiQuery } from '@/lib/api/hooks'

const STATUS_POLL_INTERVAL_MS = 10_000

export function SuspendedScreen() {
  // A suspended member has no socket to announce a reinstatement.
  useApiQuery('getAccount', undefined, { refetchInterval: STATUS_POLL_INTERVAL_MS })

  const footer = (
    <>
      <Button icon="life-buoy" label="Contact support" onPress={() => router.push('/support')} />
      <SignOutButton />
      <Button
        isCompact
        variant="plain"
        label="Delete account"
        onPress={() => router.push('/delete-account')}
      />
    </>
  )
  return (
    <Screen footer={footer}>
      <ScrollContent isCentered>
        <StateMessage
          isProminent
          icon="pause-circle"
          title="Your account is suspended"
          message="You cannot meet or message anyone for now. If you think this is a mistake, write to us."
        >
          <Button
            isCompact
            variant="link"
            label="Read the guidelines"
            onPress={() => router.push('/guidelines')}
          />
        </StateMessage>
      </ScrollContent>
    </Screen>
  )
}

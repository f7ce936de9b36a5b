import { router } from 'expo-router'

import { Button, Screen, ScrollContent, StateMessage } from '@/components/ui'
import { getStartPath, useAccount } from '@/lib/session/account'

export function NotFoundScreen() {
  const { stage } = useAccount()
  return (
    <Screen
      footer={<Button label="Open Demitasse" onPress={() => router.replace(getStartPath(stage))} />}
    >
      <ScrollContent isCentered>
        <StateMessage
          icon="map"
          title="Nothing here"
          message="This link does not lead anywhere in Demitasse."
        />
      </ScrollContent>
    </Screen>
  )
}

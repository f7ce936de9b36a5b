import { Button, Screen, ScrollContent, StateMessage } from '@/components/ui'

/** Expo Router shows this when a screen throws while rendering. */
export function ErrorBoundary({ retry }) {
  return (
    <Screen footer={<Button label="Try again" onPress={retry} />}>
      <ScrollContent isCentered>
        <StateMessage
          icon="alert-circle"
          title="Something went wrong"
          message="Your account and messages are safe."
        />
      </ScrollContent>
    </Screen>
  )
}

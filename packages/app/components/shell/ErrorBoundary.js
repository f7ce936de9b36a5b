import { Button, Screen, ScrollContent, StateMessage } from '@/components/ui'
import { useRuntime } from '@/lib/runtime-context'

/** Expo Router shows this when a screen throws while rendering. */
export function ErrorBoundary({ retry }) {
  const { queryClient } = useRuntime()

  // A cached response that caused the error would cause it again, even after a restart.
  function retryWithoutCache() {
    queryClient.clear()
    retry()
  }

  return (
    <Screen footer={<Button label="Try again" onPress={retryWithoutCache} />}>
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

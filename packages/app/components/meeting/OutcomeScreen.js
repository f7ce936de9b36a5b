import { useBackButton } from '@demitasse/platform'

import { Button, Screen, ScrollContent, StateMessage } from '@/components/ui'
import { useMeetingActions } from '@/lib/meeting/use-meeting-actions'
import { goHome } from '@/lib/navigation'

/** A meeting screen with a StateMessage, optional `actions` and a way out. */
export function OutcomeScreen({ actions, exitLabel, children, ...messageProps }) {
  const { leaveMeeting } = useMeetingActions()
  useBackButton(leaveMeeting)

  function returnHome() {
    leaveMeeting()
    goHome()
  }

  const footer = (
    <>
      {actions}
      <Button
        variant="secondary"
        label={exitLabel ?? 'Back to Home'}
        onPress={exitLabel ? leaveMeeting : returnHome}
      />
    </>
  )
  return (
    <Screen footer={footer}>
      <ScrollContent isCentered>
        <StateMessage isProminent {...messageProps} />
        {children}
      </ScrollContent>
    </Screen>
  )
}

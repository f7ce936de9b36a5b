import { useBackButton } from '@demitasse/platform'

import { Button, LiveText, Text } from '@/components/ui'
import { useMeetingActions } from '@/lib/meeting/use-meeting-actions'

import { StageBody } from './StageBody'

/** Shown behind the system's permission prompt and until the camera has opened. */
export function PermissionPrompt() {
  const { leaveMeeting } = useMeetingActions()
  useBackButton(leaveMeeting)
  return (
    <StageBody footer={<Button variant="secondary" label="Cancel" onPress={leaveMeeting} />}>
      <LiveText role="heading" aria-live="polite" variant="headline" isCentered className="mt-9">
        Getting your camera ready
      </LiveText>
      <Text variant="detail" color="secondary" isCentered className="-mt-2">
        {'Allow the camera and microphone if asked.\nNobody sees or hears you until a call begins.'}
      </Text>
    </StageBody>
  )
}

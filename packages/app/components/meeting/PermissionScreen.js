import { OutcomeScreen } from './OutcomeScreen'

/** Shown behind the system's permission prompt. */
export function PermissionScreen() {
  return (
    <OutcomeScreen
      icon="video"
      title="Getting your camera ready"
      message="Allow the camera and microphone if asked. Nobody sees or hears you until a call begins."
      exitLabel="Cancel"
    />
  )
}

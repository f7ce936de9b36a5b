import { Chip } from '@/components/ui'

/** The device check: the camera has opened, and the microphone has picked up sound. */
export function DeviceChips({ roomStatus: { capture, isMicrophoneDetected } }) {
  const isCameraReady = capture === 'ready'
  return (
    <>
      <Chip
        icon="video"
        iconColor={isCameraReady ? 'success' : 'muted'}
        label={isCameraReady ? 'Camera works' : 'Starting camera'}
      />
      <Chip
        icon="mic"
        iconColor={isMicrophoneDetected ? 'success' : 'muted'}
        label={isMicrophoneDetected ? 'Mic works' : 'Say hi to test'}
      />
    </>
  )
}

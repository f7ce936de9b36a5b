import { Button, ListRow } from '@/components/ui'

function describeDevices({ isCameraOn, isMicrophoneOn }) {
  if (isCameraOn) return 'You are muted'
  return isMicrophoneOn ? 'Your camera is off' : 'Your camera and mic are off'
}

/** Between an event's calls: what the member turned off stays off for the next round. */
export function DevicesOffRow({ devices, onDevicesChange }) {
  const enableDevices = () => onDevicesChange({ isCameraOn: true, isMicrophoneOn: true })
  return (
    <ListRow
      icon={devices.isCameraOn ? 'mic-off' : 'video-off'}
      title={describeDevices(devices)}
      trailing={<Button isCompact variant="link" label="Turn on" onPress={enableDevices} />}
    />
  )
}

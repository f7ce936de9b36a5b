import { View } from 'react-native'

import { Icon, Text, Touchable } from '@/components/ui'

const APPEARANCES = {
  normal: { background: 'bg-highest', color: 'primary' },
  off: { background: 'bg-primary', color: 'onAccent' },
  danger: { background: 'bg-danger', color: 'onDanger' },
}

function ControlButton({ icon, label, appearance = 'normal', onPress }) {
  const { background, color } = APPEARANCES[appearance]
  return (
    <Touchable aria-label={label} onPress={onPress} className="flex-1 items-center gap-1">
      <View className={`h-14 w-14 items-center justify-center rounded-full ${background}`}>
        <Icon name={icon} size={22} color={color} />
      </View>
      <Text variant="caption" isCentered>
        {label}
      </Text>
    </Touchable>
  )
}

export function CallControls({ devices, onDevicesChange, onReport, onEnd }) {
  const { isMicrophoneOn, isCameraOn } = devices
  return (
    <View className="flex-row">
      <ControlButton
        icon={isMicrophoneOn ? 'mic' : 'mic-off'}
        label={isMicrophoneOn ? 'Mute' : 'Unmute'}
        appearance={isMicrophoneOn ? 'normal' : 'off'}
        onPress={() => onDevicesChange({ ...devices, isMicrophoneOn: !isMicrophoneOn })}
      />
      <ControlButton
        icon={isCameraOn ? 'video' : 'video-off'}
        label={isCameraOn ? 'Camera off' : 'Camera on'}
        appearance={isCameraOn ? 'normal' : 'off'}
        onPress={() => onDevicesChange({ ...devices, isCameraOn: !isCameraOn })}
      />
      <ControlButton icon="flag" label="Report" onPress={onReport} />
      <ControlButton icon="phone-off" label="End" appearance="danger" onPress={onEnd} />
    </View>
  )
}

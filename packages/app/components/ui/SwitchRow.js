import { View } from 'react-native'

import { ListRow } from './ListRow'

/** The whole row is the switch, which gives it a full-size touch target. */
export function SwitchRow({ isOn, onChange, isDisabled, ...props }) {
  const indicator = (
    <View
      className={`h-7 w-12 justify-center rounded-full px-1 ${isOn ? 'items-end bg-accent' : 'items-start bg-track'} ${isDisabled ? 'opacity-40' : ''}`}
    >
      <View className={`h-5 w-5 rounded-full ${isOn ? 'bg-onAccent' : 'bg-primary'}`} />
    </View>
  )
  return (
    <ListRow
      role="switch"
      aria-checked={isOn}
      disabled={isDisabled}
      onPress={() => onChange(!isOn)}
      trailing={indicator}
      {...props}
    />
  )
}

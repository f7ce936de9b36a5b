import { View } from 'react-native'

import { Icon } from './Icon'
import { Text } from './Text'
import { Touchable } from './Touchable'

const SHAPE_CLASSES = 'max-w-full flex-row items-center gap-1.5 rounded-full'

export function ChipGroup({ isCentered, children }) {
  return (
    <View className={`flex-row flex-wrap gap-2 ${isCentered ? 'justify-center' : ''}`}>
      {children}
    </View>
  )
}

/** A read-only label. */
export function Chip({ label, icon, iconColor = 'accent', isHighlighted }) {
  return (
    <View className={`${SHAPE_CLASSES} px-3 py-1.5 ${isHighlighted ? 'bg-accent' : 'bg-raised'}`}>
      {icon && <Icon name={icon} size={14} color={isHighlighted ? 'onAccent' : iconColor} />}
      <Text variant="label" color={isHighlighted ? 'onAccent' : 'primary'} className="shrink">
        {label}
      </Text>
    </View>
  )
}

/** A checkbox when `isSelected` is given, and a button otherwise. */
export function PressableChip({ label, icon, isSelected, onPress, ...props }) {
  const color = isSelected ? 'accent' : 'primary'
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'checkbox'}
      aria-checked={isSelected}
      aria-label={label}
      onPress={onPress}
      className={`${SHAPE_CLASSES} min-h-touch px-3.5 ${isSelected ? 'bg-accentTint' : 'bg-raised'}`}
      {...props}
    >
      <Text variant="label" color={color} className="shrink">
        {label}
      </Text>
      {icon && <Icon name={icon} size={14} color="secondary" />}
    </Touchable>
  )
}

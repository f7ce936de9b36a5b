import { Pressable } from 'react-native'

import { Icon } from './Icon'

export function IconButton({
  icon,
  label,
  color = 'primary',
  isDisabled,
  onPress,
  className = '',
  children,
  ...props
}) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      className={`h-touch w-touch items-center justify-center rounded-full active:opacity-70 ${isDisabled ? 'opacity-40' : ''} ${className}`}
      {...props}
    >
      <Icon name={icon} size={20} color={color} />
      {children}
    </Pressable>
  )
}
